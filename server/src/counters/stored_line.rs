//! A line as it is stored: the generated values, and the contractor's edits beside them.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use supplement::{
    ExclusionReason, Finding, Language, LineKind, LocalizedText, Unit, calculate_line_total,
};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{CounterLine, ReviewReason};

#[derive(Clone, PartialEq)]
pub struct StoredLine {
    pub id: Uuid,
    /// `None` for a manual line, whose values are all in `edits`.
    pub finding: Option<Finding>,
    pub edits: LineEdits,
    /// Whether the latest analysis did not produce `finding`.
    pub is_obsolete: bool,
    /// Set by an analysis that conflicts with `edits`, and cleared by the next edit.
    pub needs_review: bool,
}

/// `None` selects the generated value.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
pub struct LineEdits {
    pub code: Option<String>,
    pub description: TextByLanguage,
    pub justification: TextByLanguage,
    pub quantity: Option<Decimal>,
    pub unit: Option<Unit>,
    pub unit_price: Option<Decimal>,
    pub payable_on_completion: Option<bool>,
    pub included: Option<bool>,
    pub exclusion_reason: Option<ExclusionReason>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct TextByLanguage {
    pub en: Option<String>,
    pub es: Option<String>,
}

impl TextByLanguage {
    pub fn is_empty(&self) -> bool {
        self.en.is_none() && self.es.is_none()
    }

    /// Without `generated` text, one language stands in for the other.
    fn resolve_text(&self, generated: Option<&LocalizedText>) -> LocalizedText {
        let (en, es) = (self.en.as_ref(), self.es.as_ref());
        LocalizedText {
            en: en.or(generated.map(|text| &text.en)).or(es).cloned().unwrap_or_default(),
            es: es.or(generated.map(|text| &text.es)).or(en).cloned().unwrap_or_default(),
        }
    }

    fn list_languages(&self) -> Vec<Language> {
        let texts = [(Language::En, &self.en), (Language::Es, &self.es)];
        texts.into_iter().filter_map(|(language, text)| text.as_ref().map(|_| language)).collect()
    }
}

impl LineEdits {
    /// Keeps only the choice to include or exclude the line.
    fn clear_content(&self) -> Self {
        Self { included: self.included, exclusion_reason: self.exclusion_reason, ..Self::default() }
    }

    fn list_edited_languages(&self) -> Vec<Language> {
        [&self.justification, &self.description]
            .into_iter()
            .filter(|text| !text.is_empty())
            .map(TextByLanguage::list_languages)
            .min_by_key(Vec::len)
            .unwrap_or_default()
    }

    /// A price is the contractor's own choice, so its edit never goes out of date.
    fn hides_change(&self, old: &Finding, new: &Finding) -> bool {
        self.quantity
            .is_some_and(|quantity| old.quantity != new.quantity && quantity != new.quantity)
            || !self.description.is_empty() && old.description != new.description
            || !self.justification.is_empty() && old.justification != new.justification
    }
}

impl StoredLine {
    pub fn new(finding: Option<Finding>) -> Self {
        let edits = LineEdits::default();
        Self { id: Uuid::new_v4(), finding, edits, is_obsolete: false, needs_review: false }
    }

    /// Applies an analysis, which produced `new_finding` for this line's key.
    pub fn replace_finding(&mut self, new_finding: Option<Finding>) {
        match (&self.finding, new_finding) {
            (Some(old), Some(new)) => {
                let has_earlier_conflict = self.needs_review && !self.is_obsolete;
                self.needs_review = has_earlier_conflict || self.edits.hides_change(old, &new);
                self.is_obsolete = false;
                self.finding = Some(new);
            }
            (Some(_), None) if !self.is_obsolete => {
                self.is_obsolete = true;
                self.needs_review = true;
            }
            _ => {}
        }
    }

    /// An obsolete line that the contractor has reviewed stays excluded unless they include it.
    pub fn mark_reviewed(&mut self) {
        if self.is_obsolete {
            self.edits.included = Some(self.is_included());
        }
        self.needs_review = false;
    }

    pub fn reset_edits(&mut self) {
        self.edits = self.edits.clear_content();
        self.needs_review = false;
    }

    /// An obsolete line is listed only if hiding it would lose the contractor's work.
    pub fn is_listed(&self) -> bool {
        !self.is_obsolete || self.is_edited()
    }

    pub fn to_counter_line(&self) -> CounterLine {
        let (finding, edits) = (self.finding.as_ref(), &self.edits);
        let quantity = edits.quantity.or(finding.map(|found| found.quantity)).unwrap_or_default();
        let unit_price =
            edits.unit_price.or(finding.map(|found| found.unit_price)).unwrap_or_default();
        CounterLine {
            id: self.id,
            finding_key: finding.map(|found| found.key.clone()),
            rule: finding.map(|found| found.rule),
            kind: finding.map_or(LineKind::Missing, |found| found.kind),
            code: finding
                .map(|found| &found.code)
                .or(edits.code.as_ref())
                .cloned()
                .unwrap_or_default(),
            description: edits.description.resolve_text(finding.map(|found| &found.description)),
            justification: edits.justification.resolve_text(
                finding.map(|found| found.select_justification(quantity, unit_price)),
            ),
            edited_languages: edits.list_edited_languages(),
            allowed_quantity: finding.map(|found| found.allowed_quantity).unwrap_or_default(),
            quantity,
            unit: finding.map(|found| found.unit).or(edits.unit).unwrap_or(Unit::Ea),
            unit_price,
            total: calculate_line_total(quantity, unit_price),
            price_source: finding
                .filter(|_| edits.unit_price.is_none())
                .map(|found| found.price_source),
            price_key: finding.and_then(|found| found.price_key),
            has_code_citation: finding.is_some_and(|found| found.has_code_citation),
            payable_on_completion: edits
                .payable_on_completion
                .unwrap_or(finding.is_some_and(|found| found.payable_on_completion)),
            included: self.is_included(),
            exclusion_reason: edits
                .exclusion_reason
                .or(finding.and_then(|found| found.exclusion_reason)),
            is_edited: self.is_edited(),
            review_reason: self.get_review_reason(),
            photo: finding.and_then(|found| found.photo),
        }
    }

    fn is_edited(&self) -> bool {
        self.finding.is_some() && self.edits != self.edits.clear_content()
    }

    fn is_included(&self) -> bool {
        let is_included_by_default =
            self.finding.as_ref().is_none_or(|found| found.exclusion_reason.is_none());
        self.edits.included.unwrap_or(is_included_by_default)
            && !(self.is_obsolete && self.needs_review)
    }

    fn get_review_reason(&self) -> Option<ReviewReason> {
        if self.is_obsolete {
            return Some(ReviewReason::NoLongerFound);
        }
        self.needs_review.then_some(ReviewReason::FindingChanged)
    }
}
