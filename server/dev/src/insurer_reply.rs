//! A sample reply from the adjuster of the sample estimate.

use eavemark_server::files::FileType;
use eavemark_server::inbound_mail::{self, Envelope, Recipient};
use eavemark_server::state::AppState;
use lettre::Message;
use lettre::message::{Attachment, MultiPart, SinglePart};
use rust_decimal::dec;
use uuid::Uuid;

use crate::samples::{SampleEstimate, SampleLine};

/// Renumbers and reprices the sample estimate, and adds 246 LF of drip edge, 10 LF of valley, both
/// sides of the steep charge, and a permit that is paid when incurred. It adds no high roof charge.
pub fn build_revised_estimate() -> SampleEstimate {
    const STEEP_CHARGE: &str = "Additional charge for steep roof - 7/12 to 9/12";
    let mut estimate = SampleEstimate::default();
    for line in &mut estimate.lines {
        if line.description == "Valley metal" {
            line.quantity += dec!(10);
            line.unit_price = dec!(7.25);
        }
    }
    let added_lines = [
        SampleLine::new("Drip edge", dec!(246.00), "LF", dec!(3.41)),
        SampleLine::new(&format!("Remove {STEEP_CHARGE}"), dec!(28.40), "SQ", dec!(17.09)),
        SampleLine::new(STEEP_CHARGE, dec!(28.40), "SQ", dec!(58.26)),
        SampleLine {
            is_paid_when_incurred: true,
            ..SampleLine::new("Permits & Fees", dec!(1.00), "EA", dec!(185.00))
        },
    ];
    estimate.lines.splice(1..1, added_lines);
    estimate
}

/// Hands the reply to the same intake as the SMTP server.
pub async fn deliver_reply(
    state: &AppState,
    claim_id: Uuid,
    revised_estimate: Option<SampleEstimate>,
) -> anyhow::Result<()> {
    let SampleEstimate { adjuster_email, claim_number, .. } = SampleEstimate::default();
    let builder = Message::builder()
        .message_id(None)
        .from(adjuster_email.parse()?)
        .to(format!("claims@{}", state.config.inbound_mail_domain).parse()?)
        .subject(format!("Re: {claim_number} - Supplemental estimate"));
    let message = match revised_estimate {
        Some(estimate) => builder.multipart(
            MultiPart::mixed()
                .singlepart(SinglePart::plain(
                    "Revised estimate attached. Please send a photo that shows both stories."
                        .to_owned(),
                ))
                .singlepart(
                    Attachment::new("Revised estimate.pdf".to_owned())
                        .body(estimate.to_pdf(), FileType::Pdf.mime().parse()?),
                ),
        )?,
        None => {
            builder.body("We received your supplement and will review it this week.".to_owned())?
        }
    };
    let envelope =
        Envelope { sender: adjuster_email, recipients: vec![Recipient::Claim(claim_id)] };
    inbound_mail::accept_message(state, &envelope, &message.formatted()).await
}
