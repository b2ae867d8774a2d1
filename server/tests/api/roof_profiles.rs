use eavemark_dev::api_client::{ApiResponse, send_request};
use eavemark_dev::claim_client::build_roof_answers;
use eavemark_dev::samples::build_report_pdf;
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::test_app::TestApp;

impl TestApp {
    pub async fn patch_roof_profile(&self, claim_id: &str, answers: Value) -> ApiResponse {
        self.client.patch(&format!("/claims/{claim_id}/roof-profile"), answers).await
    }

    pub async fn save_roof_answers(&self, claim_id: &str, answers: Value) -> Value {
        self.patch_roof_profile(claim_id, answers).await.expect_success()
    }

    async fn get_roof_profile(&self, claim_id: &str) -> Value {
        self.client.get(&format!("/claims/{claim_id}/roof-profile")).await.expect_success()
    }

    async fn get_prefill(&self, claim_id: &str, selection: Value) -> Value {
        let path = format!("/claims/{claim_id}/roof-profile/prefill");
        self.client.post(&path, selection).await.expect_success()
    }
}

/// Saves valid answers, then returns the response to `changes`.
async fn change_saved_answers(app: &TestApp, changes: Value) -> ApiResponse {
    let claim_id = app.create_claim().await;
    app.save_roof_answers(&claim_id, build_roof_answers()).await;
    app.patch_roof_profile(&claim_id, changes).await
}

#[sqlx::test]
async fn patch_keeps_absent_fields(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let profile = change_saved_answers(&app, json!({ "stories": 1 })).await.expect_success();

    let mut expected_answers = build_roof_answers();
    expected_answers["stories"] = json!(1);
    assert_eq!(profile["answers"], expected_answers);
}

#[sqlx::test]
async fn decimal_sent_as_a_number_is_stored_as_a_string(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let profile = change_saved_answers(&app, json!({ "squares": 30.5 })).await.expect_success();

    assert_eq!(profile["answers"]["squares"], "30.5");
}

#[sqlx::test]
async fn cleared_answer_differs_from_an_unanswered_question(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let profile = change_saved_answers(&app, json!({ "valley_lf": null })).await.expect_success();

    assert_eq!(profile["answers"].get("valley_lf"), Some(&Value::Null));
    assert_eq!(profile["answers"].get("gutters_lf"), None);
}

#[sqlx::test]
async fn invalid_answer_is_refused_with_its_field_and_cause(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for (changes, expected_message) in [
        (json!({ "squares": null }), "Squares: this answer is required."),
        (json!({ "pitch_rise": 25 }), "Pitch: enter a number from 0 to 24."),
        (json!({ "steep_squares": "30" }), "Steep area: can’t be more than the roof’s squares."),
        (json!({ "vents": "many" }), "Vents: we couldn’t understand that answer."),
        (json!({ "roof_section": ["a\0b"] }), "Roof: we couldn’t understand that answer."),
        (
            json!({ "roof_section": ["a".repeat(3000)] }),
            "Roof: we couldn’t understand that answer.",
        ),
    ] {
        let response = change_saved_answers(&app, changes).await;

        assert_eq!(response.status, 400);
        assert_eq!(response.body["message"], expected_message);
    }
}

#[sqlx::test]
async fn refusal_names_the_field_in_spanish(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = format!("/claims/{}/roof-profile", app.create_claim().await);
    let request = app.client.build_request(Method::PATCH, &path).header("Accept-Language", "es");

    let response = send_request(request.json(&json!({ "prior_covering": "tile" }))).await;

    assert_eq!(response.body["message"], "Pendiente: esta respuesta es obligatoria.");
}

#[sqlx::test]
async fn unknown_field_is_refused(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = change_saved_answers(&app, json!({ "pitch": 8 })).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn refused_patch_changes_no_answer(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.save_roof_answers(&claim_id, build_roof_answers()).await;

    app.patch_roof_profile(&claim_id, json!({ "vents": 6, "stories": 9 })).await;

    assert_eq!(app.get_roof_profile(&claim_id).await["answers"], build_roof_answers());
}

#[sqlx::test]
async fn prefill_prefers_the_report_to_the_estimate(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.upload_sample_estimate(&claim_id).await;
    app.upload_document(&claim_id, build_report_pdf()).await;

    let prefill = app.get_prefill(&claim_id, json!({})).await;

    let get_answer = |field: &str| json!([prefill["profile"][field], prefill["sources"][field]]);
    assert_eq!(get_answer("valley_lf"), json!(["62", "report"]));
    assert_eq!(get_answer("pipe_jack_count"), json!([3, "estimate"]));
}

#[sqlx::test]
async fn prefill_does_not_count_as_saving(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_claim().await;
    app.upload_sample_estimate(&claim_id).await;

    app.get_prefill(&claim_id, json!({})).await;

    assert_eq!(
        app.get_roof_profile(&claim_id).await,
        json!({ "answers": {}, "prefilled_fields": [] })
    );
}

#[sqlx::test]
async fn typed_squares_far_above_the_estimate_indicate_a_repair(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    let prefill = app.get_prefill(&claim_id, json!({ "squares": "60" })).await;

    assert_eq!(prefill["is_repair"], true);
}

#[sqlx::test]
async fn answers_equal_to_their_prefill_are_marked(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let profile = app.get_roof_profile(&app.create_analyzed_claim().await).await;

    assert_eq!(profile["prefilled_fields"], json!(["prior_covering", "squares", "drip_edge_lf"]));
}

#[sqlx::test]
async fn later_report_keeps_the_saved_answers(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let claim_id = app.create_analyzed_claim().await;

    app.upload_document(&claim_id, build_report_pdf()).await;

    assert_eq!(app.get_roof_profile(&claim_id).await["answers"], build_roof_answers());
}
