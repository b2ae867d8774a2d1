error-baseline_missing = Add the carrier’s estimate in Documents before you send.
error-baseline_unconfirmed = The lines we read don’t add up to the estimate’s total. Check them in Documents before you send.
error-claim_send_limit = This claim has reached its daily email limit. Try again tomorrow, or share the PDF yourself and mark it as sent.
error-closed_claim_not_sendable = This claim is closed. Reopen it from the Timeline to send.
error-company_details_missing = Add your company name first. The adjuster needs to know who sent this.
error-revision_not_retryable = This one can’t be retried. Send the current counter instead.
error-send_in_progress = This counter is already being sent. Wait for the result before you send it again.
error-user_send_limit = Your account has reached its daily email limit. Try again tomorrow, or share the PDF yourself and mark it as sent.

supplement-mail =
    .subject = { $reference } - Supplemental estimate No. { $number }
    .body =
        Hello,

        Attached is our supplemental estimate No. { $number } for { $address }. It adds { $line_count ->
            [one] 1 item
           *[other] { $line_count } items
        } for a total of { $total }, and states the quantity, price and reason for the added work.

        Please review it and reply to this email with a revised estimate or any questions about our scope of work.

        Thank you,
        { $signature }
