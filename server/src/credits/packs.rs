use serde::Serialize;
use utoipa::ToSchema;

/// A consumable product in both stores. Its price comes from the store.
#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct CreditPack {
    pub product_id: &'static str,
    pub pack_size: i32,
}

pub const CREDIT_PACKS: [CreditPack; 3] = [
    CreditPack { product_id: "credits_1", pack_size: 1 },
    CreditPack { product_id: "credits_5", pack_size: 5 },
    CreditPack { product_id: "credits_20", pack_size: 20 },
];

pub fn find_pack(product_id: &str) -> Option<CreditPack> {
    CREDIT_PACKS.into_iter().find(|pack| pack.product_id == product_id)
}
