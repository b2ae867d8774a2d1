//! Extracts the PDFs of a message and of the messages that it forwards.

use std::io::Result;
use std::path::{Path, PathBuf};

use mail_parser::{Message, MessageParser, MessagePart, MimeHeaders, PartType};
use serde::{Deserialize, Serialize};

const MAX_FORWARD_DEPTH: usize = 5;
const MAX_PDF_COUNT: usize = 20;
/// The signatures of Outlook's `winmail.dat` and `.msg` containers, which can hold a PDF.
const CONTAINER_SIGNATURES: [&[u8]; 2] = [b"\x78\x9F\x3E\x22", b"\xD0\xCF\x11\xE0"];

#[derive(Default, Serialize, Deserialize)]
pub struct Attachments {
    pub pdfs: Vec<AttachedPdf>,
    /// Whether a container, or a PDF beyond the depth or count limit, was skipped.
    pub has_unreadable: bool,
}

#[derive(Serialize, Deserialize)]
pub struct AttachedPdf {
    pub name: Option<String>,
    pub path: PathBuf,
}

impl Attachments {
    pub(crate) fn add_message(
        &mut self,
        message: &Message,
        depth: usize,
        directory: &Path,
    ) -> Result<()> {
        if depth > MAX_FORWARD_DEPTH {
            self.has_unreadable = true;
            return Ok(());
        }
        for part in &message.parts {
            let is_eml_file =
                part.attachment_name().is_some_and(|name| name.to_lowercase().ends_with(".eml"));
            if let PartType::Message(forwarded) = &part.body {
                self.add_message(forwarded, depth + 1, directory)?;
            } else if is_eml_file
                && let Some(forwarded) = MessageParser::default().parse(part.contents())
            {
                self.add_message(&forwarded, depth + 1, directory)?;
            } else {
                self.add_part(part, directory)?;
            }
        }
        Ok(())
    }

    /// Tests the part by its bytes, because mail clients often mislabel a PDF.
    fn add_part(&mut self, part: &MessagePart, directory: &Path) -> Result<()> {
        let content = part.contents();
        let is_pdf = has_pdf_signature(content);
        let is_container =
            CONTAINER_SIGNATURES.iter().any(|signature| content.starts_with(signature));
        if is_container || (is_pdf && self.pdfs.len() == MAX_PDF_COUNT) {
            self.has_unreadable = true;
        } else if is_pdf {
            let path = directory.join(format!("{}.pdf", self.pdfs.len()));
            std::fs::write(&path, content)?;
            self.pdfs.push(AttachedPdf { name: part.attachment_name().map(str::to_owned), path });
        }
        Ok(())
    }
}

/// PDF readers accept up to 1,024 other bytes before the signature, and some mail systems add them.
pub fn has_pdf_signature(content: &[u8]) -> bool {
    const SIGNATURE: &[u8] = b"%PDF-";
    content.windows(SIGNATURE.len()).take(1024).any(|window| window == SIGNATURE)
}
