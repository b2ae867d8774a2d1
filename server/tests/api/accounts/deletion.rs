use eavemark_dev::insurer_reply::build_revised_estimate;
use serde_json::json;
use sqlx::{AssertSqlSafe, PgPool};

use super::logo::create_transparent_png;
use crate::credits::{build_fake_receipt, submit_receipt};
use crate::test_app::{TestApp, USER_EMAIL};

async fn populate_account(app: &TestApp) {
    app.anonymous_client.post("/auth/code", json!({ "email": USER_EMAIL })).await.expect_success();
    app.upload_account_logo(create_transparent_png(8, 8)).await.expect_success();
    app.client.upload_file("unused.pdf", b"%PDF-1.7".to_vec()).await.expect_success();
    for outcome in ["succeeded", "pending", "failed"] {
        submit_receipt(app, build_fake_receipt(app, outcome)).await.expect_success();
    }
    app.client.put("/prices/drip_edge", json!({ "unit_price": "3.10" })).await.expect_success();
    let claim_id = app.create_sendable_claim().await;
    app.attach_photo(&claim_id, "valley", create_transparent_png(40, 30)).await.expect_success();
    app.send_counter(&claim_id).await;
    app.receive_reply(&claim_id, Some(build_revised_estimate())).await;
    app.post_action(&claim_id, "next-supplement").await.expect_success();
    app.register_push_device().await;
    let links_path = format!("/claims/{claim_id}/client-links");
    app.client.post(&links_path, json!({ "channel": "sms" })).await.expect_success();
    app.run_jobs().await;
}

/// Returns the table name and the JSON text of every row.
async fn list_all_rows(pool: &PgPool) -> Vec<(String, String)> {
    let table_names: Vec<String> = sqlx::query_scalar(
        "select table_name::text from information_schema.tables
         where table_schema = 'public' and table_name <> '_sqlx_migrations'",
    )
    .fetch_all(pool)
    .await
    .unwrap();
    let selections: Vec<String> = table_names
        .iter()
        .map(String::as_str)
        .chain(["graphile_worker.jobs"])
        .map(|name| format!("select '{name}', to_json(table_row)::text from {name} table_row"))
        .collect();
    sqlx::query_as(AssertSqlSafe(selections.join(" union all "))).fetch_all(pool).await.unwrap()
}

#[sqlx::test]
async fn deletion_leaves_only_the_paid_purchase_without_a_user_id(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;
    populate_account(&app).await;

    app.client.delete("/account").await.expect_success();
    app.run_jobs().await;

    let (table_names, rows): (Vec<_>, Vec<_>) = list_all_rows(&pool).await.into_iter().unzip();
    assert_eq!(table_names, ["credit_purchases"]);
    assert!(!rows[0].contains(&app.user_id.to_string()), "row={}", rows[0]);
}

#[sqlx::test]
async fn deletion_removes_every_stored_object(pool: PgPool) {
    let app = TestApp::new(pool).await;
    populate_account(&app).await;

    app.client.delete("/account").await.expect_success();
    app.run_jobs().await;

    assert_eq!(app.count_stored_objects(), 0);
}

#[sqlx::test]
async fn deletion_keeps_the_files_of_other_accounts(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let other_client = app.create_other_client().await;
    let file_id = other_client.upload_file("a.pdf", b"%PDF-1.7".to_vec()).await.expect_id();

    app.client.delete("/account").await.expect_success();
    app.run_jobs().await;

    assert_eq!(other_client.get(&format!("/files/{file_id}")).await.content, b"%PDF-1.7");
}

#[sqlx::test]
async fn receipt_of_a_deleted_account_cannot_credit_again(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let receipt = build_fake_receipt(&app, "succeeded");
    submit_receipt(&app, receipt.clone()).await.expect_success();
    app.client.delete("/account").await.expect_success();

    let response = app.create_other_client().await.post("/purchases", receipt).await;

    response.assert_error(409, "receipt_of_other_account");
}
