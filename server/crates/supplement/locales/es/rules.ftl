### Each message is a line's description. Its attributes complete `justification` in common.ftl.

rule-tear_off = Retiro { $covering ->
        [tile] de teja de concreto o de barro
        [metal] de techo de metal
        [other] del techo existente
       *[shingles] de teja asfáltica
    }
    .item = retiro del material existente
    .condition = El área por retirar mide { $required } sin desperdicio.
    .basis = { $reason ->
            [none] Toda esa área se retira antes de instalar el techo nuevo.
           *[other] { replacement-reason }
        }

rule-roof_covering = { $covering ->
        [three_tab] Teja de tres pestañas
        [architectural] Teja arquitectónica
        [tile] Teja de concreto o de barro
        [metal] Techo de metal
       *[other] Cubierta del techo
    }
    .item = { $allowed_count ->
            [0] cubierta nueva por cuadro
           *[other] cubierta nueva
        }
    .condition = El área por cubrir mide { $area } y requiere { $required } { $waste_source ->
            [estimate] con el { $waste_percent }% de desperdicio del propio estimado
            [none] sin contar el desperdicio
           *[contractor] con un { $waste_percent }% de desperdicio
        }{ $covering ->
            [three_tab] , al redondear a paquetes completos
            [architectural] , al redondear a paquetes completos
           *[other] {""}
        }.
    .basis = { $reason ->
            [none] La cantidad agregada es la diferencia entre ambas cifras.
           *[other] { replacement-reason }
        }

rule-additional_layer = Retiro de capa adicional del techo
    .item = retiro de capas adicionales
    .condition = Este techo tiene { $layer_count } capas en { $area }, lo que deja { $required } por retirar debajo de la capa superior.
    .basis = La partida de retiro del techo existente abarca una sola capa.

rule-shingle_grade = Teja arquitectónica, diferencia de precio con la de tres pestañas
    .item = teja arquitectónica
    .condition = Cotiza { $required } como teja de tres pestañas en { $supporting_lines }, pero la existente es arquitectónica.
    .basis = Esta partida agrega solo la diferencia de precio sobre esa cantidad.

rule-steep_charge = Cargo por techo empinado, { $tier ->
        [steepest] más de 12/12
        [steeper] 10/12 a 12/12
       *[steep] 7/12 a 9/12
    }, { charge-side }
    .item = { $side ->
            [none] cargo por techo empinado
           *[other] cargo por techo empinado ({ charge-side })
        }
    .condition = { $extent ->
            [other_side] { charge-on-other-side }
            [partial] Los lados con pendiente de 7/12 o más suman { $required }.
           *[whole] El techo mide { $required } y tiene una pendiente de { $pitch_rise }/12.
        }
    .basis = Trabajar en un techo empinado requiere soportes de apoyo y más tiempo de mano de obra.

rule-high_roof = Cargo por altura, 2 pisos o más, { charge-side }
    .item = { $side ->
            [none] cargo por altura
           *[other] cargo por altura ({ charge-side })
        }
    .condition = { $extent ->
            [other_side] { charge-on-other-side }
            [partial] La construcción tiene { $stories } pisos, y el área de techo a dos pisos de altura o más mide { $required }.
           *[whole] La construcción tiene { $stories } pisos y su techo mide { $required }.
        }
    .basis = A dos pisos de altura o más, el acceso y el manejo del material toman más tiempo.

rule-underlayment = Fieltro (capa base)
    .item = fieltro
    .condition = Después del retiro, hay que cubrir { $required } de entablado con fieltro nuevo{ $barrier_squares ->
            [0] {""}
           *[other] , sin contar el área de { $barrier } con membrana de hielo y agua
        }.
    .basis = La sección { $citation } del IRC requiere instalar el techo según las instrucciones del fabricante, que indican una capa base.

rule-low_slope_underlayment = Segunda capa de fieltro, poca pendiente
    .item = fieltro de doble capa
    .condition = Los lados de teja asfáltica con pendiente de 2/12 a menos de 4/12 suman { $required }.
    .basis = La sección { $citation } del IRC requiere seguir las instrucciones del fabricante, que indican dos capas en pendientes menores de 4/12.

rule-ice_barrier = Membrana de hielo y agua en aleros
    .item = membrana de hielo y agua en aleros
    .condition = Para cubrir { $eaves } de aleros hasta 24 pulgadas dentro de la pared, con un saliente de { $overhang_in } { $overhang_in ->
            [one] pulgada
           *[other] pulgadas
        }, se necesita una franja de { $width_in } pulgadas de ancho, es decir, { $required }.
    .basis = El departamento de construcción requiere la membrana en esta propiedad{ $citation ->
            [none] {""}
           *[other] , y la sección { $citation } del IRC fija su alcance
        }.

rule-valley_lining = Metal para valle (limahoya)
    .item = revestimiento de valles
    .condition = Los valles por revestir miden { $required }.
    .basis = { $citation ->
            [none] El revestimiento conduce el agua de dos lados del techo y se instala con la cubierta nueva.
           *[other] La sección { $citation } del IRC requiere revestir los valles antes de colocar la teja asfáltica.
        }

rule-drip_edge = Borde de goteo
    .item = borde de goteo nuevo
    .condition = Los bordes que lo necesitan miden { $required }.
    .basis = { $citation ->
            [none] El borde de goteo aleja el agua del entablado y se instala con la cubierta nueva.
           *[other] La sección { $citation } del IRC requiere borde de goteo en los aleros y bordes inclinados de los techos de teja asfáltica.
        }

rule-starter_course = Hilera de arranque
    .item = { $allowed_count ->
            [0] una partida de hilera de arranque
           *[other] hilera de arranque
        }
    .condition = Los aleros miden { $required }.
    .basis = La sección { $citation } del IRC requiere instalar la teja asfáltica según las instrucciones del fabricante, que indican una hilera de arranque en los aleros.

rule-hip_ridge_cap = { $covering ->
        [metal] Remate de cumbrera y limatesa
       *[other] Teja de cumbrera y limatesa
    }
    .item = { $allowed_count ->
            [0] una partida de{" "}
           *[other] {""}
        }{ $covering ->
            [metal] remate de cumbrera
           *[other] teja de cumbrera
        }
    .condition = Las cumbreras y limatesas por cubrir suman { $required }.
    .basis = La sección { $citation } del IRC requiere instalar el techo según las instrucciones del fabricante, que indican cubrir cumbreras y limatesas.

rule-ridge_vent = Ventila de cumbrera continua
    .item = ventila de cumbrera nueva
    .condition = Hay que reemplazar { $required } de ventila de cumbrera.
    .basis = La ventila va fijada a través de la cubierta y se retira con ella.

rule-roof_vent = Ventila de techo
    .item = { $allowed_count ->
            [one] ventila nueva
           *[other] ventilas nuevas
        }
    .condition = Hay que reemplazar { $required } { $required_count ->
            [one] ventila
           *[other] ventilas
        }.
    .basis = La base de cada ventila va traslapada con la cubierta y se retira con ella.

rule-pipe_jack = Bota de tubo
    .item = { $allowed_count ->
            [one] bota de tubo nueva
           *[other] botas de tubo nuevas
        }
    .condition = Hay que reemplazar { $required } { $required_count ->
            [one] bota
           *[other] botas
        } de tubo.
    .basis = { $citation ->
            [none] Cada tubo que atraviesa el techo necesita una bota sellada a la cubierta nueva.
           *[other] La sección { $citation } del IRC requiere tapajuntas en los tubos de ventilación según las instrucciones del fabricante de la teja asfáltica.
        }

rule-step_flashing = Tapajuntas escalonado
    .item = tapajuntas escalonado nuevo
    .condition = El tapajuntas por reemplazar en la unión con las paredes laterales mide { $required }.
    .basis = { $citation ->
            [none] Este tapajuntas va traslapado con la cubierta e impide que entre agua junto a la pared.
           *[other] Este tapajuntas va intercalado entre las hileras de teja asfáltica, y la sección { $citation } del IRC requiere tapajuntas en las paredes laterales.
        }

rule-counter_flashing = Contratapajuntas en pared frontal
    .item = contratapajuntas nuevo
    .condition = El tapajuntas por reemplazar en la unión con las paredes frontales mide { $required }.
    .basis = La sección { $citation } del IRC requiere tapajuntas donde el techo se une con una pared.

rule-chimney_flashing = Tapajuntas de chimenea
    .item = tapajuntas de chimenea
    .condition = Hay que reemplazar el tapajuntas de { $required } { $required_count ->
            [one] chimenea
           *[other] chimeneas
        }.
    .basis = La sección { $citation } del IRC requiere tapajuntas alrededor de las aberturas del techo.

rule-chimney_cricket = Desviador de chimenea
    .item = { $allowed_count ->
            [one] desviador
           *[other] desviadores
        } de chimenea
    .condition = Hay { $required } { $required_count ->
            [one] chimenea
           *[other] chimeneas
        } de más de 30 pulgadas de ancho.
    .basis = La sección { $citation } del IRC requiere un desviador en el lado superior de toda chimenea de más de 30 pulgadas de ancho.

rule-kick_out_flashing = Desviador de agua
    .item = { $allowed_count ->
            [one] desviador
           *[other] desviadores
        } de agua
    .condition = El alero termina contra una pared lateral en { $required } { $required_count ->
            [one] punto
           *[other] puntos
        }.
    .basis = { $citation ->
            [none] El desviador aleja el agua de la pared.
           *[other] La sección { $citation } del IRC requiere un tapajuntas que aleje el agua de la pared.
        }

rule-skylight_flashing = Juego de tapajuntas para tragaluz
    .item = { $allowed_count ->
            [one] juego
           *[other] juegos
        } de tapajuntas de tragaluz
    .condition = Hay que reemplazar el tapajuntas de { $required } { $required_count ->
            [one] tragaluz
           *[other] tragaluces
        }.
    .basis = La sección { $citation } del IRC requiere tapajuntas alrededor de las aberturas del techo.

rule-decking = Entablado del techo
    .item = entablado nuevo
    .condition = El entablado por reemplazar requiere { $sheet_count } { $sheet_count ->
            [one] hoja completa
           *[other] hojas completas
        }, es decir, { $required }.
    .basis = { $citation ->
            [none] La cubierta nueva necesita un entablado firme que sostenga sus fijaciones.
           *[other] La sección { $citation } del IRC requiere fijar la teja asfáltica a un entablado continuo.
        }

rule-gutter = { $parts ->
        [both] Canaletas y bajantes
       *[gutters] Canaletas
    }
    .item = reemplazo de { $parts ->
            [both] canaletas y bajantes
           *[gutters] canaletas
        }
    .condition = Los tramos dañados miden { $required }.
    .basis = Los tramos nuevos son del mismo tamaño y material.

rule-satellite_dish = Antena satelital, desmontar y reinstalar
    .item = { $allowed_count ->
            [0] reinstalación
            [one] reinstalación
           *[other] reinstalaciones
        } de antena satelital
    .condition = Hay { $required } { $required_count ->
            [one] antena montada
           *[other] antenas montadas
        } sobre la cubierta.
    .basis = No se puede reemplazar el material bajo el soporte sin desmontar la antena.

rule-solar_panel = Panel solar, desmontar y reinstalar
    .item = { $allowed_count ->
            [0] reinstalación
            [one] reinstalación
           *[other] reinstalaciones
        } de panel solar
    .condition = Hay { $required } { $required_count ->
            [one] panel solar montado
           *[other] paneles solares montados
        } sobre la cubierta.
    .basis = No se puede reemplazar el material bajo un panel sin desmontarlo.

rule-emergency_tarp = Lona de emergencia
    .item = lona
    .condition = Instalamos { $required } de lona.
    .basis = La lona impide que entre agua hasta que se haga el trabajo definitivo.

rule-debris_disposal = Contenedor de escombros
    .item = contenedor o acarreo de escombros
    .condition = El retiro de { $supporting_lines } está cotizado sin acarreo.
    .basis = Hay que llevarse el material retirado, por lo que esta partida agrega un contenedor.

rule-permit = Permiso de construcción
    .item = un importe para el permiso
    .condition = El departamento de construcción requiere un permiso para este trabajo{ $citation ->
            [none] {""}
           *[other] , como lo dispone la sección { $citation } del IRC
        }.
    .basis = El recibo se enviará con la factura final.

rule-overhead_and_profit = Gastos generales y ganancia
    .item = gastos generales y ganancia
    .condition = En este trabajo programamos y supervisamos { $trade_count } oficios: { $trades }.
    .basis = El importe es un 10% de gastos generales más un 10% de ganancia sobre el total de partidas del estimado, de { $subtotal } antes de impuestos.
