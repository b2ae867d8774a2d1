error-internal = Something went wrong on our side. Try again in a moment.
error-invalid_email = Check the email address. It should look like name@company.com.
error-invalid_request = We couldn’t understand that request. Update the app and try again.
error-not_found = We couldn’t find that. It may have been deleted.
error-text_too_long = That text is too long. Shorten it and try again.
error-unauthorized = Sign in again to continue.
