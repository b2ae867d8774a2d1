use eavemark_server::addresses::import_address_file;
use serde_json::Value;
use sqlx::PgPool;
use tempfile::NamedTempFile;

use crate::test_app::TestApp;

const COUNTY_CSV: &str = "\
LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH
-96.47,32.93,113,Larkspur Lane,,Rockwall,,TX,75087,,
-96.40,32.90,113,Larkspur Ct,,Fate,,TX,75132,,
-96.41,32.91,113,North Lantern Street,,Heath,,TX,75032,,
";

impl TestApp {
    async fn import_addresses(&self, csv: &str) -> anyhow::Result<()> {
        let file = NamedTempFile::new().unwrap();
        std::fs::write(&file, csv).unwrap();
        import_address_file(&self.state.pool, file.path(), |_| {}).await
    }

    async fn suggest_addresses(&self, query: &str) -> Vec<Value> {
        let body = self.client.get(&format!("/address/suggest?q={query}")).await.expect_success();
        body.as_array().unwrap().clone()
    }
}

async fn create_app_with_county(pool: PgPool) -> TestApp {
    let app = TestApp::new(pool).await;
    app.import_addresses(COUNTY_CSV).await.unwrap();
    app
}

#[sqlx::test]
async fn partly_typed_street_matches_only_its_points(pool: PgPool) {
    let app = create_app_with_county(pool).await;

    assert_eq!(app.suggest_addresses("113 lark").await.len(), 2);
}

#[sqlx::test]
async fn abbreviated_suffix_matches_the_full_form(pool: PgPool) {
    let app = create_app_with_county(pool).await;

    let suggestions = app.suggest_addresses("113 LARKSPUR LN.").await;

    assert_eq!(suggestions[0]["address"], "113 Larkspur Lane, Rockwall, TX 75087");
}

#[sqlx::test]
async fn street_matches_without_its_direction(pool: PgPool) {
    let app = create_app_with_county(pool).await;

    let suggestions = app.suggest_addresses("113 lantern").await;

    assert_eq!(suggestions[0]["address"], "113 North Lantern Street, Heath, TX 75032");
}

#[sqlx::test]
async fn typed_city_ranks_its_point_first(pool: PgPool) {
    let app = create_app_with_county(pool).await;

    let suggestions = app.suggest_addresses("113 larkspur, rockw").await;

    assert_eq!(suggestions[0]["address"], "113 Larkspur Lane, Rockwall, TX 75087");
}

#[sqlx::test]
async fn address_in_another_state_ranks_above_a_point_on_a_street_of_the_same_name(pool: PgPool) {
    let app = create_app_with_county(pool).await;

    let suggestions = app.suggest_addresses("113 Larkspur Ln 68102").await;

    assert_eq!(suggestions[0]["address"], "113 Larkspur Ln, Omaha, NE 68102");
}

#[sqlx::test]
async fn repeated_import_adds_no_duplicates(pool: PgPool) {
    let app = create_app_with_county(pool).await;

    app.import_addresses(COUNTY_CSV).await.unwrap();

    assert_eq!(app.suggest_addresses("113 lantern").await.len(), 1);
}

#[sqlx::test]
async fn import_restores_numbers_that_a_spreadsheet_reformatted(pool: PgPool) {
    let app = TestApp::new(pool).await;

    app.import_addresses(&format!("{COUNTY_CSV}-74.03,40.74,9.0,Oriole St,,Hoboken,,NJ,7030.0,,"))
        .await
        .unwrap();

    assert_eq!(
        app.suggest_addresses("9 oriole").await[0]["address"],
        "9 Oriole St, Hoboken, NJ 07030"
    );
}

#[sqlx::test]
async fn import_skips_a_line_of_spaces(pool: PgPool) {
    let app = TestApp::new(pool).await;

    assert!(app.import_addresses(&format!("{COUNTY_CSV}  \n")).await.is_ok());
}

#[sqlx::test]
async fn import_names_the_line_with_swapped_coordinates(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let error = app.import_addresses(&COUNTY_CSV.replace("LON,LAT", "LAT,LON")).await.unwrap_err();

    assert!(format!("{error:#}").contains("line 2 has LAT=-96.47"), "{error:#}");
}

#[sqlx::test]
async fn import_names_a_missing_column(pool: PgPool) {
    let app = TestApp::new(pool).await;

    let error = app.import_addresses("LON,LAT,NUMBER\n1,2,3\n").await.unwrap_err();

    assert!(format!("{error:#}").contains("missing field `STREET`"), "{error:#}");
}

#[sqlx::test]
async fn satellite_views_are_rate_limited(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let path = "/address/satellite?lat=32.9&lng=-96.4&zoom=20";
    for _ in 0..120 {
        app.client.get(path).await.expect_success();
    }

    app.client.get(path).await.assert_error(429, "too_many_satellite_views");
}
