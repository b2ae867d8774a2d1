error-address_frozen = The address can’t change after a claim is opened. Start a new claim for another property.
error-address_required = Enter the property address.
error-claim_not_opened = Open this claim to see its counter.
error-invalid_location = That pin isn’t on the map. Place it again.
error-invalid_status = That isn’t possible in this claim’s current status.
error-opened_claim_not_deletable = An opened claim can’t be deleted. You can close it instead.
