list = { $leading } y { $last }
line-numbers = { $count ->
        [one] la partida { $list }
       *[other] las partidas { $list }
    }

quantity-SQ = { $count ->
        [one] { $number } cuadro
       *[other] { $number } cuadros
    }
quantity-SF = { $count ->
        [one] { $number } pie²
       *[other] { $number } pies²
    }
quantity-LF = { $count ->
        [one] { $number } pie lineal
       *[other] { $number } pies lineales
    }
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
quantity-from-scope = La cantidad agregada corresponde a nuestro trabajo en este techo.
allowance = { $allowed_count ->
        [0] El estimado no incluye { $item }{ roof-scope }
       *[other] El estimado incluye { allowed-item } en { $allowed_lines }
    }
roof-scope = { $scope ->
        [roof] {" "}para este techo
       *[estimate] {""}
    }
measurement-source = { $source ->
        [report] , según el informe de medidas
        [sketch] , según el croquis del propio estimado
       *[none] {""}
    }
deduction = { $deducted_line_count ->
        [0] {""}
       *[other] ; el precio unitario de { $gross_price } se reduce para descontar { $deduction } ya incluidos en { $deducted_lines }
    }
allowed-item = { $unit ->
        [EA] { $allowed } { $item }
       *[other] { $allowed } de { $item }
    }

charge-side = { $side ->
        [removal] retiro
        [installation] instalación
       *[none] retiro e instalación
    }
charge-on-other-side = Sí aplica ese cargo { $side ->
        [removal] a la instalación
       *[installation] al retiro
    } en { $supporting_lines }, y la misma área de { $required } también se tiene que { $side ->
        [removal] retirar
       *[installation] cubrir
    }.

replacement-reason = { $reason ->
        [product_discontinued] El producto existente está descontinuado, por lo que nuestro trabajo abarca todo el techo.
        [repair_test_failed] El techo existente no pasó la prueba de reparación, por lo que nuestro trabajo abarca todo el techo.
        [other_slopes_damaged] Los otros lados también están dañados, por lo que nuestro trabajo abarca todo el techo.
       *[roof_undermeasured] El techo es más grande de lo que indica el estimado, y nuestro trabajo lo abarca por completo.
    }

trade-roofing = techado
trade-gutters = canaletas
trade-siding = revestimiento exterior
trade-windows = ventanas
trade-painting = pintura
trade-drywall = paneles de yeso
trade-carpentry = carpintería
trade-fencing = cercas
trade-hvac = aire acondicionado
trade-electrical = electricidad
trade-solar = paneles solares
