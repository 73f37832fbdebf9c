//! The health check for load balancers and the app's reachability probe.

use axum::extract::State;
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::Result;
use crate::http::Json;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_health))
}

/// Reports whether this instance can reach its database.
#[utoipa::path(get, path = "/health", responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> Result<Json<Health>> {
    state.pool.acquire().await?.ping().await?;
    Ok(Json(Health { status: "ok" }))
}
