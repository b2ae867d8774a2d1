error-baseline_missing = Agregue el estimado de la aseguradora en Documentos antes de enviar.
error-baseline_unconfirmed = Las partidas que leímos no cuadran con el total del estimado. Revíselas en Documentos antes de enviar.
error-claim_send_limit = Este reclamo llegó a su límite diario de correos. Intente mañana, o comparta usted el PDF y márquelo como enviado.
error-closed_claim_not_sendable = Este reclamo está cerrado. Reábralo desde el Historial para enviar.
error-company_details_missing = Primero agregue el nombre de su empresa. El ajustador necesita saber quién lo envía.
error-revision_not_retryable = Este envío ya no se puede reintentar. Envíe el suplemento actual.
error-send_in_progress = Este suplemento ya se está enviando. Espere el resultado antes de enviarlo de nuevo.
error-user_send_limit = Su cuenta llegó a su límite diario de correos. Intente mañana, o comparta usted el PDF y márquelo como enviado.

supplement-mail =
    .subject = { $reference } - Estimado suplementario núm. { $number }
    .body =
        Buen día:

        Adjuntamos nuestro estimado suplementario núm. { $number } para { $address }. Agrega { $line_count ->
            [one] 1 partida
           *[other] { $line_count } partidas
        } por un total de { $total }, e indica la cantidad, el precio y el motivo del trabajo agregado.

        Por favor, revíselo y responda a este correo con un estimado actualizado o con sus preguntas sobre el alcance de nuestro trabajo.

        Gracias,
        { $signature }
