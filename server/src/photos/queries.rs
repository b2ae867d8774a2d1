use sqlx::{PgExecutor, Result, query, query_as};
use supplement::PhotoShot;
use uuid::Uuid;

pub struct Photo {
    pub shot: PhotoShot,
    pub file_id: Uuid,
    pub upload_file_id: Uuid,
}

pub async fn list_photos(executor: impl PgExecutor<'_>, claim_id: Uuid) -> Result<Vec<Photo>> {
    query_as!(
        Photo,
        r#"select shot as "shot: _", file_id, upload_file_id from photos where claim_id = $1"#,
        claim_id
    )
    .fetch_all(executor)
    .await
}

pub async fn find_photo(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    shot: PhotoShot,
) -> Result<Option<Photo>> {
    Ok(list_photos(executor, claim_id).await?.into_iter().find(|photo| photo.shot == shot))
}

pub async fn upsert_photo(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    photo: &Photo,
) -> Result<()> {
    query!(
        "insert into photos (claim_id, shot, file_id, upload_file_id) values ($1, $2, $3, $4)
         on conflict (claim_id, shot) do update set file_id = $3, upload_file_id = $4",
        claim_id,
        photo.shot as _,
        photo.file_id,
        photo.upload_file_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_photo(
    executor: impl PgExecutor<'_>,
    claim_id: Uuid,
    shot: PhotoShot,
) -> Result<()> {
    query!("delete from photos where claim_id = $1 and shot = $2", claim_id, shot as _)
        .execute(executor)
        .await?;
    Ok(())
}
