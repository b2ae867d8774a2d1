error-too_many_satellite_views = The satellite view needs a short break. Try again in a few minutes.
