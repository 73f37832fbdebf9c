//! Bulk reads and writes of bank offers.

use sqlx::PgConnection;
use sqlx::types::Json;

use crate::offers::{BankOffer, RecordOrigin};

const BATCH_SIZE: usize = 10_000;

/// Returns current, past and future offers: those of `origin`, or all of them.
pub async fn fetch_offers(
    connection: &mut PgConnection,
    origin: Option<RecordOrigin>,
) -> sqlx::Result<Vec<BankOffer>> {
    sqlx::query_as!(
        BankOffer,
        r#"SELECT id, bank_name, program AS "program: _", rate_pct, max_loan_rub, min_down_pct,
            max_term_months, valid_from, valid_to
        FROM bank_offers WHERE origin = coalesce($1, origin) ORDER BY id COLLATE "C""#,
        origin as Option<RecordOrigin>,
    )
    .fetch_all(connection)
    .await
}

/// Adds or replaces `offers` by ID, as far as `origin` may; see [`RecordOrigin`].
pub async fn save_offers(
    connection: &mut PgConnection,
    offers: &[BankOffer],
    origin: RecordOrigin,
) -> sqlx::Result<()> {
    for batch in offers.chunks(BATCH_SIZE) {
        sqlx::query!(
            r#"INSERT INTO bank_offers AS stored (
                id, bank_name, program, rate_pct, max_loan_rub, min_down_pct, max_term_months,
                valid_from, valid_to, origin
            )
            SELECT *, $2::record_origin FROM jsonb_to_recordset($1) AS offers (
                id text, "bankName" text, program offer_program, "ratePct" float8,
                "maxLoanRub" bigint, "minDownPct" float8, "maxTermMonths" integer,
                "validFrom" date, "validTo" date
            )
            ON CONFLICT (id) DO UPDATE SET
                bank_name = excluded.bank_name, program = excluded.program,
                rate_pct = excluded.rate_pct, max_loan_rub = excluded.max_loan_rub,
                min_down_pct = excluded.min_down_pct, max_term_months = excluded.max_term_months,
                valid_from = excluded.valid_from, valid_to = excluded.valid_to,
                origin = excluded.origin
            WHERE excluded.origin = 'manual' OR stored.origin = 'daily_job'"#,
            Json(batch) as _,
            origin as RecordOrigin,
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}
