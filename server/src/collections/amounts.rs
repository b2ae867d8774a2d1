use estimate::{Estimate, EstimateLine};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, Result};
use supplement::{LocalizedText, sum_amounts};
use utoipa::ToSchema;

use crate::claims::Claim;
use crate::comparisons::{self, ComparedLine, SentCounter};
use crate::documents;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Collection {
    pub items: Vec<CollectionItem>,
    pub total: Decimal,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct CollectionItem {
    kind: CollectionItemKind,
    /// Null for the depreciation.
    #[schema(required)]
    description: Option<LocalizedText>,
    amount: Decimal,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum CollectionItemKind {
    SupplementLine,
    PaidWhenIncurred,
    RecoverableDepreciation,
}

pub async fn build_collection(connection: &mut PgConnection, claim: &Claim) -> Result<Collection> {
    let counters = comparisons::list_sent_counters(connection, claim.id).await?;
    let estimate = comparisons::load_latest_estimate(connection, claim).await?.unwrap_or_default();
    let mut items = Vec::new();
    for counter in counters.iter().rev() {
        let baseline_id = counter.revision.baseline_document_id;
        let baseline = documents::load_baseline(connection, baseline_id).await?.unwrap_or_default();
        items.extend(list_supplement_items(claim, counter, &baseline, &estimate));
    }
    items.extend(list_estimate_items(&estimate));
    items.retain(|item| item.amount > Decimal::ZERO);
    Ok(Collection { total: sum_amounts(items.iter().map(|item| item.amount)), items })
}

fn list_supplement_items(
    claim: &Claim,
    counter: &SentCounter,
    baseline: &Estimate,
    estimate: &Estimate,
) -> Vec<CollectionItem> {
    counter
        .lines
        .iter()
        .filter(|line| {
            line.payable_on_completion && !is_granted_as_deferred_line(line, baseline, estimate)
        })
        .map(|line| CollectionItem {
            kind: CollectionItemKind::SupplementLine,
            description: Some(line.description.clone()),
            amount: match line.grant {
                Some(grant) => grant.amount,
                None if claim.is_denied() => Decimal::ZERO,
                None => line.total,
            },
        })
        .collect()
}

/// Such a line is listed once, as the carrier's.
fn is_granted_as_deferred_line(
    line: &ComparedLine,
    baseline: &Estimate,
    estimate: &Estimate,
) -> bool {
    let sent_line = line.to_sent_line();
    let sum_deferred = |estimate: &Estimate| {
        let same_item_lines =
            list_deferred_lines(estimate).filter(|deferred| sent_line.is_same_item(deferred));
        sum_amounts(same_item_lines.filter_map(|deferred| deferred.total))
    };
    line.grant.is_some() && sum_deferred(estimate) > sum_deferred(baseline)
}

fn list_estimate_items(estimate: &Estimate) -> impl Iterator<Item = CollectionItem> {
    let deferred_items = list_deferred_lines(estimate).map(|line| CollectionItem {
        kind: CollectionItemKind::PaidWhenIncurred,
        description: Some(LocalizedText {
            en: line.description.clone(),
            es: line.description.clone(),
        }),
        amount: line.total.unwrap_or_default(),
    });
    deferred_items.chain([CollectionItem {
        kind: CollectionItemKind::RecoverableDepreciation,
        description: None,
        amount: estimate.summary.recoverable_depreciation.unwrap_or_default(),
    }])
}

fn list_deferred_lines(estimate: &Estimate) -> impl Iterator<Item = &EstimateLine> {
    estimate
        .lines
        .iter()
        .filter(|line| line.is_paid_when_incurred && line.total > Some(Decimal::ZERO))
}
