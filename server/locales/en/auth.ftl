error-code_expired = That code no longer works. Ask for a new one.
error-too_many_codes = You asked for too many codes. Try again in an hour.
error-wrong_code = That code isn’t right. Check the latest email and try again.

sign-in-mail =
    .subject = { $code } is your Eavemark code
    .body =
        Your Eavemark sign-in code is { $code }.

        It works once, for { $minutes } minutes. If you didn’t ask for it, you can ignore this email.
