use std::collections::BTreeSet;
use std::fs;

use eavemark_dev::api_client::send_request;
use reqwest::Method;
use serde_json::json;
use sqlx::PgPool;

use crate::test_app::TestApp;

#[sqlx::test]
async fn error_message_follows_the_request_language(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let request = app.anonymous_client.build_request(Method::GET, "/account");

    let response = send_request(request.header("Accept-Language", "es")).await;

    assert_eq!(response.body["message"], "Inicie sesión de nuevo para continuar.");
}

#[sqlx::test]
async fn body_of_the_wrong_type_gets_the_error_body(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let response = app.client.post("/claims", json!({ "address": 5 })).await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn internal_error_hides_its_cause(pool: PgPool) {
    let app = TestApp::new(pool).await;
    app.state.pool.close().await;

    let response = app.client.get("/health").await;

    assert_eq!(
        response.body["message"],
        "Something went wrong on our side. Try again in a moment."
    );
}

#[test]
fn english_and_spanish_define_the_same_messages() {
    assert_eq!(list_message_keys("en"), list_message_keys("es"));
}

fn list_message_keys(language: &str) -> BTreeSet<String> {
    let mut keys = BTreeSet::new();
    for entry in fs::read_dir(format!("locales/{language}")).unwrap() {
        let source = fs::read_to_string(entry.unwrap().path()).unwrap();
        let definitions = source.lines().filter(|line| line.starts_with(char::is_alphabetic));
        keys.extend(definitions.filter_map(|line| Some(line.split_once(" =")?.0.to_owned())));
    }
    keys
}
