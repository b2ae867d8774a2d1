use std::cmp::Reverse;

use async_trait::async_trait;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::queries;
use super::tokens::{build_search_key, is_direction, is_token_prefix, tokenize_address};
use super::zip_codes::complete_from_zip_codes;

const MAX_SUGGESTION_COUNT: usize = 6;

#[derive(Debug, Clone, Serialize, ToSchema)]
pub struct AddressSuggestion {
    pub address: String,
    pub lat: f64,
    pub lng: f64,
    /// Whether the coordinates are the property's. Otherwise they are the center of its ZIP code.
    pub is_exact: bool,
}

#[async_trait]
pub trait AddressLookup: Send + Sync {
    /// Best match first.
    async fn suggest_addresses(&self, query: &str) -> anyhow::Result<Vec<AddressSuggestion>>;
}

/// Searches the imported address points, and completes other addresses from the ZIP code table.
pub struct DatabaseAddressLookup {
    pub pool: PgPool,
}

#[async_trait]
impl AddressLookup for DatabaseAddressLookup {
    async fn suggest_addresses(&self, query: &str) -> anyhow::Result<Vec<AddressSuggestion>> {
        let query_tokens = tokenize_address(query);
        let Some(search_key) = build_search_key(&query_tokens) else {
            return Ok(Vec::new());
        };
        let points = queries::find_address_points(&self.pool, &search_key).await?;
        let mut ranked = score_suggestions(points, &query_tokens);
        if !ranked.iter().any(|(score, _)| *score == query_tokens.len()) {
            ranked.extend(score_suggestions(complete_from_zip_codes(query), &query_tokens));
        }
        ranked.sort_by_key(|(score, _)| Reverse(*score));
        Ok(ranked
            .into_iter()
            .map(|(_, suggestion)| suggestion)
            .take(MAX_SUGGESTION_COUNT)
            .collect())
    }
}

/// Pairs each suggestion on the query's street with its count of matching query tokens. The city
/// only ranks: an address point often has its ZIP code's postal name instead.
fn score_suggestions(
    suggestions: Vec<AddressSuggestion>,
    query_tokens: &[String],
) -> Vec<(usize, AddressSuggestion)> {
    let street_name = query_tokens.iter().skip(1).find(|token| !is_direction(token));
    suggestions
        .into_iter()
        .filter_map(|suggestion| {
            let tokens = tokenize_address(&suggestion.address);
            let has_token = |query_token: &String| {
                // Only the last word can still be incomplete.
                let is_incomplete = query_tokens.last() == Some(query_token);
                tokens.iter().any(|token| {
                    token == query_token || is_incomplete && is_token_prefix(query_token, token)
                })
            };
            let score = query_tokens.iter().filter(|token| has_token(token)).count();
            street_name.is_none_or(has_token).then_some((score, suggestion))
        })
        .collect()
}
