error-document_not_an_estimate = That document isn’t an estimate that we could read.
error-estimate_frozen = A counter you sent is based on this estimate, so it can’t be changed or removed.
error-baseline_frozen = You already sent a counter, so the estimate in use can’t change. A newer estimate is compared with it in Timeline.
error-estimate_line_incomplete = Enter the line’s description and unit.
error-invalid_document_files = Choose one PDF, or photos of the pages.
error-invalid_estimate_amount = Check the quantity and the amounts. Each can be up to 1,000,000, with two decimals.
error-too_many_document_photos = A document can have up to 40 photos. Leave out the pages without line items.
