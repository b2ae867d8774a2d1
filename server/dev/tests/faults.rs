//! Kills a real server process, or cuts it off from its dependencies, in the middle of its work.

// Test helpers unwrap too, and `allow-unwrap-in-tests` covers only `#[test]` functions.
#![allow(clippy::unwrap_used)]

use std::fs;
use std::os::unix::fs::PermissionsExt;
use std::process::Command;

use eavemark_dev::claim_client::{ClaimClient, wait_until};
use eavemark_dev::samples::SampleEstimate;
use eavemark_dev::server_process::{Deployment, ServerProcess};
use reqwest::Method;
use serde_json::json;
use sqlx::{ConnectOptions, PgPool};
use tempfile::TempDir;
use tokio::io::AsyncWriteExt;
use tokio::net::{TcpListener, TcpStream};

const RECIPIENT: &str = "adjuster@loneprairie.example";
const BLOCKED_QUERY: &str =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

fn create_deployment(pool: &PgPool) -> Deployment {
    Deployment {
        executable: env!("CARGO_BIN_EXE_eavemark-dev").into(),
        database_url: pool.connect_options().to_url_lossy().into(),
        directory: TempDir::new().unwrap(),
    }
}

async fn create_claim(server: &ServerProcess) -> ClaimClient {
    ClaimClient::create_claim(&server.client, &SampleEstimate::default()).await
}

async fn create_opened_claim(server: &ServerProcess) -> ClaimClient {
    let claim = create_claim(server).await;
    claim.analyze_estimate(SampleEstimate::default().to_pdf()).await;
    claim.open_with_new_credit().await;
    claim
}

async fn wait_for_mail_subject(server: &ServerProcess) -> String {
    wait_until(|| async { server.client.get("/dev/mail").await.body[0].is_object() }).await;
    server.client.get("/dev/mail").await.body[0]["subject"].as_str().unwrap().to_owned()
}

async fn has_row(pool: &PgPool, sql: &'static str) -> bool {
    sqlx::query(sql).fetch_optional(pool).await.unwrap().is_some()
}

#[sqlx::test]
async fn kill_during_an_upload_keeps_only_the_acknowledged_file(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let server = deployment.start_server(&[]).await.unwrap();
    let partial_request = format!(
        "POST /files HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 100000\r\n\r\n\
         --b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-1.7",
        server.token
    );
    let mut stream = TcpStream::connect(("127.0.0.1", server.port)).await.unwrap();
    stream.write_all(partial_request.as_bytes()).await.unwrap();
    let pdf = SampleEstimate::default().to_pdf();
    let file_id = server.client.upload_file("a.pdf", pdf.clone()).await.expect_id();

    drop(server);
    let server = deployment.start_server(&[]).await.unwrap();

    assert_eq!(server.client.get(&format!("/files/{file_id}")).await.content, pdf);
    assert!(!has_row(&pool, "select from files offset 1").await);
}

#[sqlx::test]
async fn kill_during_a_parse_is_recovered_after_a_restart(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let slow_parser = deployment.directory.path().join("slow-parser");
    fs::write(&slow_parser, "#!/bin/sh\ntouch parser-started\nsleep 10").unwrap();
    fs::set_permissions(&slow_parser, fs::Permissions::from_mode(0o755)).unwrap();
    let server =
        deployment.start_server(&[("PARSER_PATH", slow_parser.to_str().unwrap())]).await.unwrap();
    let claim = create_claim(&server).await;
    claim.save_roof_answers().await;
    claim.upload_document(SampleEstimate::default().to_pdf()).await;
    wait_until(|| async { deployment.directory.path().join("parser-started").exists() }).await;

    drop(server);
    let server = deployment.start_server(&[]).await.unwrap();

    let claim = ClaimClient { client: server.client.clone(), ..claim };
    claim.wait_for_status("analyzed").await;
    assert_eq!(claim.get("/findings").await["finding_count"], 5);
}

#[sqlx::test]
async fn kill_during_a_send_delivers_the_counter_once_after_a_restart(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let silent_mail_server = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", silent_mail_server.local_addr().unwrap());
    let server = deployment.start_server(&[("DEV_SMTP_URL", &smtp_url)]).await.unwrap();
    let claim = create_opened_claim(&server).await;
    claim.request_send(RECIPIENT).await;
    let _connection = silent_mail_server.accept().await.unwrap();

    drop(server);
    let server = deployment.start_server(&[]).await.unwrap();

    ClaimClient { client: server.client.clone(), ..claim }.wait_for_status("sent").await;
    assert_eq!(server.client.get("/dev/mail").await.body.as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn kill_during_a_purchase_credits_once_when_the_app_resubmits(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let server = deployment.start_server(&[]).await.unwrap();
    let receipt = format!("succeeded:{}:1", server.client.get("/account").await.expect_id());
    let purchase =
        json!({ "provider": "app_store", "product_id": "credits_5", "receipt": receipt });
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("lock table users in share mode").execute(&mut *blocker).await.unwrap();
    tokio::spawn(server.client.build_request(Method::POST, "/purchases").json(&purchase).send());
    wait_until(|| has_row(&pool, BLOCKED_QUERY)).await;

    drop(server);
    blocker.rollback().await.unwrap();
    let server = deployment.start_server(&[]).await.unwrap();
    server.client.post("/purchases", purchase).await.expect_success();

    assert_eq!(server.client.get("/account").await.body["credit_balance"], 5);
}

#[sqlx::test]
async fn requests_and_jobs_resume_after_the_database_drops_every_connection(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let server = deployment.start_server(&[]).await.unwrap();
    create_opened_claim(&server).await;

    let termination = "select pg_terminate_backend(pid, 5000) from pg_stat_activity
                       where datname = current_database() and pid <> pg_backend_pid()";
    sqlx::query(termination).execute(&pool).await.unwrap();

    assert_eq!(create_opened_claim(&server).await.get("").await["status"], "opened");
}

#[sqlx::test]
async fn counter_stays_queued_while_the_mail_server_is_stopped(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let closed_address = TcpListener::bind("127.0.0.1:0").await.unwrap().local_addr().unwrap();
    let smtp_url = format!("smtp://{closed_address}");
    let server = deployment.start_server(&[("DEV_SMTP_URL", &smtp_url)]).await.unwrap();
    let claim = create_opened_claim(&server).await;

    claim.request_send(RECIPIENT).await;
    wait_until(|| has_row(&pool, "select from graphile_worker.jobs where attempts > 1")).await;

    assert_eq!(claim.get("/send").await["revisions"][0]["state"], "sending");
}

#[sqlx::test]
async fn second_instance_serves_the_claim_and_the_files_of_the_first(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let (first, second) =
        tokio::try_join!(deployment.start_server(&[]), deployment.start_server(&[])).unwrap();

    let claim = ClaimClient { client: second.client.clone(), ..create_opened_claim(&first).await };

    let documents = claim.get("/documents").await;
    let path = format!("/files/{}", documents["documents"][0]["file_id"].as_str().unwrap());
    assert_eq!(second.client.get(&path).await.content, SampleEstimate::default().to_pdf());
}

#[sqlx::test]
async fn reminder_that_fell_due_during_downtime_is_mailed_after_a_restart(pool: PgPool) {
    let deployment = create_deployment(&pool);
    create_claim(&deployment.start_server(&[]).await.unwrap()).await;
    sqlx::query("update claims set next_reminder_at = now()").execute(&pool).await.unwrap();

    let server = deployment.start_server(&[]).await.unwrap();

    assert_eq!(wait_for_mail_subject(&server).await, "Follow up on 4821 Pecan Hollow Dr");
}

#[sqlx::test]
async fn sigterm_lets_a_running_request_finish(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let mut server =
        deployment.start_server(&[("RUST_LOG", "eavemark_server=info")]).await.unwrap();
    let mut blocker = pool.begin().await.unwrap();
    sqlx::query("lock table claims").execute(&mut *blocker).await.unwrap();
    let request = tokio::spawn(server.client.build_request(Method::GET, "/claims").send());
    wait_until(|| has_row(&pool, BLOCKED_QUERY)).await;

    Command::new("kill").arg(server.child.id().to_string()).status().unwrap();
    wait_until(|| async { server.read_log().contains("shutdown requested") }).await;
    blocker.rollback().await.unwrap();

    assert_eq!(request.await.unwrap().unwrap().status(), 200);
    assert!(server.child.wait().unwrap().success());
}

#[sqlx::test]
async fn logs_hold_no_token_code_or_document_text(pool: PgPool) {
    let deployment = create_deployment(&pool);
    let server = deployment.start_server(&[("RUST_LOG", "info")]).await.unwrap();
    let claim = create_opened_claim(&server).await;
    let link = claim.post("/client-links", json!({ "channel": "sms" })).await;
    let (_, link_token) = link["url"].as_str().unwrap().rsplit_once('/').unwrap();
    server.client.get(&format!("/share/{link_token}")).await.expect_success();
    server.client.get("/address/suggest?q=4821 Pecan").await.expect_success();
    server.client.post("/auth/code", json!({ "email": RECIPIENT })).await.expect_success();
    let code = &wait_for_mail_subject(&server).await[..6];
    server
        .client
        .post("/auth/verify", json!({ "email": RECIPIENT, "code": code }))
        .await
        .expect_success();

    let log = server.read_log();

    assert!(log.contains("/share/{token}"));
    for secret in [&server.token, link_token, code, RECIPIENT, "Pecan", "Whitlock", "Valley metal"]
    {
        assert!(!log.contains(secret), "log contains {secret}");
    }
}
