//! The specialists' web back office: server-rendered pages with plain forms.

pub mod access;
mod assets;
mod content;
mod error_page;
pub mod filters;
mod flash;
pub mod form;
pub mod format;
pub mod imports;
mod layout;
mod paging;
mod requests;
mod routes;

use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::{from_fn, from_fn_with_state, map_response};
use axum::response::Redirect;
use axum::routing::{any, get};
use tower_http::csrf::CsrfLayer;
use tower_http::set_header::SetResponseHeaderLayer;

use crate::error::Error;
use crate::help_requests::INBOX_PATH;
use crate::state::AppState;

pub use access::CurrentSpecialist;
pub use flash::{Flash, redirect_with_flash};
pub use form::FormState;
pub use layout::{Layout, render_page, render_refused_form};
pub use paging::{Page, Paging};
pub use routes::Routes;

const ROOT_PATH: &str = "/back-office";
const HOME_PATH: &str = INBOX_PATH;
const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; object-src 'none'; base-uri 'none'; \
                                       form-action 'self'; frame-ancestors 'none'";

/// Every route that requires a session. Only the sign-in page and the static assets do not.
pub fn create_protected_routes() -> Routes {
    let redirect_home = get(async || Redirect::to(HOME_PATH));
    Routes::new()
        .route(ROOT_PATH, redirect_home.clone())
        .route("/back-office/", redirect_home)
        .route("/back-office/{*path}", any(async || Error::RouteNotFound))
        .merge(access::create_routes())
        .merge(requests::create_routes())
        .merge(content::create_routes())
        .merge(imports::create_routes())
}

pub fn create_router(state: &AppState) -> Router<AppState> {
    let protected_routes = create_protected_routes().into_router().layer((
        from_fn_with_state(state.clone(), access::require_session),
        from_fn(flash::clear_shown_flash),
    ));
    let public_routes = access::create_public_routes().merge(assets::create_routes());

    // The first layer is the outermost.
    protected_routes.merge(public_routes.into_router()).layer((
        SetResponseHeaderLayer::if_not_present(
            header::CONTENT_SECURITY_POLICY,
            HeaderValue::from_static(CONTENT_SECURITY_POLICY),
        ),
        SetResponseHeaderLayer::overriding(
            header::REFERRER_POLICY,
            HeaderValue::from_static("same-origin"),
        ),
        map_response(error_page::convert_error_to_page),
        // Checks Sec-Fetch-Site and Origin, so forms need no token and no body is buffered.
        CsrfLayer::new(),
    ))
}
