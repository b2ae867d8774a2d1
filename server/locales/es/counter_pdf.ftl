error-no_included_lines = Primero incluya al menos una partida en el suplemento.

pdf-file_name = Suplemento { $reference }.pdf
pdf-title = Estimado suplementario
pdf-issue = Núm. { $number } · { $date }
pdf-date = { $day } de { $month ->
        [January] enero
        [February] febrero
        [March] marzo
        [April] abril
        [May] mayo
        [June] junio
        [July] julio
        [August] agosto
        [September] septiembre
        [October] octubre
        [November] noviembre
       *[December] diciembre
    } de { $year }
pdf-license = Licencia { $number }

pdf-claim_number = Núm. de reclamo
pdf-carrier = Aseguradora
pdf-insured = Asegurado
pdf-property = Propiedad
pdf-date_of_loss = Fecha del daño
# $key is the estimate's $text in lower case, with only its letters.
pdf-type_of_loss = { $key ->
        [hail] Granizo
        [wind] Viento
        [windstorm] Viento
        [windhail] Viento y granizo
        [windandhail] Viento y granizo
        [hurricane] Huracán
       *[other] { $text }
    }
pdf-roof = Techo
pdf-roof_size = { $covering ->
        [three_tab] Tres pestañas, { $squares } SQ
        [architectural] Arquitectónico, { $squares } SQ
        [metal] Metal, { $squares } SQ
        [tile] Concreto o barro, { $squares } SQ
       *[other] { $squares } SQ
    }
pdf-roof_shape = Pendiente { $pitch }/12, { $stories ->
        [one] 1 piso
       *[other] { $stories } pisos
    }

pdf-first_opening = Comparamos el alcance de nuestro trabajo en este techo con su estimado.
pdf-later_opening = Este documento da seguimiento a nuestro estimado suplementario núm. { $number } del { $date }.
pdf-cover_note = { $opening } { $line_count ->
        [one] La siguiente partida es necesaria para terminar el trabajo, y en su estimado falta o es insuficiente. Por favor, revísela
       *[other] Las siguientes { $line_count } partidas son necesarias para terminar el trabajo, y en su estimado faltan o son insuficientes. Por favor, revíselas
    } y envíe un estimado actualizado a { $reply_address }.

pdf-carrier_total = Su estimado (RCV)
pdf-this_supplement = Este suplemento
pdf-revised_total = Total actualizado

pdf-item = Partida
pdf-allowed = Incluido
pdf-added = Agregado
pdf-unit_price = Precio unit.
pdf-total = Total
pdf-payable_on_approval = Se paga al aprobarse
pdf-payable_on_completion = Se paga al terminar
pdf-supplement_total = Total del suplemento
pdf-pricing_note = Los precios de las partidas agregadas no incluyen impuestos. Se les aplican las tasas de impuestos y recargos de su estimado. SQ: cuadro (100 pies²). SF: pie cuadrado. LF: pie lineal. EA: unidad.

pdf-photos = Fotos
pdf-photo = Foto
pdf-supported_item = Partida { $number }: { $description }

pdf-page_of = de
pdf-disclaimer = Este es el estimado del contratista por su propio trabajo. Eavemark es una herramienta para contratistas y no presta servicios legales ni de ajustador público.
