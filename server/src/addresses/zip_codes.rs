//! Completion of a typed city or ZIP code, from GeoNames postal data (CC BY 4.0).

use std::collections::BTreeMap;
use std::sync::{Arc, LazyLock};

use flate2::read::GzDecoder;
use serde::Deserialize;

use super::AddressSuggestion;
use super::tokens::{is_street_ending, split_words, tokenize_address};

const ZIP_CODES_CSV: &[u8] = include_bytes!("../../assets/addresses/zip_codes.csv.gz");
const MIN_LOCALITY_LENGTH: usize = 3;
const MAX_COMPLETION_COUNT: usize = 20;
/// A house number and a name.
const MIN_STREET_WORD_COUNT: usize = 2;

#[derive(Deserialize)]
struct ZipCode {
    zip: String,
    city: String,
    state_name: String,
    state_code: String,
    lat: f64,
    lng: f64,
}

/// Each ZIP code under the keys `75024`, `PLANO TX 75024` and `PLANO TEXAS 75024`.
static ZIP_CODES: LazyLock<BTreeMap<String, Arc<ZipCode>>> = LazyLock::new(|| {
    let mut zip_codes = BTreeMap::new();
    for row in csv::Reader::from_reader(GzDecoder::new(ZIP_CODES_CSV)).into_deserialize() {
        let row: Arc<ZipCode> = Arc::new(row.expect("the bundled ZIP code table is valid"));
        for state in [&row.state_code, &row.state_name] {
            let key = tokenize_address(&format!("{} {state} {}", row.city, row.zip)).join(" ");
            zip_codes.insert(key, row.clone());
        }
        zip_codes.insert(row.zip.clone(), row);
    }
    zip_codes
});

/// Splits `query` into a street and the start of a locality, and completes the locality.
pub fn complete_from_zip_codes(query: &str) -> Vec<AddressSuggestion> {
    let words: Vec<&str> = split_words(query).collect();
    let tokens = tokenize_address(query);
    let word_count_before_comma =
        query.split_once(',').map(|(street, _)| split_words(street).count());
    let ends_with_zip = tokens.last().is_some_and(|token| ZIP_CODES.contains_key(token));

    (MIN_STREET_WORD_COUNT..tokens.len())
        .filter(|&index| {
            ends_with_zip
                || word_count_before_comma == Some(index)
                || is_street_ending(&tokens[index - 1])
        })
        .map(|index| {
            let street = words[..word_count_before_comma.unwrap_or(index).min(index)].join(" ");
            complete_locality(&street, &tokens[index..].join(" "))
        })
        .find(|suggestions| !suggestions.is_empty())
        .unwrap_or_default()
}

fn complete_locality(street: &str, locality_prefix: &str) -> Vec<AddressSuggestion> {
    if locality_prefix.len() < MIN_LOCALITY_LENGTH {
        return Vec::new();
    }
    let matches: BTreeMap<&str, &ZipCode> = ZIP_CODES
        .range(locality_prefix.to_owned()..)
        .take_while(|(key, _)| key.starts_with(locality_prefix))
        .take(MAX_COMPLETION_COUNT)
        .map(|(_, zip_code)| (zip_code.zip.as_str(), zip_code.as_ref()))
        .collect();
    matches
        .into_values()
        .map(|zip_code| AddressSuggestion {
            address: format!(
                "{street}, {}, {} {}",
                zip_code.city, zip_code.state_code, zip_code.zip
            ),
            lat: zip_code.lat,
            lng: zip_code.lng,
            is_exact: false,
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn complete_addresses(query: &str) -> Vec<String> {
        complete_from_zip_codes(query).into_iter().map(|suggestion| suggestion.address).collect()
    }

    #[test]
    fn zip_code_completes_the_city_and_state() {
        assert_eq!(complete_addresses("12 Elm St 75024"), ["12 Elm St, Plano, TX 75024"]);
    }

    #[test]
    fn city_and_state_name_complete_the_zip_code() {
        assert_eq!(complete_addresses("12 Elm St fate texas"), ["12 Elm St, Fate, TX 75132"]);
    }

    #[test]
    fn full_address_without_commas_keeps_one_city() {
        assert_eq!(
            complete_addresses("12 Broadway plano tx 75024"),
            ["12 Broadway, Plano, TX 75024"]
        );
    }

    #[test]
    fn street_suffix_is_not_read_as_a_city() {
        assert_eq!(complete_addresses("12 Highview Circle"), [""; 0]);
    }
}
