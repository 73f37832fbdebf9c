//! A message that a cookie carries across a redirect to the next page.

use axum::extract::Request;
use axum::middleware::Next;
use axum::response::{IntoResponse, Redirect, Response};
use axum_extra::extract::CookieJar;
use serde::{Deserialize, Serialize};

use super::access::create_cookie;
use super::layout::is_html;

const FLASH_COOKIE: &str = "flash";
/// Browsers drop a cookie over 4096 bytes, and a percent-encoded character takes up to 12.
const MAX_MESSAGE_LENGTH: usize = 320;

#[derive(Deserialize, Serialize)]
pub struct Flash {
    pub message: String,
    pub is_error: bool,
}

impl Flash {
    pub fn success(message: impl AsRef<str>) -> Self {
        Self {
            message: message.as_ref().chars().take(MAX_MESSAGE_LENGTH).collect(),
            is_error: false,
        }
    }

    pub fn error(message: impl AsRef<str>) -> Self {
        Self {
            is_error: true,
            ..Self::success(message)
        }
    }

    pub(super) fn from_cookies(cookies: &CookieJar) -> Option<Self> {
        serde_json::from_str(cookies.get(FLASH_COOKIE)?.value()).ok()
    }
}

pub fn redirect_with_flash(path: &str, flash: Flash) -> Response {
    let cookie = create_cookie(FLASH_COOKIE, serde_json::json!(flash).to_string());
    (CookieJar::new().add(cookie), Redirect::to(path)).into_response()
}

/// Removes the cookie once a page has shown its message.
pub async fn clear_shown_flash(cookies: CookieJar, request: Request, next: Next) -> Response {
    let response = next.run(request).await;
    if !is_html(&response) {
        return response;
    }
    (
        cookies.remove(create_cookie(FLASH_COOKIE, String::new())),
        response,
    )
        .into_response()
}
