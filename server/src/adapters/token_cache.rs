use time::OffsetDateTime;

/// A service's bearer token, kept until it expires or the service refuses it.
#[derive(Default)]
pub struct TokenCache {
    entry: Option<(String, OffsetDateTime)>,
}

impl TokenCache {
    pub fn get_token(&self, now: OffsetDateTime) -> Option<String> {
        let (token, expires_at) = self.entry.as_ref()?;
        (now < *expires_at).then(|| token.clone())
    }

    pub fn set_token(&mut self, token: &str, expires_at: OffsetDateTime) {
        self.entry = Some((token.to_owned(), expires_at));
    }

    /// Keeps a newer token, which a concurrent request may have stored.
    pub fn remove_token(&mut self, refused_token: &str) {
        self.entry.take_if(|(token, _)| token == refused_token);
    }
}
