error-counter_has_granted_lines = The carrier already approved part of this counter. Start the next supplement from the Timeline, so it asks only for the rest.
error-invalid_granted_amount = Check the approved amount.
error-invalid_granted_quantity = The approved quantity can’t be more than you asked for.
error-lines_unmarked = First mark what the carrier did with each line.
error-revised_lines_unconfirmed = The revised estimate’s lines don’t add up. Check and confirm them first.
error-revision_superseded = You already started the next supplement. Change its lines in the counter.
