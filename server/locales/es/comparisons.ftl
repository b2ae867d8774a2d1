error-counter_has_granted_lines = La aseguradora ya aprobó parte de este suplemento. Empiece el siguiente desde el Historial para pedir solo el resto.
error-invalid_granted_amount = Revise el monto aprobado.
error-invalid_granted_quantity = La cantidad aprobada no puede ser mayor que la que pidió.
error-lines_unmarked = Primero marque qué decidió la aseguradora en cada partida.
error-revised_lines_unconfirmed = Las partidas del estimado revisado no cuadran. Revíselas y confírmelas primero.
error-revision_superseded = Ya empezó el siguiente suplemento. Cambie sus partidas en la pestaña Suplemento.
