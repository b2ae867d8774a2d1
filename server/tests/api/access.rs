//! Calls every operation of the OpenAPI document, so that a new route is covered without a new test.

use eavemark_dev::api_client::{ApiClient, ApiResponse, send_request};
use eavemark_server::openapi::build_openapi_document;
use reqwest::Method;
use serde_json::{Map, Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::test_app::TestApp;

struct Operation {
    method: Method,
    path: String,
    is_public: bool,
    /// Matches the request schema, so that no 400 hides a missing check.
    body: Value,
}

impl Operation {
    /// `ids` maps the names of path parameters to their values.
    async fn send_request(&self, client: &ApiClient, ids: &Value) -> ApiResponse {
        let segments = self.path.split('/').map(|segment| match segment.strip_prefix('{') {
            Some("shot}") => "valley".to_owned(),
            Some("price_key}") => "drip_edge".to_owned(),
            Some(name) => ids[name.trim_end_matches('}')]
                .as_str()
                .map_or_else(|| Uuid::new_v4().to_string(), str::to_owned),
            None => segment.to_owned(),
        });
        let path = segments.collect::<Vec<_>>().join("/");
        send_request(client.build_request(self.method.clone(), &path).json(&self.body)).await
    }
}

/// Deletions come last, and the account's last of all, so that every call finds its target.
fn list_operations() -> Vec<Operation> {
    let document = serde_json::to_value(build_openapi_document()).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap().iter().rev() {
        for (method, operation) in item.as_object().unwrap() {
            let schema = &operation["requestBody"]["content"]["application/json"]["schema"];
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_public: operation["security"] == json!([{}]),
                body: build_example(&document, schema),
            });
        }
    }
    operations.sort_by_key(|operation| operation.method == Method::DELETE);
    operations
}

fn build_example(document: &Value, schema: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return build_example(document, document.pointer(&reference[1..]).unwrap());
    }
    if let Some(parts) = schema["allOf"].as_array() {
        let fields = parts
            .iter()
            .flat_map(|part| build_example(document, part).as_object().unwrap().clone());
        return fields.collect::<Map<_, _>>().into();
    }
    match schema["type"].as_str() {
        _ if schema["enum"].is_array() => schema["enum"][0].clone(),
        _ if schema["format"] == "uuid" => json!(Uuid::new_v4()),
        _ if schema["type"].is_array() || schema["oneOf"].is_array() => Value::Null,
        Some("string") => json!("1"),
        Some("integer") => json!(1),
        Some("boolean") => json!(true),
        Some("array") => json!([]),
        _ => {
            let names =
                schema["required"].as_array().into_iter().flatten().filter_map(Value::as_str);
            names.map(|name| (name, build_example(document, &schema["properties"][name]))).collect()
        }
    }
}

/// Returns the ids of a sent claim and of its children. `{line_id}` has one entry for each of its meanings.
async fn create_id_sets(app: &TestApp) -> Vec<Value> {
    app.create_sent_claim().await;
    let query = "select json_build_object(
                     'claim_id', claim_id, 'revision_id', id, 'file_id', pdf_file_id,
                     'document_id', baseline_document_id, 'line_id', line_id,
                     'sent_line_id', (select id from revision_lines limit 1))
                 from counter_revisions, unnest(array[
                     (select id from counter_lines limit 1), (select id from estimate_lines limit 1)
                 ]) line_id";
    sqlx::query_scalar(query).fetch_all(&app.state.pool).await.unwrap()
}

#[test]
fn only_the_expected_routes_are_public() {
    let operations = list_operations().into_iter().filter(|operation| operation.is_public);

    let paths: Vec<_> = operations.map(|operation| operation.path).collect();

    assert_eq!(
        paths,
        ["/purchases/app-store-notifications", "/health", "/auth/verify", "/auth/code"]
    );
}

#[sqlx::test]
async fn every_private_route_refuses_a_missing_token(pool: PgPool) {
    let app = TestApp::new(pool).await;

    for operation in list_operations().iter().filter(|operation| !operation.is_public) {
        let response = operation.send_request(&app.anonymous_client, &Value::Null).await;

        assert_eq!(response.status, 401, "{} {}", operation.method, operation.path);
    }
}

#[sqlx::test]
async fn every_route_with_an_id_refuses_a_revoked_token(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let ids = create_id_sets(&app).await.remove(0);
    app.client.delete("/auth/session").await.expect_success();

    for operation in list_operations().iter().filter(|operation| operation.path.contains("_id}")) {
        let response = operation.send_request(&app.client, &ids).await;

        assert_eq!(response.status, 401, "{} {}", operation.method, operation.path);
    }
}

#[sqlx::test]
async fn every_route_returns_404_for_the_ids_of_another_user(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let other_client = app.create_other_client().await;

    for ids in create_id_sets(&app).await {
        for operation in
            list_operations().iter().filter(|operation| operation.path.contains("_id}"))
        {
            let response = operation.send_request(&other_client, &ids).await;

            assert_eq!(response.status, 404, "{} {}", operation.method, operation.path);
        }
    }
}

#[sqlx::test]
async fn every_nested_route_returns_404_for_the_child_of_another_claim(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let id_sets = create_id_sets(&app).await;
    let other_claim_id = app.create_sent_claim().await;

    for mut ids in id_sets {
        ids["claim_id"] = json!(other_claim_id);
        for operation in
            list_operations().iter().filter(|operation| operation.path.matches("_id}").count() > 1)
        {
            let response = operation.send_request(&app.client, &ids).await;

            assert_eq!(response.status, 404, "{} {}", operation.method, operation.path);
        }
    }
}

#[sqlx::test]
async fn no_route_returns_counter_text_before_opening(pool: PgPool) {
    let app = TestApp::new(pool.clone()).await;
    app.create_analyzed_claim().await;
    let query = "select json_build_object('claim_id', claim_id, 'line_id', counter_lines.id,
                                          'document_id', baseline_document_id), finding
                 from counter_lines join claims on claims.id = claim_id
                 where finding_key = 'steep_charge'";
    let (ids, finding): (Value, Value) = sqlx::query_as(query).fetch_one(&pool).await.unwrap();
    let paid_values = [
        &finding["description"]["en"],
        &finding["justification"]["en"],
        &finding["justification"]["es"],
        &finding["code"],
        &finding["photo"],
        &json!("%PDF-"),
    ];

    for operation in list_operations() {
        let response = operation.send_request(&app.client, &ids).await;

        let text = String::from_utf8_lossy(&response.content);
        let leaked_value = paid_values.iter().find(|value| text.contains(value.as_str().unwrap()));
        assert_eq!(leaked_value, None, "{} {}", operation.method, operation.path);
    }
}
