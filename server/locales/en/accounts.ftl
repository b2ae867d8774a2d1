error-invalid_followup_days = Choose between 3 and 30 days.
error-logo_not_image = Choose a JPEG or PNG image for your logo.
