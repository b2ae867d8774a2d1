use std::cmp::Reverse;

use serde::Serialize;
use sqlx::PgPool;
use time::OffsetDateTime;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{CreditPurchase, CreditRefund, CreditSpend};
use super::{queries, refunds};

#[derive(Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum CreditHistoryEntry {
    Purchase(CreditPurchase),
    Refund(CreditRefund),
    Spend(CreditSpend),
}

impl CreditHistoryEntry {
    fn created_at(&self) -> OffsetDateTime {
        match self {
            Self::Purchase(purchase) => purchase.created_at,
            Self::Refund(refund) => refund.created_at,
            Self::Spend(spend) => spend.created_at,
        }
    }
}

pub async fn list_history(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<CreditHistoryEntry>> {
    let purchases = queries::list_purchases(pool, user_id).await?;
    let refunds = refunds::list_refunds(pool, user_id).await?;
    let spends = queries::list_spends(pool, user_id).await?;
    let mut entries = Vec::new();
    entries.extend(purchases.into_iter().map(CreditHistoryEntry::Purchase));
    entries.extend(refunds.into_iter().map(CreditHistoryEntry::Refund));
    entries.extend(spends.into_iter().map(CreditHistoryEntry::Spend));
    entries.sort_by_key(|entry| Reverse(entry.created_at()));
    Ok(entries)
}
