//! The PDF's sentences and claim details, in one language.

use std::collections::BTreeMap;

use fluent_templates::fluent_bundle::FluentValue;
use serde::Serialize;
use supplement::{Language, format_quantity};
use time::macros::offset;
use time::{Date, OffsetDateTime, UtcOffset};

use super::CounterSnapshot;
use crate::error::ApiResult;
use crate::i18n::translate_message;

/// Accounts have no time zone. In UTC, a PDF sent on a US evening would have tomorrow's date.
const US_CENTRAL_OFFSET: UtcOffset = offset!(-6);

/// The template's `labels.<name>` is the message `pdf-<name>`.
const LABEL_NAMES: &[&str] = &[
    "title",
    "carrier_total",
    "this_supplement",
    "revised_total",
    "item",
    "allowed",
    "added",
    "unit_price",
    "total",
    "payable_on_approval",
    "payable_on_completion",
    "supplement_total",
    "pricing_note",
    "photo",
    "photos",
    "page_of",
    "disclaimer",
];

/// One column of the claim's details.
#[derive(Serialize)]
pub struct Fact {
    label: String,
    value: String,
    detail: Option<String>,
}

pub struct PdfText<'a> {
    pub snapshot: &'a CounterSnapshot,
    pub language: Language,
}

impl PdfText<'_> {
    pub fn format_message(
        &self,
        name: &str,
        arguments: &[(&'static str, FluentValue)],
    ) -> ApiResult<String> {
        Ok(translate_message(self.language, &format!("pdf-{name}"), arguments)?)
    }

    pub fn list_labels(&self) -> ApiResult<BTreeMap<&'static str, String>> {
        LABEL_NAMES.iter().map(|&name| Ok((name, self.format_message(name, &[])?))).collect()
    }

    pub fn format_company_contact(&self) -> ApiResult<String> {
        let user = &self.snapshot.user;
        let mut parts = Vec::new();
        if let Some(number) = &user.license_number {
            parts.push(self.format_message("license", &[("number", number.into())])?);
        }
        parts.extend(user.company_phone.clone());
        parts.push(user.email.clone());
        Ok(parts.join(" · "))
    }

    pub fn format_issue(&self, now: OffsetDateTime) -> ApiResult<String> {
        self.format_revision("issue", self.snapshot.get_revision_number(), now)
    }

    pub fn format_cover_note(&self) -> ApiResult<String> {
        let opening = match &self.snapshot.previous_revision {
            Some(previous) => {
                self.format_revision("later_opening", previous.number, previous.created_at)?
            }
            None => self.format_message("first_opening", &[])?,
        };
        let arguments = [
            ("opening", opening.into()),
            ("line_count", self.snapshot.lines.len().into()),
            ("reply_address", self.snapshot.claim.inbound_email.as_str().into()),
        ];
        self.format_message("cover_note", &arguments)
    }

    /// Omits the details that neither the claim nor its estimate has.
    pub fn list_facts(&self) -> ApiResult<Vec<Fact>> {
        let CounterSnapshot { claim, estimate, .. } = self.snapshot;
        let (street, locality) = self.snapshot.split_address();
        let date_of_loss = estimate.date_of_loss.map(|date| self.format_date(date)).transpose()?;
        let (roof_size, roof_shape) = self.describe_roof()?.unzip();
        let candidates = [
            match &claim.claim_number {
                Some(number) => ("claim_number", Some(number.clone()), claim.carrier_name.clone()),
                None => ("carrier", claim.carrier_name.clone(), None),
            },
            ("insured", estimate.insured_name.clone().or(claim.client_name.clone()), None),
            ("property", Some(street.to_owned()), Some(locality.to_owned())),
            ("date_of_loss", date_of_loss, self.describe_loss()?),
            ("roof", roof_size, roof_shape),
        ];
        let mut facts = Vec::new();
        for (name, value, detail) in candidates {
            if let Some(value) = value {
                facts.push(Fact { label: self.format_message(name, &[])?, value, detail });
            }
        }
        Ok(facts)
    }

    fn describe_loss(&self) -> ApiResult<Option<String>> {
        let Some(text) = &self.snapshot.estimate.type_of_loss else { return Ok(None) };
        let key = text.to_lowercase().replace(|character: char| !character.is_alphabetic(), "");
        self.format_message("type_of_loss", &[("key", key.into()), ("text", text.into())]).map(Some)
    }

    /// Returns the covering with its area, and the pitch with the stories.
    fn describe_roof(&self) -> ApiResult<Option<(String, String)>> {
        let profile = &self.snapshot.profile;
        let (Some(covering), Some(squares), Some(pitch), Some(stories)) =
            (profile.prior_covering, profile.squares, profile.pitch_rise, profile.stories)
        else {
            return Ok(None);
        };
        let size = [
            ("covering", covering.to_string().into()),
            ("squares", format_quantity(squares).into()),
        ];
        let shape = [("pitch", pitch.into()), ("stories", stories.into())];
        Ok(Some((
            self.format_message("roof_size", &size)?,
            self.format_message("roof_shape", &shape)?,
        )))
    }

    fn format_revision(&self, name: &str, number: i32, at: OffsetDateTime) -> ApiResult<String> {
        let date = self.format_date(at.to_offset(US_CENTRAL_OFFSET).date())?;
        self.format_message(name, &[("number", number.into()), ("date", date.into())])
    }

    fn format_date(&self, date: Date) -> ApiResult<String> {
        let arguments = [
            ("month", date.month().to_string().into()),
            ("day", date.day().into()),
            ("year", date.year().into()),
        ];
        self.format_message("date", &arguments)
    }
}
