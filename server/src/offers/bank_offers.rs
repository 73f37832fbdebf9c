//! Banks' lending terms.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;

use super::RecordOrigin;
use crate::calendar::get_moscow_today;
use crate::error::Result;
use crate::records::SaveOutcome;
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
) -> sqlx::Result<Vec<BankOffer>> {
    sqlx::query_as!(
        BankOffer,
        r#"SELECT id, bank_name, program AS "program: _", rate_pct, max_loan_rub, min_down_pct,
            max_term_months, valid_from, valid_to
        FROM bank_offers
        WHERE valid_from <= $1 AND (valid_to IS NULL OR valid_to >= $1)
        ORDER BY rate_pct, id"#,
        get_moscow_today(),
    )
    .fetch_all(executor)
    .await
}

/// Adds or replaces the offer with `offer.id`, as far as `origin` may; see [`RecordOrigin`].
pub async fn save_bank_offer(
    executor: impl PgExecutor<'_>,
    offer: &Valid<BankOffer>,
    origin: RecordOrigin,
) -> Result<SaveOutcome> {
    let is_inserted = sqlx::query_scalar!(
        r#"INSERT INTO bank_offers AS stored (
            id, bank_name, program, rate_pct, max_loan_rub, min_down_pct, max_term_months,
            valid_from, valid_to, origin
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
        ON CONFLICT (id) DO UPDATE SET
            bank_name = $2, program = $3, rate_pct = $4, max_loan_rub = $5, min_down_pct = $6,
            max_term_months = $7, valid_from = $8, valid_to = $9, origin = $10
        WHERE (excluded.origin = 'manual' OR stored.origin = 'daily_job') AND (
            stored.bank_name, stored.program, stored.rate_pct, stored.max_loan_rub,
            stored.min_down_pct, stored.max_term_months, stored.valid_from, stored.valid_to
        ) IS DISTINCT FROM ($2, $3, $4, $5, $6, $7, $8, $9)
        RETURNING xmax = 0 AS "is_inserted!""#,
        offer.id,
        offer.bank_name,
        offer.program as OfferProgram,
        offer.rate_pct,
        offer.max_loan_rub,
        offer.min_down_pct,
        offer.max_term_months,
        offer.valid_from,
        offer.valid_to,
        origin as RecordOrigin,
    )
    .fetch_optional(executor)
    .await?;
    Ok(SaveOutcome::from_upsert(is_inserted))
}
