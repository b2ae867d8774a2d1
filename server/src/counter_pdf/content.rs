//! The template's input. The template does no arithmetic, formatting or translation.

use std::collections::BTreeMap;

use serde::Serialize;
use supplement::{Language, LocalizedText, format_money, format_quantity};
use time::OffsetDateTime;

use super::CounterSnapshot;
use super::text::{Fact, PdfText};
use crate::counters::{CounterLine, CounterTotals};
use crate::error::ApiResult;
use crate::photos::PhotoRequirement;

#[derive(Serialize)]
pub struct PdfContent {
    language: Language,
    labels: BTreeMap<&'static str, String>,
    company_name: String,
    company_contact: String,
    /// The supplement's number and date.
    issue: String,
    reference: String,
    facts: Vec<Fact>,
    cover_note: String,
    totals: PdfTotals,
    lines: Vec<PdfLine>,
    photos: Vec<PhotoCaption>,
}

#[derive(Serialize)]
struct PdfTotals {
    /// Absent if the estimate prints no replacement cost value.
    carrier: Option<String>,
    supplement: String,
    /// Absent without `carrier`, and if `carrier` may lack a granted amount.
    revised: Option<String>,
    payable_on_approval: String,
    /// Absent if it is zero.
    payable_on_completion: Option<String>,
}

#[derive(Serialize)]
struct PdfLine {
    description: String,
    code: String,
    allowed_quantity: String,
    added_quantity: String,
    unit_price: String,
    total: String,
    justification: String,
    payable_on_completion: bool,
    photo_number: Option<usize>,
}

#[derive(Serialize)]
struct PhotoCaption {
    label: String,
    supported_items: String,
}

pub fn build_content(
    snapshot: &CounterSnapshot,
    language: Language,
    now: OffsetDateTime,
) -> ApiResult<PdfContent> {
    let text = PdfText { snapshot, language };
    let captions = snapshot.iterate_attached_photos().map(|photo| build_caption(&text, photo));
    Ok(PdfContent {
        language,
        labels: text.list_labels()?,
        company_name: snapshot.user.company_name.clone().unwrap_or_default(),
        company_contact: text.format_company_contact()?,
        issue: text.format_issue(now)?,
        reference: snapshot.get_reference().to_owned(),
        facts: text.list_facts()?,
        cover_note: text.format_cover_note()?,
        totals: build_totals(snapshot),
        lines: snapshot.lines.iter().map(|line| build_line(snapshot, line, language)).collect(),
        photos: captions.collect::<ApiResult<_>>()?,
    })
}

fn build_totals(snapshot: &CounterSnapshot) -> PdfTotals {
    let CounterTotals { recoverable_total, payable_on_completion_total, .. } = snapshot.totals;
    let carrier_total = snapshot.estimate.summary.replacement_cost_value;
    PdfTotals {
        carrier: carrier_total.map(format_money),
        supplement: format_money(recoverable_total),
        revised: carrier_total
            .filter(|_| !snapshot.has_manual_grant)
            .map(|amount| format_money(amount + recoverable_total)),
        payable_on_approval: format_money(recoverable_total - payable_on_completion_total),
        payable_on_completion: (!payable_on_completion_total.is_zero())
            .then(|| format_money(payable_on_completion_total)),
    }
}

fn build_line(snapshot: &CounterSnapshot, line: &CounterLine, language: Language) -> PdfLine {
    let photo_index =
        snapshot.iterate_attached_photos().position(|photo| Some(photo.shot) == line.photo);
    PdfLine {
        description: select_text(&line.description, language),
        code: line.code.clone(),
        allowed_quantity: format_quantity(line.allowed_quantity),
        added_quantity: format!("{} {}", format_quantity(line.quantity), line.unit),
        unit_price: format_money(line.unit_price),
        total: format_money(line.total),
        justification: select_text(&line.justification, language),
        payable_on_completion: line.payable_on_completion,
        photo_number: photo_index.map(|index| index + 1),
    }
}

fn build_caption(text: &PdfText, photo: &PhotoRequirement) -> ApiResult<PhotoCaption> {
    let mut items = Vec::new();
    for (number, line) in (1..).zip(&text.snapshot.lines) {
        if line.photo == Some(photo.shot) {
            let description = select_text(&line.description, text.language);
            let arguments = [("number", number.into()), ("description", description.into())];
            items.push(text.format_message("supported_item", &arguments)?);
        }
    }
    Ok(PhotoCaption {
        label: select_text(&photo.label, text.language),
        supported_items: items.join(" · "),
    })
}

fn select_text(text: &LocalizedText, language: Language) -> String {
    match language {
        Language::En => text.en.clone(),
        Language::Es => text.es.clone(),
    }
}
