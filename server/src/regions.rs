//! The regions that properties belong to.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::content_cache::{Content, serve_content};
use crate::error::Result;
use crate::records::SaveOutcome;
use crate::state::AppState;
use crate::validation::{FieldErrors, LATITUDE_RANGE, LONGITUDE_RANGE, Valid, Validate};

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct Region {
    /// An ISO 3166-2 code such as `RU-MOW`, or a code that the association assigned.
    pub code: String,
    pub name: String,
    pub center_lat: f64,
    pub center_lon: f64,
}

impl Validate for Region {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        self.code.make_ascii_uppercase();
        errors.check_id("code", &mut self.code);
        errors.check_text("name", &mut self.name, 1..=100);
        errors.check_range("centerLat", self.center_lat, LATITUDE_RANGE);
        errors.check_range("centerLon", self.center_lon, LONGITUDE_RANGE);
    }
}

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_regions))
}

/// Lists all regions by name.
#[utoipa::path(
    get,
    path = "/regions",
    responses((status = OK, body = Vec<Region>), (status = NOT_MODIFIED))
)]
async fn list_regions(State(state): State<AppState>, headers: HeaderMap) -> Result<Response> {
    serve_content(&state, Content::Regions, &headers).await
}

pub async fn fetch_regions(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Region>> {
    sqlx::query_as!(
        Region,
        "SELECT code, name, center_lat, center_lon FROM regions ORDER BY name, code"
    )
    .fetch_all(executor)
    .await
}

/// Adds or replaces the region with `region.code`.
pub async fn save_region(
    executor: impl PgExecutor<'_>,
    region: &Valid<Region>,
) -> Result<SaveOutcome> {
    let is_inserted = sqlx::query_scalar!(
        r#"INSERT INTO regions AS stored (code, name, center_lat, center_lon)
        VALUES ($1, $2, $3, $4)
        ON CONFLICT (code) DO UPDATE SET name = $2, center_lat = $3, center_lon = $4
        WHERE stored IS DISTINCT FROM excluded
        RETURNING xmax = 0 AS "is_inserted!""#,
        region.code,
        region.name,
        region.center_lat,
        region.center_lon,
    )
    .fetch_optional(executor)
    .await?;
    Ok(SaveOutcome::from_upsert(is_inserted))
}
