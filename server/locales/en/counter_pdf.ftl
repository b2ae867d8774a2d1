error-no_included_lines = Include at least one line in the counter first.

pdf-file_name = Supplement { $reference }.pdf
pdf-title = Supplemental estimate
pdf-issue = No. { $number } · { $date }
pdf-date = { $month } { $day }, { $year }
pdf-license = License { $number }

pdf-claim_number = Claim number
pdf-carrier = Carrier
pdf-insured = Insured
pdf-property = Property
pdf-date_of_loss = Date of loss
pdf-type_of_loss = { $text }
pdf-roof = Roof
pdf-roof_size = { $covering ->
        [three_tab] 3-tab, { $squares } SQ
        [architectural] Architectural, { $squares } SQ
        [metal] Metal, { $squares } SQ
        [tile] Tile, { $squares } SQ
       *[other] { $squares } SQ
    }
pdf-roof_shape = { $pitch }/12 pitch, { $stories ->
        [one] 1 story
       *[other] { $stories } stories
    }

pdf-first_opening = We compared our scope of work for this roof with your estimate.
pdf-later_opening = This follows our supplemental estimate No. { $number } of { $date }.
pdf-cover_note = { $opening } { $line_count ->
        [one] The item below is needed to complete the work and is absent or short in your estimate. Please review it
       *[other] The { $line_count } items below are needed to complete the work and are absent or short in your estimate. Please review them
    } and send a revised estimate to { $reply_address }.

pdf-carrier_total = Your estimate (RCV)
pdf-this_supplement = This supplement
pdf-revised_total = Revised total

pdf-item = Item
pdf-allowed = Allowed
pdf-added = Added
pdf-unit_price = Unit price
pdf-total = Total
pdf-payable_on_approval = Payable on approval
pdf-payable_on_completion = Payable on completion
pdf-supplement_total = Supplement total
pdf-pricing_note = Added items are priced before tax. The tax and markup rates of your estimate apply to them.

pdf-photos = Photos
pdf-photo = Photo
pdf-supported_item = Item { $number }: { $description }

pdf-page_of = of
pdf-disclaimer = This is the contractor’s estimate for its own work. Eavemark is a contractor tool and provides no legal or public adjusting services.
