//! The server's error type and its RFC 9457 response body.

use std::time::Duration;

use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database;
use crate::validation::FieldErrors;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

pub type Result<T, E = Error> = std::result::Result<T, E>;

#[derive(Debug, thiserror::Error)]
pub enum Error {
    #[error("the request is malformed")]
    BadRequest,
    #[error("the X-Device-Id header is missing or is not a UUID")]
    DeviceIdRequired,
    #[error("deviceId differs from the X-Device-Id header")]
    DeviceIdMismatch,
    #[error("the record does not exist")]
    NotFound,
    #[error("the route does not exist")]
    RouteNotFound,
    #[error("the route does not support the method")]
    MethodNotAllowed,
    #[error("reading the request body timed out")]
    RequestTimeout,
    #[error("the help request's state does not allow the transition")]
    InvalidTransition,
    #[error("the help request has ended")]
    RequestEnded,
    #[error("the id belongs to another record")]
    IdConflict,
    #[error("the request body exceeds the size limit")]
    PayloadTooLarge,
    #[error("the media type is not supported")]
    UnsupportedMediaType,
    #[error(transparent)]
    Validation(#[from] FieldErrors),
    #[error("the rate limit is exceeded; retry after {retry_after:?}")]
    RateLimited { retry_after: Duration },
    /// An outage or an overload whose cause is logged where it was detected.
    #[error("the service is unavailable")]
    ServiceUnavailable,
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    FileStore(#[from] object_store::Error),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Problem {
    r#type: &'static str,
    title: &'static str,
    status: u16,
    code: ProblemCode,
    /// Present when `code` is `validation_failed`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    field_errors: Option<FieldErrors>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProblemCode {
    BadRequest,
    DeviceIdRequired,
    DeviceIdMismatch,
    NotFound,
    RouteNotFound,
    MethodNotAllowed,
    RequestTimeout,
    InvalidTransition,
    RequestEnded,
    IdConflict,
    PayloadTooLarge,
    UnsupportedMediaType,
    ValidationFailed,
    RateLimited,
    InternalError,
    ServiceUnavailable,
}

impl Error {
    pub fn get_code(&self) -> ProblemCode {
        match self {
            Self::BadRequest => ProblemCode::BadRequest,
            Self::DeviceIdRequired => ProblemCode::DeviceIdRequired,
            Self::DeviceIdMismatch => ProblemCode::DeviceIdMismatch,
            Self::NotFound => ProblemCode::NotFound,
            Self::RouteNotFound => ProblemCode::RouteNotFound,
            Self::MethodNotAllowed => ProblemCode::MethodNotAllowed,
            Self::RequestTimeout => ProblemCode::RequestTimeout,
            Self::InvalidTransition => ProblemCode::InvalidTransition,
            Self::RequestEnded => ProblemCode::RequestEnded,
            Self::IdConflict => ProblemCode::IdConflict,
            Self::PayloadTooLarge => ProblemCode::PayloadTooLarge,
            Self::UnsupportedMediaType => ProblemCode::UnsupportedMediaType,
            Self::Validation(_) => ProblemCode::ValidationFailed,
            Self::RateLimited { .. } => ProblemCode::RateLimited,
            Self::ServiceUnavailable | Self::FileStore(_) => ProblemCode::ServiceUnavailable,
            Self::Database(error) if database::is_transient_error(error) => {
                ProblemCode::ServiceUnavailable
            }
            Self::Database(_) | Self::Internal(_) => ProblemCode::InternalError,
        }
    }

    pub fn get_status(&self) -> StatusCode {
        use ProblemCode::*;
        match self.get_code() {
            BadRequest | DeviceIdRequired | DeviceIdMismatch => StatusCode::BAD_REQUEST,
            NotFound | RouteNotFound => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            InvalidTransition | RequestEnded | IdConflict => StatusCode::CONFLICT,
            PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            UnsupportedMediaType => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            ValidationFailed => StatusCode::UNPROCESSABLE_ENTITY,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

impl From<tokio::task::JoinError> for Error {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::Internal(error.into())
    }
}

impl IntoResponse for Error {
    fn into_response(self) -> Response {
        let status = self.get_status();
        let mut problem = Problem {
            r#type: "about:blank",
            title: status.canonical_reason().unwrap_or_default(),
            status: status.as_u16(),
            code: self.get_code(),
            field_errors: None,
        };
        let mut retry_header = None;
        match self {
            Self::Validation(field_errors) => problem.field_errors = Some(field_errors),
            Self::RateLimited { retry_after } => {
                retry_header = Some([(header::RETRY_AFTER, retry_after.as_secs() + 1)]);
            }
            Self::Database(_) | Self::FileStore(_) | Self::Internal(_) => {
                tracing::error!("request failed: {self:#}");
            }
            _ => {}
        }
        let content_type = [(header::CONTENT_TYPE, PROBLEM_CONTENT_TYPE)];
        (status, content_type, retry_header, axum::Json(problem)).into_response()
    }
}
