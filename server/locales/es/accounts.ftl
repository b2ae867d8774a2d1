error-invalid_followup_days = Elija entre 3 y 30 días.
error-logo_file_in_use = Esa imagen pertenece a un reclamo. Suba su logotipo como un archivo nuevo.
error-logo_not_image = Elija una imagen JPEG o PNG para su logotipo.
