error-invalid_price = Escriba un precio de $0.01 a $1,000,000, con dos decimales como máximo.
