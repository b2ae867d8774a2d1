use eavemark_dev::samples::build_letter_pdf;
use eavemark_server::cleanup::delete_expired_data;
use sqlx::PgPool;
use time::Duration;

use crate::test_app::TestApp;

impl TestApp {
    async fn count_objects_after_cleanup(&self, delay: Duration) -> usize {
        self.fakes.clock.advance_by(delay);
        delete_expired_data(&self.state).await.unwrap();
        self.run_jobs().await;
        self.count_stored_objects()
    }
}

#[sqlx::test]
async fn unattached_upload_is_deleted_after_a_day(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.client.upload_file("a.pdf", build_letter_pdf()).await.expect_success();

    assert_eq!(app.count_objects_after_cleanup(Duration::hours(23)).await, 1);
    assert_eq!(app.count_objects_after_cleanup(Duration::hours(2)).await, 0);
}

#[sqlx::test]
async fn estimate_and_sent_pdf_are_kept(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.create_sent_claim().await;

    assert_eq!(app.count_objects_after_cleanup(Duration::WEEK).await, 2);
}

/// A new reference must be added to `list_unattached_file_ids`, or its files would be deleted.
#[sqlx::test]
async fn only_the_known_tables_reference_files(pool: PgPool) {
    let query = "select conrelid::regclass::text from pg_constraint
                 where confrelid = 'files'::regclass order by 1";

    let tables: Vec<String> = sqlx::query_scalar(query).fetch_all(&pool).await.unwrap();

    assert_eq!(tables, ["counter_revisions", "document_files", "photos", "users"]);
}
