use anyhow::Context;
use jsonwebtoken::errors::Result as JwtResult;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::{Value, json};

/// Signs the JSON Web Tokens that authenticate the server to a service.
pub struct SigningKey {
    header: Header,
    private_key: EncodingKey,
}

impl SigningKey {
    pub fn from_apple_pem(setting_name: &str, pem: &str, key_id: &str) -> anyhow::Result<Self> {
        let mut key =
            Self::from_pem(setting_name, pem, Algorithm::ES256, EncodingKey::from_ec_pem)?;
        key.header.kid = Some(key_id.to_owned());
        Ok(key)
    }

    pub fn from_google_pem(setting_name: &str, pem: &str) -> anyhow::Result<Self> {
        Self::from_pem(setting_name, pem, Algorithm::RS256, EncodingKey::from_rsa_pem)
    }

    /// Accepts `\n` for a line break, as one-line variables and Google's key files write it.
    fn from_pem(
        setting_name: &str,
        pem: &str,
        algorithm: Algorithm,
        parse_pem: fn(&[u8]) -> JwtResult<EncodingKey>,
    ) -> anyhow::Result<Self> {
        let describe_error =
            || format!("{setting_name} is not a PEM private key for {algorithm:?}");
        let private_key =
            parse_pem(pem.replace("\\n", "\n").as_bytes()).with_context(describe_error)?;
        let key = Self { header: Header::new(algorithm), private_key };
        // Only signing checks the key's curve and size.
        key.sign_token(&json!({})).with_context(describe_error)?;
        Ok(key)
    }

    pub fn sign_token(&self, claims: &Value) -> JwtResult<String> {
        jsonwebtoken::encode(&self.header, claims, &self.private_key)
    }
}
