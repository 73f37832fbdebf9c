//! The public lookup routes.

use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{LookupKind, LookupState, StatusLookup, get_match_key, parse_lookup_number};
use crate::error::{Error, Result};
use crate::http::{ClientAddress, DeviceId, Json, Path};
use crate::state::AppState;
use crate::validation::FieldErrors;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_agreement_status))
        .routes(routes!(get_certificate_status))
}

/// Returns the state of a housing loan agreement by certificate number.
#[utoipa::path(
    get,
    path = "/lookups/agreement/{number}",
    params(("number" = String, Path)),
    responses((status = OK, body = StatusLookup))
)]
async fn get_agreement_status(
    State(state): State<AppState>,
    device_id: Option<DeviceId>,
    address: ClientAddress,
    Path(number): Path<String>,
) -> Result<Json<StatusLookup>> {
    state.rate_limits.lookups.check_client(device_id, address)?;
    fetch_status(&state, LookupKind::Agreement, &number).await
}

/// Returns the state of a participant's certificate by participant number.
#[utoipa::path(
    get,
    path = "/lookups/certificate/{number}",
    params(("number" = String, Path)),
    responses((status = OK, body = StatusLookup))
)]
async fn get_certificate_status(
    State(state): State<AppState>,
    device_id: Option<DeviceId>,
    address: ClientAddress,
    Path(number): Path<String>,
) -> Result<Json<StatusLookup>> {
    state.rate_limits.lookups.check_client(device_id, address)?;
    fetch_status(&state, LookupKind::Certificate, &number).await
}

async fn fetch_status(
    state: &AppState,
    kind: LookupKind,
    input: &str,
) -> Result<Json<StatusLookup>> {
    let number =
        parse_lookup_number(kind, input).map_err(|code| FieldErrors::single("number", code))?;
    let row = sqlx::query!(
        r#"SELECT number, state AS "state: LookupState", updated_at, note
        FROM lookups WHERE kind = $1 AND match_key = $2"#,
        kind as LookupKind,
        get_match_key(&number),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(Error::NotFound)?;

    Ok(Json(StatusLookup {
        kind,
        number: row.number,
        state: row.state,
        state_label: row.state.get_label(kind),
        updated_at: row.updated_at,
        note: row.note,
    }))
}
