//! The device ID, which is the app's only credential.

use std::fmt;

use axum::extract::{FromRequestParts, OptionalFromRequestParts};
use axum::http::HeaderName;
use axum::http::request::Parts;
use uuid::Uuid;

use crate::error::{Error, Result};

const DEVICE_ID_HEADER: HeaderName = HeaderName::from_static("x-device-id");

/// The `X-Device-Id` header. Extract `Option<DeviceId>` where the header may be absent.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct DeviceId(pub Uuid);

impl DeviceId {
    /// Combines the header with the `deviceId` of a query or body: one is required, and two must
    /// be equal.
    pub fn resolve(header: Option<Self>, parameter: Option<Uuid>) -> Result<Self> {
        match (header, parameter.map(Self)) {
            (Some(header), Some(parameter)) if header != parameter => Err(Error::DeviceIdMismatch),
            (header, parameter) => header.or(parameter).ok_or(Error::DeviceIdRequired),
        }
    }
}

/// Omits the value, so that it cannot reach a log.
impl fmt::Debug for DeviceId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.debug_tuple("DeviceId").finish_non_exhaustive()
    }
}

impl<S: Sync> FromRequestParts<S> for DeviceId {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self> {
        parse_header(parts)?.ok_or(Error::DeviceIdRequired)
    }
}

impl<S: Sync> OptionalFromRequestParts<S> for DeviceId {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Option<Self>> {
        parse_header(parts)
    }
}

fn parse_header(parts: &Parts) -> Result<Option<DeviceId>> {
    let header = parts.headers.get(DEVICE_ID_HEADER);
    header
        .map(|value| Uuid::try_parse_ascii(value.as_bytes()).map(DeviceId))
        .transpose()
        .map_err(|_| Error::DeviceIdRequired)
}
