use time::macros::date;

use crate::fixture::{TABLE, parse_estimate};

#[test]
fn claim_details_are_read_from_shared_rows() {
    let estimate = parse_estimate(&[
        "
         Insured:   ODETTE BRAMWELL AND      Home:   (402) 555-0100
                    TOBIN BRAMWELL
                    12 Quarry Lane
 Claim Number: 4410-KT     Policy Number: 77HR31     Type of Loss: Wind and Hail
    Date of Loss:   5/7/2024 4:00 PM     Date Received:   5/19/2024
      Price List:   NEOM8X_JUN24
                    Restoration/Service/Remodel",
        TABLE,
    ]);

    assert_eq!(estimate.insured_name.as_deref(), Some("ODETTE BRAMWELL AND TOBIN BRAMWELL"));
    assert_eq!(estimate.claim_number.as_deref(), Some("4410-KT"));
    assert_eq!(estimate.type_of_loss.as_deref(), Some("Wind and Hail"));
    assert_eq!(estimate.date_of_loss, Some(date!(2024 - 05 - 07)));
    assert_eq!(estimate.price_list.as_deref(), Some("NEOM8X_JUN24"));
}

#[test]
fn wrapped_claim_number_is_joined() {
    let estimate = parse_estimate(&[
        "
 Claim Number: 7700-5300-    Policy Number: 77HR31
~              0283",
        TABLE,
    ]);

    assert_eq!(estimate.claim_number.as_deref(), Some("7700-5300-0283"));
}

#[test]
fn blank_claim_number_does_not_take_the_next_field() {
    let estimate = parse_estimate(&[" Claim Number:        Policy Number: 77HR31", TABLE]);

    assert_eq!(estimate.claim_number, None);
}

#[test]
fn member_and_loss_report_numbers_form_the_claim_number() {
    let estimate = parse_estimate(&[" Member Number: 004100     L/R Number: 300", TABLE]);

    assert_eq!(estimate.claim_number.as_deref(), Some("004100-300"));
}

#[test]
fn date_of_loss_can_name_its_month() {
    let estimate = parse_estimate(&[" Date of loss:   June 19, 2024", TABLE]);

    assert_eq!(estimate.date_of_loss, Some(date!(2024 - 06 - 19)));
}

#[test]
fn symbility_banner_gives_the_claim_number_and_the_insured() {
    let estimate = parse_estimate(&["
 Description                     Quantity  Unit Price  Per         RC  Depreciation       ACV
 ESTIMATE: Structure                                   Claim #P100, (BRAMWELL, ODETTE)
    Approved
   1 Replace - Drip Edge              100       $3.00  LF     $300.00        $50.00   $250.00"]);

    assert_eq!(estimate.claim_number.as_deref(), Some("P100"));
    assert_eq!(estimate.insured_name.as_deref(), Some("BRAMWELL, ODETTE"));
}

#[test]
fn letterhead_names_the_carrier() {
    let estimate = parse_estimate(&[" Harrowgate Mutual - Omaha", TABLE]);

    assert_eq!(estimate.carrier_name.as_deref(), Some("Harrowgate Mutual"));
}

#[test]
fn contractor_letterhead_is_not_a_carrier() {
    let estimate = parse_estimate(&[" Keswick Insurance Restoration", TABLE]);

    assert_eq!(estimate.carrier_name, None);
}

#[test]
fn labeled_company_names_the_carrier() {
    let estimate = parse_estimate(&[
        "
 Keswick Adjusting
 Insurance Company: Harrowgate Fire",
        TABLE,
    ]);

    assert_eq!(estimate.carrier_name.as_deref(), Some("Harrowgate Fire"));
}

#[test]
fn adjuster_email_comes_from_the_claim_representative_block() {
    let estimate = parse_estimate(&[
        "
    Insured:   Odette Bramwell      E-mail:   odette.claims@mail.example
 Claim Rep.:   Ruben Achterberg   Business:   (800) 555-0101
   Business:   PO Box 700           E-mail:   RA7@harrowgate.example",
        TABLE,
    ]);

    assert_eq!(estimate.adjuster_email.as_deref(), Some("ra7@harrowgate.example"));
}

#[test]
fn adjuster_email_comes_from_a_letter_signed_by_the_adjuster() {
    let estimate = parse_estimate(&[
        " Claim Rep.:   Ruben Achterberg",
        TABLE,
        " Sincerely,\n Ruben.Achterberg@harrowgate.example",
    ]);

    assert_eq!(estimate.adjuster_email.as_deref(), Some("ruben.achterberg@harrowgate.example"));
}

#[test]
fn adjuster_email_falls_back_to_the_claims_mailbox() {
    let estimate = parse_estimate(&[
        "
 Harrowgate Mutual
 fireclaims@harrowgate.example",
        TABLE,
    ]);

    assert_eq!(estimate.adjuster_email.as_deref(), Some("fireclaims@harrowgate.example"));
}

#[test]
fn homeowner_address_is_not_the_adjuster_email() {
    let estimate = parse_estimate(&[
        "
 Harrowgate Mutual
    Insured:   Odette Bramwell      E-mail:   odette.claims@mail.example",
        TABLE,
    ]);

    assert_eq!(estimate.adjuster_email, None);
}

#[test]
fn contractor_address_below_the_adjuster_is_not_the_adjuster_email() {
    let estimate = parse_estimate(&[
        "
 Harrowgate Mutual
 Claim Rep.:   Ruben Achterberg
 Contractor:   Keswick Roofing      E-mail:   claims@keswick.example",
        TABLE,
    ]);

    assert_eq!(estimate.adjuster_email, None);
}

#[test]
fn address_in_a_note_is_not_the_adjuster_email() {
    let estimate = parse_estimate(&["
 Harrowgate Mutual
 DESCRIPTION                  QUANTITY  UNIT PRICE    TAX       RCV   DEPREC.       ACV
 1. Drip edge                100.00 LF        3.00   6.00    306.00   (50.00)    256.00
 Order from claims@supplier.example today."]);

    assert_eq!(estimate.adjuster_email, None);
}

#[test]
fn estimator_on_a_contractor_letterhead_is_not_the_adjuster() {
    let estimate = parse_estimate(&[
        "
 Keswick Roofing
  Estimator:   Imre Keswick      E-mail:   imre@keswick.example",
        TABLE,
    ]);

    assert_eq!(estimate.adjuster_email, None);
}
