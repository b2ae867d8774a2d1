followup-reminder =
    .subject = Dé seguimiento a { $street }
    .body = La aseguradora no ha dado una respuesta final. Abra Eavemark para enviar un seguimiento.

collection-reminder =
    .subject = Cobre { $total } de { $street }
    .body = El trabajo está terminado. Envíe su factura final a la aseguradora y márquelo como cobrado en Eavemark.
