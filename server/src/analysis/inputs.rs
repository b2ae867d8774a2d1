//! What the rules read from a claim, besides the contractor's answers and prices.

use std::ops::RangeInclusive;

use estimate::{Estimate, MeasurementReport};
use sqlx::PgConnection;

use crate::claims::Claim;
use crate::documents;
use crate::error::ApiResult;

const FLORIDA_ZIP_CODES: RangeInclusive<u32> = 32_000..=34_999;

pub struct ClaimDocuments {
    /// The estimate in use.
    pub estimate: Option<Estimate>,
    pub report: Option<MeasurementReport>,
}

pub async fn load_claim_documents(
    connection: &mut PgConnection,
    claim: &Claim,
) -> ApiResult<ClaimDocuments> {
    Ok(ClaimDocuments {
        estimate: documents::load_baseline(connection, claim.baseline_document_id).await?,
        report: documents::find_latest_report(connection, claim.id).await?,
    })
}

/// Florida is the only state whose rules differ. `address` can be typed by hand, in any format.
pub fn is_florida_address(address: &str) -> bool {
    let address = address.to_uppercase();
    let words = address.split(|character: char| !character.is_alphanumeric());
    // The first word is the house number, which can look like a ZIP code.
    let words: Vec<&str> =
        words.filter(|word| !matches!(*word, "" | "US" | "USA")).skip(1).collect();
    let zip_code = words
        .iter()
        .rev()
        .take(2)
        .filter(|word| word.len() == 5)
        .find_map(|word| word.parse().ok());
    match zip_code {
        Some(zip_code) => FLORIDA_ZIP_CODES.contains(&zip_code),
        None => matches!(words.last(), Some(&("FL" | "FLORIDA"))),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn state_or_zip_code_identifies_florida() {
        for address in ["12 Elm St, Tampa, FL", "12 elm st tampa florida", "12 Elm St 33602-1234"] {
            assert!(is_florida_address(address), "address={address}");
        }
    }

    #[test]
    fn street_name_or_house_number_does_not_identify_florida() {
        for address in ["12 Florida Ave, Plano, TX 75024", "12 Florida Ave", "33602 Broadway"] {
            assert!(!is_florida_address(address), "address={address}");
        }
    }
}
