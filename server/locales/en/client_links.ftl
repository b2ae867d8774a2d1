error-link_expired = This link has expired. Ask your roofing contractor for a new one.
error-too_many_link_emails = You’ve reached today’s limit of emailed links. Text the link instead, or try again tomorrow.

client-link-unnamed-company = your roofing contractor
client-link-sms = Please share your insurance estimate for { $address } with { $company }. This secure link works for { $days } days: { $url }
client-link-mail =
    .subject = Share your insurance estimate with { $company }
    .body =
        Hello,

        Please share your insurance estimate for { $address } with { $company }. It’s the document from your insurer that lists each repair and its price.

        Upload the PDF, or photos of its pages, here:
        { $url }

        You don’t need an account. The link works for { $days } days. If you weren’t expecting this email, you can ignore it.

unsent-link-mail =
    .subject = Your client didn’t get the link
    .body = We couldn’t email the upload link for { $address }. Open the claim in Eavemark, then check the client’s email address or text the link instead.

upload-page =
    .title = Share your insurance estimate
    .introduction = It’s the document from your insurer that lists each repair and its price. Include every page.
    .choose-pdf = Choose PDF
    .add-photos = Add photos of the pages
    .add-more-photos = Add more pages
    .file-types = PDF, JPEG or PNG, up to 25 MB each
    .privacy = Shared only with { $company }.
    .expiry = Link expires
    .page = Page
    .remove = Remove
    .send = Send
    .sending = Sending. Keep this page open.
    .connection-error = That didn’t go through. Check your connection and send it again.
    .too-many-photos = That’s more photos than fit in one upload. Keep the pages that list repairs and prices.
    .script-required = Turn on JavaScript in your browser to send your estimate.
    .received-title = Thank you, we got it
    .received-message = Your document is now with { $company }. You can close this page.
    .send-another = Send another document
    .expired-title = Link expired
    .expired-message = A link works for { $days } days and up to { $uploads } uploads. Ask your roofing contractor to send you a new one.
