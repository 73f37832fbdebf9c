//! Who may act on a help request.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{Author, HelpRequestState, HelpRequestType};
use crate::error::{Error, Result};
use crate::http::DeviceId;

/// A device acts on its own requests; a specialist acts on every request.
#[derive(Clone, Copy, Debug)]
pub enum Actor {
    Device(DeviceId),
    Specialist(Uuid),
}

impl Actor {
    pub(super) fn get_author(self) -> Author {
        match self {
            Self::Device(_) => Author::User,
            Self::Specialist(_) => Author::Specialist,
        }
    }

    pub(super) fn get_device_id(self) -> Option<Uuid> {
        match self {
            Self::Device(DeviceId(id)) => Some(id),
            Self::Specialist(_) => None,
        }
    }

    pub(super) fn get_specialist_id(self) -> Option<Uuid> {
        match self {
            Self::Device(_) => None,
            Self::Specialist(id) => Some(id),
        }
    }
}

pub(super) struct LockedRequest {
    pub id: Uuid,
    pub number: i64,
    pub request_type: HelpRequestType,
    pub state: HelpRequestState,
}

/// Locks the request until the transaction ends, which serializes all changes to it.
/// Another device's request and an erased one are [`Error::NotFound`].
pub(super) async fn lock_request(
    transaction: &mut PgConnection,
    actor: Actor,
    request_id: Uuid,
) -> Result<LockedRequest> {
    sqlx::query_as!(
        LockedRequest,
        r#"SELECT id, number, type AS "request_type: _", state AS "state: _"
           FROM help_requests
           WHERE id = $1 AND erased_at IS NULL AND ($2::uuid IS NULL OR device_id = $2)
           FOR UPDATE"#,
        request_id,
        actor.get_device_id(),
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(Error::NotFound)
}
