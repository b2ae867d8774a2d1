error-followup_not_due = No follow-up is due. We’ll remind you when the next one is.

followup-mail =
    Hello,

    We are checking on our supplemental estimate No. { $number } for { $address }, which totals { $total }.

    Could you tell us where your review stands? If a photo or measurement would help, reply to this email and we will send it.

    Thank you,
    { $signature }
