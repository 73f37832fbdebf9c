//! The Mapbox and Yandex pages that the app shows in a WebView.

use anyhow::ensure;
use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::http::header;
use axum::response::{Html, IntoResponse, Response};
use axum::routing::get;

use crate::error::{Error, Result};
use crate::http::Path;
use crate::settings::MapSettings;
use crate::state::AppState;

const CSS: &str = "text/css; charset=utf-8";
const JAVASCRIPT: &str = "text/javascript; charset=utf-8";

#[derive(Template)]
#[template(path = "map/mapbox.html")]
struct MapboxPage<'a> {
    access_token: &'a str,
}

#[derive(Template)]
#[template(path = "map/yandex.html")]
struct YandexPage<'a> {
    api_key: &'a str,
}

/// Refuses a secret token, because anyone can read the page that holds it.
pub fn check_settings(settings: &MapSettings) -> anyhow::Result<()> {
    if let Ok(access_token) = require_key(settings.mapbox_access_token.as_deref()) {
        ensure!(
            access_token.starts_with("pk."),
            "MAPBOX_ACCESS_TOKEN must be a public token, which starts with \"pk.\""
        );
    }
    Ok(())
}

pub fn create_routes() -> Router<AppState> {
    Router::new()
        .route("/map/mapbox", get(get_mapbox_page))
        .route("/map/yandex", get(get_yandex_page))
        .route("/map/static/{file_name}", get(get_static_file))
}

async fn get_mapbox_page(State(state): State<AppState>) -> Result<Response> {
    let access_token = require_key(state.settings.map.mapbox_access_token.as_deref())?;
    render_page(&MapboxPage { access_token })
}

async fn get_yandex_page(State(state): State<AppState>) -> Result<Response> {
    let api_key = require_key(state.settings.map.yandex_maps_api_key.as_deref())?;
    render_page(&YandexPage { api_key })
}

async fn get_static_file(Path(file_name): Path<String>) -> Result<Response> {
    let (content_type, body) = match file_name.as_str() {
        "page.css" => (CSS, include_str!("../static/map/page.css")),
        "page.js" => (JAVASCRIPT, include_str!("../static/map/page.js")),
        "mapbox.js" => (JAVASCRIPT, include_str!("../static/map/mapbox.js")),
        "yandex.js" => (JAVASCRIPT, include_str!("../static/map/yandex.js")),
        _ => return Err(Error::NotFound),
    };
    Ok(([(header::CONTENT_TYPE, content_type)], body).into_response())
}

/// A provider whose key is unset or blank has no page, so the app moves on at once.
fn require_key(key: Option<&str>) -> Result<&str> {
    key.map(str::trim)
        .filter(|key| !key.is_empty())
        .ok_or(Error::NotFound)
}

fn render_page(page: &impl Template) -> Result<Response> {
    let html = page.render().map_err(anyhow::Error::from)?;
    // The providers check a restricted key against the Referer header.
    Ok(([(header::REFERRER_POLICY, "strict-origin")], Html(html)).into_response())
}
