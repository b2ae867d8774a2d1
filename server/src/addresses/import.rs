//! Import of address points from CSV files in the OpenAddresses layout.

use std::fs::File;
use std::io::Read;
use std::path::Path;

use anyhow::{Context, ensure};
use csv::StringRecord;
use flate2::read::GzDecoder;
use serde::Deserialize;
use sqlx::PgPool;

use super::queries::{self, AddressBatch};
use super::tokens::{build_search_key, tokenize_address};
use crate::validation::collapse_whitespace;

/// From the U.S. DOT National Address Database (public domain).
const BUNDLED_COUNTY_CSV: &[u8] = include_bytes!("../../assets/addresses/rockwall_county.csv.gz");
const BATCH_ROW_COUNT: usize = 20_000;

#[derive(Deserialize)]
#[serde(rename_all = "UPPERCASE")]
struct AddressRow {
    lon: Option<f64>,
    lat: Option<f64>,
    number: String,
    street: String,
    city: String,
    region: String,
    postcode: String,
}

#[derive(Debug, Clone, Copy, Default)]
pub struct ImportProgress {
    pub read_count: u64,
    /// The other rows are duplicates, or lack a number, a street or coordinates.
    pub added_count: u64,
}

/// Does nothing once the database has address points.
pub async fn import_bundled_county(pool: &PgPool) -> anyhow::Result<()> {
    if !queries::has_address_points(pool).await? {
        import_addresses(pool, GzDecoder::new(BUNDLED_COUNTY_CSV), |_| {}).await?;
    }
    Ok(())
}

/// Imports a `.csv` or `.csv.gz` file. An invalid row leaves the database unchanged.
pub async fn import_address_file(
    pool: &PgPool,
    path: &Path,
    report_progress: impl Fn(ImportProgress),
) -> anyhow::Result<()> {
    let file = File::open(path).with_context(|| format!("cannot open path={}", path.display()))?;
    let result = if path.extension().is_some_and(|extension| extension == "gz") {
        import_addresses(pool, GzDecoder::new(file), report_progress).await
    } else {
        import_addresses(pool, file, report_progress).await
    };
    result.with_context(|| {
        format!(
            "cannot import path={}; expected comma-separated UTF-8 whose first row names the columns \
             LON, LAT, NUMBER, STREET, CITY, REGION and POSTCODE",
            path.display()
        )
    })
}

async fn import_addresses(
    pool: &PgPool,
    input: impl Read,
    report_progress: impl Fn(ImportProgress),
) -> anyhow::Result<()> {
    let mut reader =
        csv::ReaderBuilder::new().trim(csv::Trim::All).flexible(true).from_reader(input);
    let headers: StringRecord = reader.headers()?.iter().map(str::to_uppercase).collect();
    let is_blank = |record: &StringRecord| record.iter().all(str::is_empty);
    let mut records =
        reader.into_records().filter(|record| !record.as_ref().is_ok_and(is_blank)).peekable();
    ensure!(records.peek().is_some(), "the file has no data rows");

    let mut progress = ImportProgress::default();
    let mut transaction = pool.begin().await?;
    while records.peek().is_some() {
        let mut batch = AddressBatch::default();
        for record in records.by_ref().take(BATCH_ROW_COUNT) {
            add_row(&mut batch, &parse_row(&record?, &headers)?);
            progress.read_count += 1;
        }
        progress.added_count += queries::insert_address_points(&mut *transaction, &batch).await?;
        report_progress(progress);
    }
    Ok(transaction.commit().await?)
}

fn parse_row(record: &StringRecord, headers: &StringRecord) -> anyhow::Result<AddressRow> {
    let line_number = record.position().map_or(0, csv::Position::line);
    ensure!(
        record.len() == headers.len(),
        "line {line_number} has {} fields, expected {}",
        record.len(),
        headers.len()
    );
    let mut row: AddressRow = record.deserialize(Some(headers))?;
    let (lat, lon) = (row.lat.unwrap_or_default(), row.lon.unwrap_or_default());
    ensure!(
        lat.abs() <= 90.0 && lon.abs() <= 180.0,
        "line {line_number} has LAT={lat}, LON={lon}, which is not a location"
    );

    // A tool that treats these columns as numbers writes `7030.0` for `07030`.
    row.number = row.number.trim_end_matches(".0").to_owned();
    if let Ok(zip) = row.postcode.trim_end_matches(".0").replace(',', "").parse::<u32>() {
        row.postcode = format!("{zip:05}");
    }
    Ok(row)
}

fn add_row(batch: &mut AddressBatch, row: &AddressRow) {
    let street = format!("{} {}", row.number, row.street);
    let search_key =
        build_search_key(&tokenize_address(&street)).filter(|_| !row.number.is_empty());
    let (Some(search_key), Some(lat), Some(lng)) = (search_key, row.lat, row.lon) else {
        return;
    };
    let state_and_zip = format!("{} {}", row.region, row.postcode);
    let parts = [&street, &row.city, &state_and_zip].map(|part| collapse_whitespace(part));
    let address = parts.into_iter().filter(|part| !part.is_empty()).collect::<Vec<_>>().join(", ");
    batch.search_keys.push(search_key);
    batch.addresses.push(address);
    batch.lats.push(lat);
    batch.lngs.push(lng);
}
