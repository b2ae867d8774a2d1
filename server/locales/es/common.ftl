error-internal = Algo falló de nuestro lado. Intente de nuevo en un momento.
error-invalid_email = Revise el correo. Debe verse como nombre@empresa.com.
error-invalid_request = No pudimos entender la solicitud. Actualice la app e intente de nuevo.
error-not_found = No lo encontramos. Es posible que se haya eliminado.
error-text_too_long = El texto es demasiado largo. Acórtelo e intente de nuevo.
error-unauthorized = Inicie sesión de nuevo para continuar.
