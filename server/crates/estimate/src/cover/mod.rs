//! Reads the claim's details from the cover page and the letters around the estimate.

mod carrier;
mod email;
mod field;

use time::Date;
use time::macros::format_description;

use crate::Estimate;
use crate::layout::PageRows;
use crate::text::{has_digit, join_words};
use field::{Field, find_fields};

const CLAIM_NUMBER_LABELS: &[&str] = &["claimnumber", "claimno", "claim"];
const INSURED_LABELS: &[&str] =
    &["insured", "insuredname", "namedinsured", "policyholder", "client", "customer"];
const LOSS_TYPE_LABELS: &[&str] = &["typeofloss", "typeofclaim", "losstype", "causeofloss"];

/// Returns an estimate that has only the claim's details.
pub fn read_cover(pages: &[PageRows]) -> Estimate {
    // Letters can format the same values differently, so the estimate's own cover is read first.
    let mut pages: Vec<&PageRows> = pages.iter().collect();
    pages.sort_by_cached_key(|page| !page.contains_any(&["pricelist", "pricingdatabase"]));
    let letterhead_carrier = carrier::find_letterhead_carrier(&pages);
    Estimate {
        adjuster_email: email::find_adjuster_email(&pages, letterhead_carrier.is_some()),
        carrier_name: carrier::find_labeled_carrier(&pages).or(letterhead_carrier),
        claim_number: find_claim_number(&pages),
        insured_name: find_insured_name(&pages),
        date_of_loss: find_fields(&pages, &["dateofloss", "lossdate"])
            .find_map(|field| parse_date(&field)),
        type_of_loss: find_fields(&pages, LOSS_TYPE_LABELS).next().map(|field| field.join_name()),
        price_list: find_price_list(&pages),
        ..Estimate::default()
    }
}

fn find_claim_number(pages: &[&PageRows]) -> Option<String> {
    let find_identifier =
        |labels| find_fields(pages, labels).find_map(|field| read_identifier(&field));
    // A member's claim is numbered by the member number and the loss report number.
    find_identifier(CLAIM_NUMBER_LABELS).or_else(|| {
        Some(format!("{}-{}", find_identifier(&["membernumber"])?, find_identifier(&["lrnumber"])?))
    })
}

fn read_identifier(field: &Field) -> Option<String> {
    let is_part = |text: &str| has_digit(text) || !text.contains(char::is_lowercase);
    let part_count = field.value.iter().take_while(|word| is_part(&word.text)).count();
    let text = join_words(&field.value[..part_count]);
    let mut identifier = text.split(',').next()?.trim_start_matches(['#', ' ']).to_owned();
    if let Some((row, [word])) = field.iterate_continuations().next()
        && is_part(&word.text)
        && (identifier.ends_with('-') || row.is_wrapped_from(field.row))
    {
        identifier.push_str(&word.text);
    }
    has_digit(&identifier).then_some(identifier)
}

fn find_insured_name(pages: &[&PageRows]) -> Option<String> {
    // Symbility's page header is `Claim #P100, (DOE, JANE)`.
    let read_page_header = |field: Field| {
        let text = join_words(field.value);
        Some(text.split_once(", ")?.1.trim_matches(['(', ')']).to_owned())
    };
    let name = find_fields(pages, INSURED_LABELS).next().map(|field| field.join_name());
    name.or_else(|| find_fields(pages, &["claim"]).find_map(read_page_header))
}

fn find_price_list(pages: &[&PageRows]) -> Option<String> {
    let code = find_fields(pages, &["pricelist"]).find_map(|field| read_identifier(&field));
    code.or_else(|| {
        find_fields(pages, &["pricingdatabase"]).next().map(|field| field.join_rows(|_| true))
    })
}

/// Parses `6/21/2024`, `2024-06-21`, `June 21, 2024` or `Jun 21, 2024`, ignoring a time after it.
fn parse_date(field: &Field) -> Option<Date> {
    let formats = [
        (1, format_description!("[month padding:none]/[day padding:none]/[year]")),
        (1, format_description!("[year]-[month]-[day]")),
        (
            3,
            format_description!(
                "[month repr:long case_sensitive:false] [day padding:none], [year]"
            ),
        ),
        (
            3,
            format_description!(
                "[month repr:short case_sensitive:false] [day padding:none], [year]"
            ),
        ),
    ];
    formats.into_iter().find_map(|(word_count, format)| {
        Date::parse(&join_words(field.value.get(..word_count)?), format).ok()
    })
}
