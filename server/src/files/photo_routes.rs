//! The public photo routes.

use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::fetch_object;
use super::photos::{get_card_path, get_full_path};
use crate::error::{Error, Result};
use crate::http::Path;
use crate::state::AppState;
use crate::validation::RecordId;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_photo))
        .routes(routes!(get_card_photo))
}

/// Returns a photo at gallery size.
#[utoipa::path(
    get,
    path = "/photos/{id}",
    params(("id" = String, Path)),
    responses((status = OK, content_type = "image/jpeg"))
)]
async fn get_photo(State(state): State<AppState>, Path(id): Path<RecordId>) -> Result<Response> {
    serve_photo(&state, get_full_path(&id.0)).await
}

/// Returns a photo at card size.
#[utoipa::path(
    get,
    path = "/photos/{id}/card",
    params(("id" = String, Path)),
    responses((status = OK, content_type = "image/jpeg"))
)]
async fn get_card_photo(
    State(state): State<AppState>,
    Path(id): Path<RecordId>,
) -> Result<Response> {
    serve_photo(&state, get_card_path(&id.0)).await
}

async fn serve_photo(state: &AppState, path: object_store::path::Path) -> Result<Response> {
    let object = fetch_object(&state.file_store, &path)
        .await?
        .ok_or(Error::NotFound)?;
    let headers = [
        (header::CONTENT_TYPE, "image/jpeg"),
        (header::CACHE_CONTROL, "public, max-age=31536000, immutable"),
    ];
    Ok((headers, object.bytes().await?).into_response())
}
