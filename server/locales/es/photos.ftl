error-image_too_large = Esta imagen tiene más de 64 megapíxeles. Tómela de nuevo con el tamaño normal de la cámara.
error-image_unreadable = No pudimos abrir esta imagen. Elija otro JPEG o PNG, o tómela de nuevo.
