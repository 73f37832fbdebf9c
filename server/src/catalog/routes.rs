//! The catalog's public routes.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{Property, PropertyFilter, queries};
use crate::content_cache::{Content, serve_content};
use crate::error::{Error, Result};
use crate::http::{Json, Path, Query};
use crate::state::AppState;
use crate::validation::{RecordId, normalize_text};

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_properties))
        .routes(routes!(get_property))
}

/// Lists the published properties, cheapest first.
#[utoipa::path(
    get,
    path = "/properties",
    params(PropertyFilter),
    responses((status = OK, body = Vec<Property>), (status = NOT_MODIFIED))
)]
async fn list_properties(
    State(state): State<AppState>,
    Query(mut filter): Query<PropertyFilter>,
    headers: HeaderMap,
) -> Result<Response> {
    filter.region = filter
        .region
        .map(|code| normalize_text(&code).to_ascii_uppercase());
    serve_content(&state, Content::Properties(filter), &headers).await
}

/// Returns one published property.
#[utoipa::path(
    get,
    path = "/properties/{id}",
    params(("id" = String, Path)),
    responses((status = OK, body = Property))
)]
async fn get_property(
    State(state): State<AppState>,
    Path(id): Path<RecordId>,
) -> Result<Json<Property>> {
    let property = queries::fetch_property(&state.pool, &id.0).await?;
    property.map(Json).ok_or(Error::NotFound)
}
