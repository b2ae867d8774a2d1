error-invalid_followup_days = Choose between 3 and 30 days.
error-logo_file_in_use = That image belongs to a claim. Upload your logo as a new file.
error-logo_not_image = Choose a JPEG or PNG image for your logo.
