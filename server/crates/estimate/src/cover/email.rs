//! Finds the address that a supplement goes to. An estimate also prints the addresses of the
//! homeowner and of vendors, so an address counts only with evidence of its owner.

use super::field::find_fields;
use crate::Word;
use crate::layout::{PageRows, Row};
use crate::table::find_headers;
use crate::text::{join_words, starts_with_any, to_key};

const MAX_BLOCK_ROW_COUNT: usize = 8;
const MIN_NAME_PART_LENGTH: usize = 3;
const ADJUSTER_LABELS: &[&str] =
    &["claimrep", "claimsrep", "claimrepresentative", "claimprofessional", "adjuster", "examiner"];
const HOMEOWNER_LABELS: &[&str] =
    &["insured", "namedinsured", "policyholder", "client", "customer", "claimant", "contact"];
const VENDOR_LABELS: &[&str] =
    &["contractor", "vendor", "operator", "agent", "publicadjuster", "mortgage"];

#[derive(Clone, Copy, PartialEq)]
enum Owner {
    Adjuster,
    Estimator,
    Homeowner,
    Vendor,
    Unknown,
}

struct Email {
    address: String,
    owner: Owner,
}

/// Without `has_carrier_letterhead`, the estimator and a claims mailbox can be a contractor's.
pub fn find_adjuster_email(pages: &[&PageRows], has_carrier_letterhead: bool) -> Option<String> {
    let (excluded, mut emails): (Vec<Email>, Vec<Email>) = pages
        .iter()
        .flat_map(|page| collect_emails(&page.rows))
        .partition(|email| matches!(email.owner, Owner::Homeowner | Owner::Vendor));
    emails.retain(|email| {
        email.owner == Owner::Adjuster
            || excluded.iter().all(|other| other.address != email.address)
    });
    let adjuster_name =
        find_fields(pages, ADJUSTER_LABELS).next().map_or(&[][..], |field| field.value);

    let rank_email = |email: &Email| match email.owner {
        Owner::Adjuster => Some(0),
        _ if is_named_after(&email.address, adjuster_name) => Some(1),
        _ if has_carrier_letterhead && email.address.contains("claim") => Some(2),
        Owner::Estimator if has_carrier_letterhead => Some(3),
        _ => None,
    };
    let ranked = emails.into_iter().filter_map(|email| Some((rank_email(&email)?, email.address)));
    ranked.min_by_key(|&(rank, _)| rank).map(|(_, address)| address)
}

/// Stops at the item table, whose notes name suppliers.
fn collect_emails(rows: &[Row]) -> Vec<Email> {
    let mut emails = Vec::new();
    let end_index = find_headers(rows).first().map_or(rows.len(), |(range, _)| range.start);
    for (index, row) in rows[..end_index].iter().enumerate() {
        for word in &row.words {
            if let Some(address) = parse_address(&word.text) {
                emails.push(Email { address, owner: find_owner(&rows[..=index], word) });
            }
        }
    }
    emails
}

fn parse_address(text: &str) -> Option<String> {
    let address = text.rsplit(':').next()?.trim_matches(|c: char| !c.is_ascii_alphanumeric());
    let (_, domain) = address.split_once('@')?;
    let (_, top_level_domain) = domain.rsplit_once('.')?;
    (top_level_domain.len() >= 2).then(|| address.to_lowercase())
}

/// The owner is the nearest role label above the address or to its left.
fn find_owner(rows: &[Row], address: &Word) -> Owner {
    let find_in_row = |row: &Row| {
        row.split_cells()
            .filter(|cell| cell[0].left < address.left)
            .filter_map(parse_role_label)
            .last()
    };
    rows.iter().rev().take(MAX_BLOCK_ROW_COUNT).find_map(find_in_row).unwrap_or(Owner::Unknown)
}

fn parse_role_label(cell: &[Word]) -> Option<Owner> {
    let key = to_key(join_words(cell).split_once(':')?.0);
    let roles = [
        (ADJUSTER_LABELS, Owner::Adjuster),
        (&["estimator"], Owner::Estimator),
        (HOMEOWNER_LABELS, Owner::Homeowner),
        (VENDOR_LABELS, Owner::Vendor),
        (&["reference"], Owner::Unknown),
    ];
    roles.into_iter().find(|(labels, _)| starts_with_any(&key, labels)).map(|(_, owner)| owner)
}

fn is_named_after(address: &str, name: &[Word]) -> bool {
    let parts: Vec<String> = name
        .iter()
        .map(|word| to_key(&word.text))
        .filter(|part| part.len() >= MIN_NAME_PART_LENGTH)
        .collect();
    parts.len() > 1 && parts.iter().all(|part| address.contains(part))
}
