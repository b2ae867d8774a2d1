use estimate::{EstimateLine, LineAction};
use sqlx::types::Json;
use sqlx::{PgExecutor, Result, query};
use uuid::Uuid;

use crate::documents::model::StoredEstimateLine;

/// Inserts `lines` after the line at `previous_position`. Positions start at 1.
pub async fn insert_lines(
    executor: impl PgExecutor<'_>,
    document_id: Uuid,
    previous_position: i32,
    lines: &[EstimateLine],
) -> Result<()> {
    query!(
        "with shifted as (
             update estimate_lines set position = position + jsonb_array_length($3)
             where document_id = $1 and position > $2
         )
         insert into estimate_lines (
             document_id, position, line_no, code, description, action, section, notes, quantity,
             unit, unit_price, tax_and_markup, total, counted_in_total, is_paid_when_incurred,
             is_unverified, page_number
         )
         select $1, $2 + ordinality, line_no, code, description, action, section, notes, quantity,
                unit, unit_price, tax_and_markup, total, counted_in_total, is_paid_when_incurred,
                is_unverified, page_number
         from jsonb_populate_recordset(null::estimate_lines, $3) with ordinality",
        document_id,
        previous_position,
        Json(lines) as _,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn list_lines(
    executor: impl PgExecutor<'_>,
    document_id: Uuid,
) -> Result<Vec<StoredEstimateLine>> {
    query!(
        r#"select *, to_jsonb(action) as "parsed_action!: Json<LineAction>"
           from estimate_lines where document_id = $1 order by position"#,
        document_id,
    )
    .map(|row| StoredEstimateLine {
        id: row.id,
        position: row.position,
        line: EstimateLine {
            line_no: row.line_no,
            code: row.code,
            description: row.description,
            action: row.parsed_action.0,
            section: row.section,
            notes: row.notes,
            quantity: row.quantity,
            unit: row.unit,
            unit_price: row.unit_price,
            tax_and_markup: row.tax_and_markup,
            total: row.total,
            counted_in_total: row.counted_in_total,
            is_paid_when_incurred: row.is_paid_when_incurred,
            is_unverified: row.is_unverified,
            page_number: row.page_number as u32,
        },
    })
    .fetch_all(executor)
    .await
}

pub async fn update_line(
    executor: impl PgExecutor<'_>,
    line_id: Uuid,
    line: &EstimateLine,
) -> Result<()> {
    query!(
        "update estimate_lines
         set line_no = $2, description = $3, action = $4::jsonb #>> '{}', quantity = $5, unit = $6,
             unit_price = $7, tax_and_markup = $8, total = $9, counted_in_total = $10,
             is_paid_when_incurred = $11, is_unverified = $12
         where id = $1",
        line_id,
        line.line_no,
        line.description,
        Json(line.action) as _,
        line.quantity,
        line.unit,
        line.unit_price,
        line.tax_and_markup,
        line.total,
        line.counted_in_total,
        line.is_paid_when_incurred,
        line.is_unverified,
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn delete_line(executor: impl PgExecutor<'_>, line_id: Uuid) -> Result<()> {
    query!("delete from estimate_lines where id = $1", line_id).execute(executor).await?;
    Ok(())
}

pub async fn confirm_lines(executor: impl PgExecutor<'_>, document_id: Uuid) -> Result<()> {
    query!(
        "with verified as (update estimate_lines set is_unverified = false where document_id = $1)
         update documents set are_lines_confirmed = true where id = $1",
        document_id,
    )
    .execute(executor)
    .await?;
    Ok(())
}
