followup-reminder =
    .subject = Follow up on { $street }
    .body = The insurer hasn’t given a final answer. Open Eavemark to send a follow-up.

collection-reminder =
    .subject = Collect { $total } for { $street }
    .body = The job is complete. Send the carrier your final invoice, then mark it collected in Eavemark.
