error-invalid_followup_days = Elija entre 3 y 30 días.
error-logo_not_image = Elija una imagen JPEG o PNG para su logotipo.
