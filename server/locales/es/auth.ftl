error-code_expired = Ese código ya no sirve. Pida uno nuevo.
error-too_many_codes = Pidió demasiados códigos. Intente de nuevo en una hora.
error-wrong_code = Ese código no es correcto. Revise el correo más reciente e intente de nuevo.

sign-in-mail =
    .subject = { $code } es su código de Eavemark
    .body =
        Su código para entrar a Eavemark es { $code }.

        Sirve una sola vez, durante { $minutes } minutos. Si usted no lo pidió, puede ignorar este correo.
