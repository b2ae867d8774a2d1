error-receipt_invalid = The store didn’t recognize this purchase, so no credits were added.
error-receipt_of_other_account = This purchase was made with another Eavemark account. Sign in to that account to get its credits.
error-too_many_pending_purchases = We’re still confirming your earlier purchases. This one is saved on your phone, and we’ll try again later.
error-unknown_product = That credit pack isn’t available. Update the app and try again.
