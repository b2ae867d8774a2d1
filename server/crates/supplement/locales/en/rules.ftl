### Each message is a line's description. Its attributes complete `justification` in common.ftl.

rule-tear_off = Tear off { $covering ->
        [tile] tile roofing
        [metal] metal roofing
        [other] existing roofing
       *[shingles] composition shingles
    }
    .item = tear-off
    .condition = The area to be torn off measures { $required } without waste.
    .basis = { $reason ->
            [none] All of that area is removed before the new roofing is installed.
           *[other] { replacement-reason }
        }

rule-roof_covering = { $covering ->
        [three_tab] 3-tab composition shingles
        [architectural] Laminated composition shingles
        [tile] Tile roofing
        [metal] Metal roofing
       *[other] Roof covering
    }
    .item = { $allowed_count ->
            [0] roofing by the square
           *[other] roofing
        }
    .condition = The area to be covered measures { $area }, which takes { $required } { $waste_source ->
            [estimate] at the estimate's own { $waste_percent }% waste
            [none] before waste
           *[contractor] with { $waste_percent }% waste
        }{ $covering ->
            [three_tab] , rounded up to full bundles
            [architectural] , rounded up to full bundles
           *[other] {""}
        }.
    .basis = { $reason ->
            [none] The added quantity is the difference between the two.
           *[other] { replacement-reason }
        }

rule-additional_layer = Tear off additional layer of roofing
    .item = additional layer removal
    .condition = This roof has { $layer_count } layers over { $area }, which leaves { $required } to remove under the top layer.
    .basis = A tear-off line pays for one layer only.

rule-shingle_grade = Laminated shingles, price difference from 3-tab
    .item = laminated shingles
    .condition = It prices { $required } as 3-tab on { $supporting_lines }, but the existing shingles are laminated (architectural).
    .basis = This line adds only the price difference on that quantity.

rule-steep_charge = Steep roof charge, { $tier ->
        [steepest] over 12/12
        [steeper] 10/12 to 12/12
       *[steep] 7/12 to 9/12
    }, { charge-side }
    .item = { $side ->
            [none] steep charge
           *[other] steep { charge-side } charge
        }
    .condition = { $extent ->
            [other_side] { charge-on-other-side }
            [partial] Slopes of 7/12 or steeper account for { $required } of this roof.
           *[whole] The roof measures { $required } at a pitch of { $pitch_rise }/12.
        }
    .basis = Work on a steep slope takes roof jacks and added labor time.

rule-high_roof = High roof charge, 2 stories or more, { charge-side }
    .item = { $side ->
            [none] high roof charge
           *[other] high roof { charge-side } charge
        }
    .condition = { $extent ->
            [other_side] { charge-on-other-side }
            [partial] The building has { $stories } stories, and { $required } of its roof is at least two stories high.
           *[whole] The building has { $stories } stories, and its roof measures { $required }.
        }
    .basis = Work at two stories or more adds labor time for access and for moving material.

rule-underlayment = Roofing felt underlayment
    .item = underlayment
    .condition = After tear-off, { $required } of deck needs new underlayment{ $barrier_squares ->
            [0] {""}
           *[other] , not counting the { $barrier } under ice and water barrier
        }.
    .basis = IRC { $citation } requires roofing to be installed to the manufacturer's instructions, which call for underlayment.

rule-low_slope_underlayment = Second layer of underlayment, low slope
    .item = double-coverage underlayment
    .condition = Shingled slopes from 2/12 to under 4/12 account for { $required } of this roof.
    .basis = IRC { $citation } requires shingles to be installed to the manufacturer's instructions, which call for two layers below 4/12.

rule-ice_barrier = Ice and water barrier at eaves
    .item = eave ice barrier
    .condition = Covering { $eaves } of eaves to 24 inches inside the wall, past an overhang of { $overhang_in } { $overhang_in ->
            [one] inch
           *[other] inches
        }, takes a strip { $width_in } inches wide, or { $required }.
    .basis = { $citation ->
            [none] The building department requires an ice barrier at this property.
           *[other] The building department requires an ice barrier at this property, and IRC { $citation } sets its coverage.
        }

rule-valley_lining = Valley metal
    .item = valley lining
    .condition = The valleys to be lined measure { $required }.
    .basis = { $citation ->
            [none] The lining carries the runoff of two slopes and is installed with the new roofing.
           *[other] IRC { $citation } requires valleys to be lined before shingles are applied.
        }

rule-drip_edge = Drip edge
    .item = new drip edge
    .condition = The edges that need it measure { $required }.
    .basis = { $citation ->
            [none] Edge metal keeps runoff away from the deck and is installed with the new roofing.
           *[other] IRC { $citation } requires drip edge at the eaves and rakes of shingle roofs.
        }

rule-starter_course = Starter course
    .item = { $allowed_count ->
            [0] separate starter course
           *[other] starter course
        }
    .condition = The eaves measure { $required }.
    .basis = IRC { $citation } requires shingles to be installed to the manufacturer's instructions, which call for a starter course at the eaves.

rule-hip_ridge_cap = Hip and ridge cap
    .item = { $allowed_count ->
            [0] separate hip and ridge cap
           *[other] hip and ridge cap
        }
    .condition = The hips and ridges to be capped total { $required }.
    .basis = IRC { $citation } requires roofing to be installed to the manufacturer's instructions, which call for a cap on hips and ridges.

rule-ridge_vent = Continuous ridge vent
    .item = new ridge vent
    .condition = This roof has { $required } of ridge vent to be replaced.
    .basis = A ridge vent is fastened through the roofing and comes off with it.

rule-roof_vent = Roof vent
    .item = new roof { $allowed_count ->
            [one] vent
           *[other] vents
        }
    .condition = This roof has { $required } { $required_count ->
            [one] vent
           *[other] vents
        } to be replaced.
    .basis = A vent's flange is lapped into the roofing and comes off with it.

rule-pipe_jack = Pipe jack flashing
    .item = new pipe { $allowed_count ->
            [one] jack
           *[other] jacks
        }
    .condition = This roof has { $required } pipe { $required_count ->
            [one] jack
           *[other] jacks
        } to be replaced.
    .basis = { $citation ->
            [none] Each pipe through the roof needs flashing sealed to the new roofing.
           *[other] IRC { $citation } requires vent pipes to be flashed to the shingle manufacturer's instructions.
        }

rule-step_flashing = Step flashing
    .item = new step flashing
    .condition = The flashing to be replaced where the roof meets a sidewall measures { $required }.
    .basis = { $citation ->
            [none] Step flashing is lapped into the roofing and keeps water out at the wall.
           *[other] Step flashing is woven into the shingle courses, and IRC { $citation } requires flashing at sidewalls.
        }

rule-counter_flashing = Counterflashing at headwall
    .item = new headwall flashing
    .condition = The flashing to be replaced where the roof meets a headwall measures { $required }.
    .basis = IRC { $citation } requires flashing where a roof meets a wall.

rule-chimney_flashing = Chimney flashing
    .item = new chimney { $allowed_count ->
            [0] flashing
            [one] flashing
           *[other] flashings
        }
    .condition = This roof has { $required } { $required_count ->
            [one] chimney
           *[other] chimneys
        } whose flashing is to be replaced.
    .basis = IRC { $citation } requires flashing around roof openings.

rule-chimney_cricket = Chimney cricket
    .item = chimney { $allowed_count ->
            [0] cricket
            [one] cricket
           *[other] crickets
        }
    .condition = This roof has { $required } { $required_count ->
            [one] chimney
           *[other] chimneys
        } wider than 30 inches.
    .basis = IRC { $citation } requires a cricket on the upslope side of any chimney wider than 30 inches.

rule-kick_out_flashing = Kick-out flashing
    .item = kick-out { $allowed_count ->
            [0] flashing
            [one] flashing
           *[other] flashings
        }
    .condition = An eave ends against a sidewall at { $required } { $required_count ->
            [one] location
           *[other] locations
        }.
    .basis = { $citation ->
            [none] A kick-out turns runoff away from the wall.
           *[other] IRC { $citation } requires flashing that turns runoff away from the wall.
        }

rule-skylight_flashing = Skylight flashing kit
    .item = new skylight flashing { $allowed_count ->
            [0] kit
            [one] kit
           *[other] kits
        }
    .condition = This roof has { $required } { $required_count ->
            [one] skylight
           *[other] skylights
        } whose flashing is to be replaced.
    .basis = IRC { $citation } requires flashing around roof openings.

rule-decking = Roof decking
    .item = new decking
    .condition = The decking to be replaced takes { $sheet_count } full { $sheet_count ->
            [one] sheet
           *[other] sheets
        }, or { $required }.
    .basis = { $citation ->
            [none] The new roofing needs a sound deck to hold its fasteners.
           *[other] IRC { $citation } requires shingles to be fastened to a solidly sheathed deck.
        }

rule-gutter = { $parts ->
        [both] Gutters and downspouts
       *[gutters] Gutters
    }
    .item = new { $parts ->
            [both] gutters and downspouts
           *[gutters] gutters
        }
    .condition = The damaged runs measure { $required }.
    .basis = The replacements have the same size and material.

rule-satellite_dish = Satellite dish, detach and reset
    .item = satellite dish { $allowed_count ->
            [0] reset
            [one] reset
           *[other] resets
        }
    .condition = This roof has { $required } { $required_count ->
            [one] dish
           *[other] dishes
        } mounted on it.
    .basis = The roofing under a mount cannot be replaced until the dish is detached.

rule-solar_panel = Solar panel, detach and reset
    .item = solar panel { $allowed_count ->
            [0] reset
            [one] reset
           *[other] resets
        }
    .condition = This roof has { $required } solar { $required_count ->
            [one] panel
           *[other] panels
        } mounted on it.
    .basis = The roofing under a panel cannot be replaced until the panel is detached.

rule-emergency_tarp = Emergency tarp
    .item = tarp
    .condition = We installed { $required } of tarp on this roof.
    .basis = The tarp keeps water out until the permanent work is done.

rule-debris_disposal = Dumpster for roofing debris
    .item = dumpster or debris hauling
    .condition = The tear-off on { $supporting_lines } is priced with no haul off.
    .basis = The removed roofing has to be hauled away, so this line adds one dumpster load.

rule-permit = Building permit
    .item = permit amount
    .condition = The building department requires a permit for this work{ $citation ->
            [none] {""}
           *[other] , as IRC { $citation } provides
        }.
    .basis = The receipt will follow with the final invoice.

rule-overhead_and_profit = Overhead and profit
    .item = overhead and profit
    .condition = We schedule and supervise { $trade_count } trades on this job: { $trades }.
    .basis = The amount is 10% overhead plus 10% profit on the estimate's line item total of { $subtotal } before tax.
