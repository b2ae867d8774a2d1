error-invalid_followup_days = Elija entre 3 y 30 días.
