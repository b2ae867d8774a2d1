error-receipt_invalid = La tienda no reconoció esta compra, así que no se agregaron créditos.
error-receipt_of_other_account = Esta compra se hizo con otra cuenta de Eavemark. Inicie sesión en esa cuenta para recibir los créditos.
error-too_many_pending_purchases = Todavía estamos confirmando sus compras anteriores. Esta quedó guardada en su teléfono y lo intentaremos de nuevo más tarde.
error-unknown_product = Ese paquete de créditos no está disponible. Actualice la app e intente de nuevo.
