use async_trait::async_trait;
use eavemark_server::addresses::{AddressLookup, AddressSuggestion, DatabaseAddressLookup};

pub const SAMPLE_ADDRESS: &str = "4821 Pecan Hollow Dr, Plano, TX 75024";

/// Suggests the sample estimate's invented address, and otherwise the database's addresses.
pub struct SampleAddressLookup {
    pub database_lookup: DatabaseAddressLookup,
}

#[async_trait]
impl AddressLookup for SampleAddressLookup {
    async fn suggest_addresses(&self, query: &str) -> anyhow::Result<Vec<AddressSuggestion>> {
        if query.is_empty() || !SAMPLE_ADDRESS.to_lowercase().starts_with(&query.to_lowercase()) {
            return self.database_lookup.suggest_addresses(query).await;
        }
        let address = SAMPLE_ADDRESS.to_owned();
        Ok(vec![AddressSuggestion { address, lat: 33.0751, lng: -96.7843, is_exact: true }])
    }
}
