error-too_many_satellite_views = La vista satelital necesita una pausa. Intente de nuevo en unos minutos.
