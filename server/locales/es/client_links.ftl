error-link_expired = Este enlace venció. Pídale uno nuevo a su contratista de techos.
error-too_many_link_emails = Llegó al límite de hoy de enlaces por correo. Envíe el enlace por mensaje de texto o intente de nuevo mañana.

client-link-unnamed-company = su contratista de techos
client-link-sms = Por favor comparta el estimado de su seguro para { $address } con { $company }. Este enlace seguro funciona por { $days } días: { $url }
client-link-mail =
    .subject = Comparta el estimado de su seguro con { $company }
    .body =
        Hola:

        Por favor comparta el estimado de su seguro para { $address } con { $company }. Es el documento de su aseguradora que detalla cada reparación y su precio.

        Suba aquí el PDF o fotos de sus páginas:
        { $url }

        No necesita una cuenta. El enlace funciona por { $days } días. Si no esperaba este correo, puede ignorarlo.

unsent-link-mail =
    .subject = Su cliente no recibió el enlace
    .body = No pudimos enviar por correo el enlace para { $address }. Abra el reclamo en Eavemark y revise el correo del cliente, o envíe el enlace por mensaje de texto.

upload-page =
    .title = Comparta el estimado de su seguro
    .introduction = Es el documento de su aseguradora que detalla cada reparación y su precio. Incluya todas las páginas.
    .choose-pdf = Elegir PDF
    .add-photos = Agregar fotos de las páginas
    .add-more-photos = Agregar más páginas
    .file-types = PDF, JPEG o PNG, de hasta 25 MB cada uno
    .privacy = Solo se comparte con { $company }.
    .expiry = El enlace vence el
    .page = Página
    .remove = Quitar
    .send = Enviar
    .sending = Enviando. Mantenga esta página abierta.
    .connection-error = No se pudo enviar. Revise su conexión y envíelo de nuevo.
    .too-many-photos = Son más fotos de las que caben en un envío. Deje las páginas que detallan reparaciones y precios.
    .script-required = Active JavaScript en su navegador para enviar su estimado.
    .received-title = Gracias, ya lo recibimos
    .received-message = Su documento ya está con { $company }. Puede cerrar esta página.
    .send-another = Enviar otro documento
    .expired-title = Enlace vencido
    .expired-message = Un enlace funciona por { $days } días y hasta { $uploads } envíos. Pídale uno nuevo a su contratista de techos.
