list = { $leading } and { $last }
line-numbers = { $count ->
        [one] line { $list }
       *[other] lines { $list }
    }

quantity-SQ = { $number } SQ
quantity-SF = { $number } SF
quantity-LF = { $number } LF
quantity-EA = { $number }

# Each rule supplies $item, $condition and $basis as attributes in rules.ftl.
justification = { allowance }. { $condition }{ measurement-source }. { $basis }{ deduction }.
# For a line that the contractor changed. It has no figure that the change can contradict.
general-justification = { allowance }. { $rule ->
        [debris_disposal] { $condition }.
        [overhead_and_profit] { $condition }.
        [shingle_grade] { $condition }.
        [permit] { $condition }. { $basis }.
        [roof_covering] { quantity-from-scope }{ $reason ->
                [none] {""}
               *[other] {" "}{ $basis }.
            }
       *[other] { quantity-from-scope } { $basis }.
    }
quantity-from-scope = The added quantity is from our scope of work for this roof.
allowance = { $allowed_count ->
        [0] The estimate lists no { $item }{ roof-scope }
       *[other] The estimate allows { allowed-item } on { $allowed_lines }
    }
roof-scope = { $scope ->
        [roof] {" "}for this roof
       *[estimate] {""}
    }
measurement-source = { $source ->
        [report] , per the measurement report
        [sketch] , per the estimate's own sketch
       *[none] {""}
    }
deduction = { $deducted_line_count ->
        [0] {""}
       *[other] ; the { $gross_price } unit price is reduced to credit { $deduction } already allowed on { $deducted_lines }
    }
allowed-item = { $unit ->
        [EA] { $allowed } { $item }
       *[other] { $allowed } of { $item }
    }

charge-side = { $side ->
        [removal] removal
        [installation] installation
       *[none] removal and installation
    }
charge-on-other-side = It applies that charge to { $side ->
        [removal] installation
       *[installation] removal
    } on { $supporting_lines }, and the same { $required } must also be { $side ->
        [removal] torn off
       *[installation] covered
    }.

replacement-reason = { $reason ->
        [product_discontinued] The existing product is discontinued, so our scope replaces the whole roof.
        [repair_test_failed] The existing roofing failed a repair test, so our scope replaces the whole roof.
        [other_slopes_damaged] The other slopes are also damaged, so our scope replaces the whole roof.
       *[roof_undermeasured] The roof is larger than the estimate shows, and our scope replaces all of it.
    }

trade-roofing = roofing
trade-gutters = gutters
trade-siding = siding
trade-windows = windows
trade-painting = painting
trade-drywall = drywall
trade-carpentry = carpentry
trade-fencing = fencing
trade-hvac = HVAC
trade-electrical = electrical
trade-solar = solar
