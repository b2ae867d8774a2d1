error-address_frozen = La dirección no se puede cambiar después de abrir el reclamo. Cree otro reclamo para otra propiedad.
error-address_required = Escriba la dirección de la propiedad.
error-claim_not_opened = Abra este reclamo para ver su suplemento.
error-invalid_location = Ese marcador no está en el mapa. Colóquelo de nuevo.
error-invalid_status = Eso no es posible en el estado actual de este reclamo.
error-opened_claim_not_deletable = Un reclamo abierto no se puede eliminar, pero puede cerrarlo.
