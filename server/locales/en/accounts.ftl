error-invalid_followup_days = Choose between 3 and 30 days.
