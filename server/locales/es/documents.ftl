error-document_not_an_estimate = Ese documento no es un estimado que hayamos podido leer.
error-estimate_frozen = Un suplemento que usted envió se basa en este estimado, así que no se puede cambiar ni quitar.
error-baseline_frozen = Ya envió un suplemento, así que el estimado en uso no se puede cambiar. Un estimado más reciente se compara con él en Historial.
error-estimate_line_incomplete = Escriba la descripción y la unidad de la partida.
error-invalid_document_files = Elija un PDF o fotos de las páginas.
error-invalid_estimate_amount = Revise la cantidad y los montos. Cada uno puede llegar a 1,000,000, con dos decimales.
error-too_many_document_photos = Un documento puede tener hasta 40 fotos. Omita las páginas sin partidas.
