//! axum's extractors with rejections that are problem details instead of plain text.

use std::error::Error as StdError;

use axum::extract::rejection::{BytesRejection, JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use serde::de::IntoDeserializer;
use serde::{Deserialize, Deserializer, Serialize};
use tower_http::timeout::TimeoutError;

use crate::error::Error;
use crate::validation::{FieldErrorCode, FieldErrors};

type JsonPathError = serde_path_to_error::Error<serde_json::Error>;

/// A JSON body. A missing or mistyped field is a 422 that names the field.
#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(Error))]
pub struct Json<T>(pub T);

/// Path parameters. A value that does not parse identifies no record, so it is a 404.
#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(Error))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(Error))]
pub struct Query<T>(pub T);

/// The body's bytes, up to the route's `DefaultBodyLimit`.
pub struct RawBody(pub Bytes);

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl<S: Send + Sync> FromRequest<S> for RawBody {
    type Rejection = Error;

    async fn from_request(request: Request, state: &S) -> Result<Self, Error> {
        Ok(Self(Bytes::from_request(request, state).await?))
    }
}

/// Deserializes an optional query parameter whose blank value means the same as its absence.
pub fn deserialize_empty_as_none<'de, D, T>(deserializer: D) -> Result<Option<T>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    Option::<String>::deserialize(deserializer)?
        .filter(|value| !value.trim().is_empty())
        .map(|value| T::deserialize(value.into_deserializer()))
        .transpose()
}

impl From<JsonRejection> for Error {
    fn from(rejection: JsonRejection) -> Self {
        match rejection {
            JsonRejection::JsonDataError(error) => find_source(&error)
                .and_then(get_field_errors)
                .map_or(Self::BadRequest, Self::Validation),
            JsonRejection::MissingJsonContentType(_) => Self::UnsupportedMediaType,
            JsonRejection::BytesRejection(rejection) => rejection.into(),
            _ => Self::BadRequest,
        }
    }
}

impl From<BytesRejection> for Error {
    fn from(rejection: BytesRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            Self::PayloadTooLarge
        } else if find_source::<TimeoutError>(&rejection).is_some() {
            Self::RequestTimeout
        } else {
            Self::BadRequest
        }
    }
}

impl From<PathRejection> for Error {
    fn from(rejection: PathRejection) -> Self {
        if rejection.status().is_server_error() {
            Self::Internal(rejection.into())
        } else {
            Self::NotFound
        }
    }
}

impl From<QueryRejection> for Error {
    fn from(_: QueryRejection) -> Self {
        Self::BadRequest
    }
}

fn find_source<'a, T: StdError + 'static>(error: &'a (dyn StdError + 'static)) -> Option<&'a T> {
    anyhow::Chain::new(error).find_map(|source| source.downcast_ref())
}

/// Returns `None` if `error` concerns the whole document.
fn get_field_errors(error: &JsonPathError) -> Option<FieldErrors> {
    let path = error.path();
    let is_root = path.iter().next().is_none();
    // serde reports a missing field at its parent's path and names it only in the message.
    let message = error.inner().to_string();
    let missing_field = message
        .strip_prefix("missing field `")
        .and_then(|rest| rest.split('`').next());

    match (missing_field, is_root) {
        (Some(field), true) => Some(FieldErrors::single(field, FieldErrorCode::Required)),
        (Some(field), false) => Some(FieldErrors::single(
            format!("{path}.{field}"),
            FieldErrorCode::Required,
        )),
        (None, false) => Some(FieldErrors::single(
            path.to_string(),
            FieldErrorCode::InvalidFormat,
        )),
        (None, true) => None,
    }
}
