//! A help request as the API returns it.

use std::fmt;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Author, HelpRequestState};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "help_request_type", rename_all = "snake_case")]
pub enum HelpRequestType {
    Mortgage,
    Repeat,
    Lawyer,
}

impl HelpRequestType {
    pub const ALL: [Self; 3] = [Self::Mortgage, Self::Repeat, Self::Lawyer];

    pub fn get_label(self) -> &'static str {
        match self {
            Self::Mortgage => "Помощь с ипотекой",
            Self::Repeat => "Повторная ипотека",
            Self::Lawyer => "Вопрос юристу",
        }
    }
}

/// Writes the API name.
impl fmt::Display for HelpRequestType {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HelpRequest {
    pub id: Uuid,
    /// A short number to quote on the hotline.
    pub number: i64,
    pub device_id: Uuid,
    pub r#type: HelpRequestType,
    pub name: String,
    /// Eleven digits starting with 7.
    pub phone: String,
    pub text: String,
    #[schema(required = true)]
    pub property_id: Option<String>,
    /// The property's name when the request was created.
    #[schema(required = true)]
    pub property_name: Option<String>,
    pub state: HelpRequestState,
    /// Oldest first, starting with `sent`.
    pub state_history: Vec<StateChange>,
    /// Oldest first.
    pub replies: Vec<Reply>,
    #[schema(required = true)]
    pub consented_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    /// When the attachments' files are deleted; null until the request has ended.
    #[schema(required = true)]
    pub files_expire_at: Option<DateTime<Utc>>,
    pub file_retention_days: u16,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct StateChange {
    pub state: HelpRequestState,
    pub at: DateTime<Utc>,
}

impl StateChange {
    pub fn initial(created_at: DateTime<Utc>) -> Self {
        Self {
            state: HelpRequestState::Sent,
            at: created_at,
        }
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Reply {
    pub id: Uuid,
    pub author: Author,
    pub text: String,
    pub at: DateTime<Utc>,
    pub attachments: Vec<Attachment>,
}

/// Stays listed after its file has expired; the download is then a 404.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub id: Uuid,
    pub file_name: String,
    pub content_type: String,
    pub size_bytes: u32,
}

/// The result of an insert that is idempotent on its `id`.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum InsertOutcome {
    Created,
    AlreadyStored,
}
