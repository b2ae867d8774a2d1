error-roof_answer_exceeds_total = { roof-field }: no puede superar { $limit_field ->
        [chimney_count] el número de chimeneas
       *[squares] los cuadros del techo
    }.
error-roof_answer_invalid = { roof-field }: no pudimos entender esa respuesta.
error-roof_answer_out_of_range = { roof-field }: escriba un número de { $minimum } a { $maximum }.
error-roof_answer_required = { roof-field }: esta respuesta es obligatoria.

roof-field = { $field ->
        [prior_covering] Material del techo anterior
        [pitch_rise] Pendiente
        [stories] Pisos
        [squares] Cuadros
        [vents] Ventilas
        [flashing_lf] Tapajuntas escalonado
        [valley_lf] Valles
        [gutters_lf] Canaletas
        [drip_edge_lf] Borde de goteo
        [permit_required] Requiere permiso
        [eave_lf] Aleros
        [ridge_lf] Cumbreras
        [hip_lf] Limatesas (hips)
        [steep_squares] Área empinada
        [high_roof_squares] Área alta
        [low_slope_squares] Área de poca pendiente
        [waste_percent] Desperdicio
        [layer_count] Capas
        [ice_barrier_required] Membrana de hielo
        [eave_overhang_in] Vuelo del alero
        [ridge_vent_lf] Ventila de cumbrera
        [pipe_jack_count] Botas de tubo
        [headwall_lf] Contratapajuntas
        [chimney_count] Chimeneas
        [cricket_count] Desviadores de chimenea
        [kick_out_count] Desviadores de agua
        [skylight_count] Tragaluces
        [decking_sf] Entablado
        [downspout_lf] Bajantes
        [satellite_dish_count] Antenas satelitales
        [solar_panel_count] Paneles solares
        [tarp_sf] Lona de emergencia
        [coordinated_trades] Oficios que coordina
        [replacement_reason] Motivo para reemplazar el techo
        [report_structure_index] Estructura del reporte
       *[roof_section] Techo
    }
