//! The stylesheet, scripts and icons, embedded in the binary.

use std::sync::LazyLock;

use axum::http::header;
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use sha2::{Digest, Sha256};

use super::Routes;
use crate::error::{Error, Result};
use crate::http::Path;

struct Asset {
    name: &'static str,
    content_type: &'static str,
    content: &'static [u8],
}

/// Concatenates text files of `static/back-office` into one asset.
macro_rules! include_text {
    ($name:literal, $content_type:literal, [$($path:literal),+ $(,)?]) => {
        Asset {
            name: $name,
            content_type: concat!($content_type, "; charset=utf-8"),
            content: concat!($(include_str!(concat!("../../static/back-office/", $path))),+).as_bytes(),
        }
    };
}

static ASSETS: &[Asset] = &[
    include_text!(
        "styles.css",
        "text/css",
        [
            "styles/base.css",
            "styles/layout.css",
            "styles/sidebar.css",
            "styles/components.css",
            "styles/controls.css",
            "styles/fields.css",
            "styles/tables.css",
            "styles/editors.css",
            "styles/requests.css",
        ]
    ),
    include_text!("page.js", "text/javascript", ["scripts/page.js"]),
    include_text!("dom.js", "text/javascript", ["scripts/dom.js"]),
    include_text!("forms.js", "text/javascript", ["scripts/forms.js"]),
    include_text!("editors.js", "text/javascript", ["scripts/editors.js"]),
    include_text!("icons.svg", "image/svg+xml", ["icons.svg"]),
    include_text!("logo.svg", "image/svg+xml", ["logo.svg"]),
];

/// A hash of all assets. It is part of their URLs, so browsers can cache them indefinitely.
static VERSION: LazyLock<String> = LazyLock::new(|| {
    let hasher = ASSETS.iter().fold(Sha256::new(), |hasher, asset| {
        hasher.chain_update(asset.content)
    });
    hex::encode(&hasher.finalize()[..8])
});

pub fn create_routes() -> Routes {
    Routes::new().route("/back-office/static/{version}/{name}", get(get_asset))
}

pub fn get_asset_url(name: &str) -> String {
    format!("/back-office/static/{}/{name}", *VERSION)
}

async fn get_asset(Path((version, name)): Path<(String, String)>) -> Result<Response> {
    let asset = ASSETS
        .iter()
        .find(|asset| asset.name == name)
        .ok_or(Error::NotFound)?;
    // During a rolling update, another release's page can request its assets from this instance.
    let cache_control = if version == *VERSION {
        "public, max-age=31536000, immutable"
    } else {
        "no-store"
    };
    let headers = [
        (header::CONTENT_TYPE, asset.content_type),
        (header::CACHE_CONTROL, cache_control),
    ];
    Ok((headers, asset.content).into_response())
}
