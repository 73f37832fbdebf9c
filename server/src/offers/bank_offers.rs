//! Banks' lending terms.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;

use super::RecordOrigin;
use crate::error::Result;
use crate::records::{BATCH_SIZE, SaveCounts};
use crate::validation::{FieldErrors, MAX_AMOUNT_RUB, PERCENT_RANGE, Valid, Validate};

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct BankOffer {
    pub id: String,
    pub bank_name: String,
    #[serde(default)]
    #[schema(required = true)]
    pub program: OfferProgram,
    pub rate_pct: f64,
    pub max_loan_rub: i64,
    pub min_down_pct: f64,
    pub max_term_months: i32,
    pub valid_from: NaiveDate,
    /// The last day of validity, or null for an open-ended offer.
    #[schema(required = true)]
    pub valid_to: Option<NaiveDate>,
}

#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "offer_program", rename_all = "snake_case")]
pub enum OfferProgram {
    #[default]
    Standard,
    Family,
}

impl OfferProgram {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Standard => "Стандартная",
            Self::Family => "Семейная",
        }
    }
}

impl Validate for BankOffer {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        errors.check_id("id", &mut self.id);
        errors.check_text("bankName", &mut self.bank_name, 1..=100);
        errors.check_range("ratePct", self.rate_pct, PERCENT_RANGE);
        errors.check_range("maxLoanRub", self.max_loan_rub, 1..=MAX_AMOUNT_RUB);
        errors.check_range("minDownPct", self.min_down_pct, PERCENT_RANGE);
        errors.check_range("maxTermMonths", self.max_term_months, 1..=600);
        errors.check_year("validFrom", Some(self.valid_from));
        errors.check_year("validTo", self.valid_to);
        if let Some(valid_to) = self.valid_to {
            errors.check_range("validTo", valid_to, self.valid_from..=NaiveDate::MAX);
        }
    }
}

pub async fn fetch_current_bank_offers(
    executor: impl PgExecutor<'_>,
    today: NaiveDate,
) -> sqlx::Result<Vec<BankOffer>> {
    sqlx::query_as!(
        BankOffer,
        r#"SELECT id, bank_name, program AS "program: _", rate_pct, max_loan_rub, min_down_pct,
            max_term_months, valid_from, valid_to
        FROM bank_offers
        WHERE valid_from <= $1 AND (valid_to IS NULL OR valid_to >= $1)
        ORDER BY rate_pct, id"#,
        today,
    )
    .fetch_all(executor)
    .await
}

/// Returns current, past and future offers: those of `origin`, or all of them.
pub async fn fetch_all_bank_offers(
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
pub async fn save_bank_offers(
    connection: &mut PgConnection,
    offers: &[Valid<BankOffer>],
    origin: RecordOrigin,
) -> Result<SaveCounts> {
    let mut counts = SaveCounts::default();
    for batch in offers.chunks(BATCH_SIZE) {
        counts.add_batch(batch.len(), &upsert_batch(connection, batch, origin).await?);
    }
    Ok(counts)
}

/// Returns, for each row that it wrote, whether the row is new.
async fn upsert_batch(
    connection: &mut PgConnection,
    batch: &[Valid<BankOffer>],
    origin: RecordOrigin,
) -> sqlx::Result<Vec<bool>> {
    sqlx::query_scalar!(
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
        WHERE (excluded.origin = 'manual' OR stored.origin = 'daily_job')
            AND to_jsonb(stored) - 'origin' <> to_jsonb(excluded) - 'origin'
        RETURNING xmax = 0 AS "is_inserted!""#,
        Json(batch) as _,
        origin as RecordOrigin,
    )
    .fetch_all(connection)
    .await
}
