//! The public routes for bank offers and scheme parameters.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{BankOffer, SchemeParams};
use crate::content_cache::{Content, serve_content};
use crate::error::Result;
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_bank_offers))
        .routes(routes!(get_scheme_params))
}

/// Lists the offers that are valid on today's Moscow date, lowest rate first.
#[utoipa::path(
    get,
    path = "/bank-offers",
    responses((status = OK, body = Vec<BankOffer>), (status = NOT_MODIFIED))
)]
async fn list_bank_offers(State(state): State<AppState>, headers: HeaderMap) -> Result<Response> {
    serve_content(&state, Content::BankOffers, &headers).await
}

/// Returns the parameters of the newest year that has begun, or 404 if there are none.
#[utoipa::path(
    get,
    path = "/scheme-params",
    responses((status = OK, body = SchemeParams), (status = NOT_MODIFIED))
)]
async fn get_scheme_params(State(state): State<AppState>, headers: HeaderMap) -> Result<Response> {
    serve_content(&state, Content::SchemeParams, &headers).await
}
