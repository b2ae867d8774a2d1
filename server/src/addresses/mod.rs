//! Address autocomplete and the satellite view.

mod import;
mod lookup;
mod queries;
mod routes;
mod satellite;
mod tokens;
mod zip_codes;

pub use import::{import_address_file, import_bundled_county};
pub use lookup::{AddressLookup, AddressSuggestion, DatabaseAddressLookup};
pub use routes::configure;
pub use satellite::{SatelliteRateLimiter, create_satellite_rate_limiter};
