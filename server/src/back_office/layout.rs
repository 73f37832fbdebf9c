//! What `layout.html` needs from the request, and rendering of pages.

use askama::Template;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{StatusCode, Uri, header};
use axum::response::{Html, IntoResponse, Response};
use axum_extra::extract::CookieJar;
use url::form_urlencoded;

use super::paging::PAGE_PARAMETER;
use super::{CurrentSpecialist, Flash};
use crate::error::{Error, Result};
use crate::state::AppState;

pub struct Layout {
    pub specialist: CurrentSpecialist,
    pub flash: Option<Flash>,
    pub url: PageUrl,
    /// Help requests that await an answer, counted up to 100.
    pub awaiting_request_count: i64,
}

impl FromRequestParts<AppState> for Layout {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let count_query = sqlx::query_scalar!(
            r#"SELECT count(*) AS "count!" FROM (
                SELECT FROM help_requests WHERE awaiting_since IS NOT NULL
                ORDER BY awaiting_since LIMIT 100
            ) AS awaiting"#,
        );
        Ok(Self {
            specialist: CurrentSpecialist::from_request_parts(parts, state).await?,
            flash: Flash::from_cookies(&CookieJar::from_headers(&parts.headers)),
            url: PageUrl::from(&parts.uri),
            awaiting_request_count: count_query.fetch_one(&state.pool).await?,
        })
    }
}

/// The path and query parameters of the current page.
pub struct PageUrl {
    pub path: String,
    parameters: Vec<(String, String)>,
}

impl From<&Uri> for PageUrl {
    fn from(uri: &Uri) -> Self {
        let query = uri.query().unwrap_or_default();
        Self {
            path: uri.path().to_owned(),
            parameters: form_urlencoded::parse(query.as_bytes())
                .into_owned()
                .collect(),
        }
    }
}

impl PageUrl {
    /// Whether the path segment after `/back-office` is `section`.
    pub fn is_in_section(&self, section: &str) -> bool {
        self.path.split('/').nth(2) == Some(section)
    }

    /// Returns an empty string for an absent parameter.
    pub fn get_parameter(&self, name: &str) -> &str {
        self.parameters
            .iter()
            .find(|(key, _)| key == name)
            .map_or("", |(_, value)| value)
    }

    pub fn has_parameters(&self) -> bool {
        self.parameters.iter().any(|(_, value)| !value.is_empty())
    }

    pub fn has_parameter_value(&self, name: &str, value: &str) -> bool {
        self.get_parameter(name) == value
    }

    /// The parameters to keep when `name` changes. The page number is not among them.
    pub fn list_other_parameters(&self, name: &str) -> Vec<&(String, String)> {
        self.parameters
            .iter()
            .filter(|(key, _)| key != name && key != PAGE_PARAMETER)
            .collect()
    }

    /// Returns this URL with `name` set to `value`, or removed if `value` is empty.
    pub fn replace_parameter(&self, name: &str, value: &str) -> String {
        let mut query = form_urlencoded::Serializer::new(String::new());
        query.extend_pairs(self.list_other_parameters(name));
        if !value.is_empty() {
            query.append_pair(name, value);
        }
        match query.finish() {
            query if query.is_empty() => self.path.clone(),
            query => format!("{}?{query}", self.path),
        }
    }
}

pub fn render_page(template: &impl Template) -> Result<Response> {
    Ok(Html(template.render().map_err(anyhow::Error::from)?).into_response())
}

/// Renders a page whose form has errors, with status 422.
pub fn render_refused_form(template: &impl Template) -> Result<Response> {
    Ok((StatusCode::UNPROCESSABLE_ENTITY, render_page(template)?).into_response())
}

pub(super) fn is_html(response: &Response) -> bool {
    let content_type = response.headers().get(header::CONTENT_TYPE);
    content_type.is_some_and(|value| value.as_bytes().starts_with(b"text/html"))
}
