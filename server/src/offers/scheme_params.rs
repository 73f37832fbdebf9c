//! The scheme's yearly parameters.

use chrono::{Datelike, NaiveDate};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;

use super::RecordOrigin;
use crate::error::Result;
use crate::records::SaveOutcome;
use crate::validation::{FieldErrors, MAX_AMOUNT_RUB, Valid, Validate, YEAR_RANGE};

pub const DEFAULT_MAX_AGE_YEARS: i32 = 45;
pub const DEFAULT_MIN_MEMBERSHIP_YEARS: i32 = 3;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct SchemeParams {
    pub year: i32,
    pub annual_contribution_rub: i64,
    #[serde(default = "get_default_max_age_years")]
    #[schema(required = true)]
    pub max_age_years: i32,
    #[serde(default = "get_default_min_membership_years")]
    #[schema(required = true)]
    pub min_membership_years: i32,
}

fn get_default_max_age_years() -> i32 {
    DEFAULT_MAX_AGE_YEARS
}

fn get_default_min_membership_years() -> i32 {
    DEFAULT_MIN_MEMBERSHIP_YEARS
}

impl Validate for SchemeParams {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        errors.check_range("year", self.year, YEAR_RANGE);
        errors.check_range(
            "annualContributionRub",
            self.annual_contribution_rub,
            1..=MAX_AMOUNT_RUB,
        );
        errors.check_range("maxAgeYears", self.max_age_years, 19..=100);
        errors.check_range("minMembershipYears", self.min_membership_years, 0..=50);
    }
}

/// Returns the parameters of the newest year that has begun in Moscow.
pub async fn fetch_current_scheme_params(
    executor: impl PgExecutor<'_>,
    today: NaiveDate,
) -> sqlx::Result<Option<SchemeParams>> {
    sqlx::query_as!(
        SchemeParams,
        "SELECT year, annual_contribution_rub, max_age_years, min_membership_years
         FROM scheme_params WHERE year <= $1 ORDER BY year DESC LIMIT 1",
        today.year(),
    )
    .fetch_optional(executor)
    .await
}

/// Adds or replaces the parameters of `params.year`, as far as `origin` may; see [`RecordOrigin`].
pub async fn save_scheme_params(
    executor: impl PgExecutor<'_>,
    params: &Valid<SchemeParams>,
    origin: RecordOrigin,
) -> Result<SaveOutcome> {
    let is_inserted = sqlx::query_scalar!(
        r#"INSERT INTO scheme_params AS stored (
            year, annual_contribution_rub, max_age_years, min_membership_years, origin
        )
        VALUES ($1, $2, $3, $4, $5)
        ON CONFLICT (year) DO UPDATE SET
            annual_contribution_rub = $2, max_age_years = $3, min_membership_years = $4, origin = $5
        WHERE (excluded.origin = 'manual' OR stored.origin = 'daily_job')
            AND (stored.annual_contribution_rub, stored.max_age_years, stored.min_membership_years)
                <> ($2, $3, $4)
        RETURNING xmax = 0 AS "is_inserted!""#,
        params.year,
        params.annual_contribution_rub,
        params.max_age_years,
        params.min_membership_years,
        origin as RecordOrigin,
    )
    .fetch_optional(executor)
    .await?;
    Ok(SaveOutcome::from_upsert(is_inserted))
}
