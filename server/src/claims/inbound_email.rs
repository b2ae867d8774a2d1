use data_encoding::BASE32_NOPAD;

const MAX_PREFIX_LENGTH: usize = 12;

/// Returns an address such as `pecan-k7m2q5xw4dab@example.com`: a word of the street, so that the
/// contractor recognizes it, and 56 random bits.
pub fn generate_inbound_email(property_address: &str, domain: &str) -> String {
    let prefix = property_address
        .split([' ', ','])
        .find(|word| {
            (3..=MAX_PREFIX_LENGTH).contains(&word.len())
                && word.bytes().all(|byte| byte.is_ascii_alphabetic())
        })
        .unwrap_or("claim");
    let suffix = BASE32_NOPAD.encode(&rand::random::<[u8; 7]>());
    format!("{prefix}-{suffix}@{domain}").to_lowercase()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn inbound_email_starts_with_the_street_name() {
        let email = generate_inbound_email("9306 W Quarry Ln", "in.example");

        assert!(email.starts_with("quarry-"), "{email}");
    }

    #[test]
    fn inbound_email_has_a_generic_prefix_without_an_ascii_word() {
        let email = generate_inbound_email("12 Cañón", "in.example");

        assert!(email.starts_with("claim-"), "{email}");
    }
}
