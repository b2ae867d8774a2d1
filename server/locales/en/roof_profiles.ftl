error-roof_answer_exceeds_total = { roof-field }: can’t be more than { $limit_field ->
        [chimney_count] the number of chimneys
       *[squares] the roof’s squares
    }.
error-roof_answer_invalid = { roof-field }: we couldn’t understand that answer.
error-roof_answer_out_of_range = { roof-field }: enter a number from { $minimum } to { $maximum }.
error-roof_answer_required = { roof-field }: this answer is required.

roof-field = { $field ->
        [prior_covering] Prior roof covering
        [pitch_rise] Pitch
        [stories] Stories
        [squares] Squares
        [vents] Vents
        [flashing_lf] Step flashing
        [valley_lf] Valleys
        [gutters_lf] Gutters
        [drip_edge_lf] Drip edge
        [permit_required] Permit required
        [eave_lf] Eaves
        [ridge_lf] Ridges
        [hip_lf] Hips
        [steep_squares] Steep area
        [high_roof_squares] High area
        [low_slope_squares] Low-slope area
        [waste_percent] Waste
        [layer_count] Layers
        [ice_barrier_required] Ice barrier
        [eave_overhang_in] Eave overhang
        [ridge_vent_lf] Ridge vent
        [pipe_jack_count] Pipe jacks
        [headwall_lf] Counter flashing
        [chimney_count] Chimneys
        [cricket_count] Crickets
        [kick_out_count] Kick-outs
        [skylight_count] Skylights
        [decking_sf] Decking
        [downspout_lf] Downspouts
        [satellite_dish_count] Satellite dishes
        [solar_panel_count] Solar panels
        [tarp_sf] Emergency tarp
        [coordinated_trades] Trades you coordinate
        [replacement_reason] Reason for replacing the roof
        [report_structure_index] Structure in the report
       *[roof_section] Roof
    }
