//! The layers around every route.

use std::time::Duration;

use axum::Router;
use axum::extract::{MatchedPath, Request};
use axum::http::{HeaderValue, Method, Response, header};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{NotForContentType, Predicate, SizeAbove};
use tower_http::cors::{AllowHeaders, AllowOrigin, CorsLayer};
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::timeout::RequestBodyTimeoutLayer;
use tower_http::trace::TraceLayer;
use tracing::Span;

use crate::error::Error;
use crate::settings::Settings;
use crate::state::AppState;

/// The longest pause between two chunks of a request body.
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(30);
/// A smaller body fits in TCP's initial congestion window, so compressing it saves no round trip.
const MIN_COMPRESSED_BYTES: u16 = 8 * 1024;
const CORS_MAX_AGE: Duration = Duration::from_secs(60 * 60);

pub fn apply_middleware(routes: Router<AppState>, settings: &Settings) -> Router<AppState> {
    let is_compressible = SizeAbove::new(MIN_COMPRESSED_BYTES.into())
        .and(NotForContentType::IMAGES)
        .and(NotForContentType::const_new("application/pdf"));

    let routes = match settings.cors_allowed_origins.as_slice() {
        [] => routes,
        origins => routes.layer(create_cors_layer(origins)),
    };

    // The first layer is the outermost.
    routes.layer((
        TraceLayer::new_for_http()
            .make_span_with(create_request_span)
            .on_request(())
            .on_response(log_response)
            .on_eos(())
            .on_failure(()),
        // A response is private unless its handler says otherwise.
        SetResponseHeaderLayer::if_not_present(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ),
        SetResponseHeaderLayer::overriding(
            header::X_CONTENT_TYPE_OPTIONS,
            HeaderValue::from_static("nosniff"),
        ),
        CompressionLayer::new().compress_when(is_compressible),
        CatchPanicLayer::custom(|_| {
            axum::response::IntoResponse::into_response(Error::Internal(anyhow::anyhow!(
                "the handler panicked"
            )))
        }),
        RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT),
    ))
}

/// Records the route template, because a raw URI can hold a lookup number or a device ID.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get()
        .map_or("unmatched", MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

fn log_response<B>(response: &Response<B>, latency: Duration, _: &Span) {
    match response.status().as_u16() {
        status @ 400.. => tracing::info!(status, ?latency, "response"),
        status => tracing::debug!(status, ?latency, "response"),
    }
}

fn create_cors_layer(allowed_origins: &[HeaderValue]) -> CorsLayer {
    let origins = if allowed_origins.iter().any(|origin| origin == "*") {
        AllowOrigin::any()
    } else {
        AllowOrigin::list(allowed_origins.iter().cloned())
    };
    CorsLayer::new()
        .allow_origin(origins)
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers(AllowHeaders::any())
        .expose_headers([header::ETAG, header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE)
}
