//! The import pages: upload, preview, apply, templates and the daily refresh.

mod downloads;
mod messages;
mod overview;
mod preview;
mod uploads;

use axum::extract::DefaultBodyLimit;
use axum::routing::{get, post};

use super::Routes;
use crate::imports::{ImportKind, MAX_FILE_BYTES};

pub use uploads::delete_expired_uploads;

const OVERVIEW_PATH: &str = "/back-office/imports";
/// Leaves room for the other form fields and the multipart framing.
const MAX_BODY_BYTES: usize = MAX_FILE_BYTES + 64 * 1024;

pub fn create_routes() -> Routes {
    let overview = get(overview::show_overview)
        .post(preview::preview_upload)
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES));
    Routes::new()
        .route(OVERVIEW_PATH, overview)
        .route(
            "/back-office/imports/uploads/{id}/apply",
            post(preview::apply_upload),
        )
        .route(
            "/back-office/imports/uploads/{id}/cancel",
            post(preview::cancel_upload),
        )
        .route(
            "/back-office/imports/template",
            get(downloads::download_template),
        )
        .route(
            "/back-office/imports/daily-refresh",
            post(overview::run_daily_refresh),
        )
}

/// The `kind` query parameter of every import route.
#[derive(serde::Deserialize)]
struct KindQuery {
    #[serde(default)]
    kind: ImportKind,
}

fn get_overview_url(kind: ImportKind) -> String {
    match kind {
        ImportKind::Feed => OVERVIEW_PATH.to_owned(),
        _ => format!("{OVERVIEW_PATH}?kind={}", kind.as_str()),
    }
}
