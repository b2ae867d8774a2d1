error-followup_not_due = No hay ningún seguimiento pendiente. Le avisaremos cuando toque el siguiente.

followup-mail =
    Buen día:

    Le escribimos para preguntar por nuestro estimado suplementario núm. { $number } de { $address }, por un total de { $total }.

    ¿Podría decirnos cómo va su revisión? Si le sirve alguna foto o medida, responda a este correo y se la enviamos.

    Gracias,
    { $signature }
