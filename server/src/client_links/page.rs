//! The homeowner's upload page.

use askama::Template;
use supplement::{Language, MissingMessageError};
use time::format_description::well_known::Rfc3339;

use super::invitation::describe_company;
use super::queries::LinkDetails;
use super::service::{LINK_LIFETIME, MAX_UPLOADS_PER_LINK};
use super::upload::MAX_UPLOAD_BYTES;
use crate::documents::MAX_PHOTOS_PER_DOCUMENT;
use crate::files::MAX_FILE_BYTES;
use crate::i18n::translate_message;

#[derive(Template)]
#[template(path = "upload_page/page.html")]
pub struct UploadPage {
    pub language: Language,
    /// `None` shows "Link expired".
    pub link: Option<LinkDetails>,
    /// Admits the page's inline style and script under its Content Security Policy.
    pub nonce: String,
}

impl UploadPage {
    pub fn build_content_security_policy(&self) -> String {
        let nonce = &self.nonce;
        format!(
            "default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; \
             img-src blob: data:; connect-src 'self'; base-uri 'none'; form-action 'none'; \
             frame-ancestors 'none'"
        )
    }

    fn translate_key(&self, key: &str) -> Result<String, MissingMessageError> {
        let mut arguments = vec![
            ("days", LINK_LIFETIME.whole_days().into()),
            ("uploads", MAX_UPLOADS_PER_LINK.into()),
        ];
        if let Some(link) = &self.link {
            arguments.push(("company", describe_company(link, self.language)?.into()));
        }
        translate_message(self.language, key, &arguments)
    }

    fn get_brand_name(&self) -> &str {
        self.link.as_ref().and_then(|link| link.company_name.as_deref()).unwrap_or("Eavemark")
    }

    fn get_brand_initials(&self) -> String {
        let words = self.get_brand_name().split_whitespace();
        let initials = words.filter_map(|word| word.chars().find(|c| c.is_alphanumeric()));
        initials.take(2).flat_map(char::to_uppercase).collect()
    }
}
