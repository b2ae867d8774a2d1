error-invalid_price = Enter a price from $0.01 to $1,000,000, with at most two decimals.
