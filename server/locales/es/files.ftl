error-file_empty = El archivo está vacío. Descárguelo de nuevo o pida otra copia.
error-file_is_heic = Esta foto está en formato HEIC. Elíjala desde sus fotos y no desde Archivos, o en el iPhone vaya a Configuración > Cámara > Formatos y elija Más compatible.
error-file_too_large = El archivo pesa más de 25 MB. Pida una copia más liviana o tome fotos de las páginas.
error-file_type_unsupported = Aquí solo se aceptan archivos PDF, JPEG y PNG.
