//! The kinds and states of a lookup. The states are this service's own, not official names.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatusLookup {
    pub kind: LookupKind,
    pub number: String,
    pub state: LookupState,
    pub state_label: &'static str,
    pub updated_at: DateTime<Utc>,
    #[schema(required = true)]
    pub note: Option<String>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "lookup_kind", rename_all = "snake_case")]
pub enum LookupKind {
    Agreement,
    Certificate,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "lookup_state", rename_all = "snake_case")]
pub enum LookupState {
    Received,
    Processing,
    InReview,
    Returned,
    Signed,
    Dispatched,
    Paid,
    Expired,
}

impl LookupKind {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Agreement => "Договор",
            Self::Certificate => "Свидетельство",
        }
    }

    /// The states that a record of this kind can have, in the order of the process.
    pub fn get_states(self) -> [LookupState; 5] {
        use LookupState::*;
        match self {
            Self::Agreement => [Received, InReview, Returned, Signed, Paid],
            Self::Certificate => [Received, Processing, Signed, Dispatched, Expired],
        }
    }
}

impl LookupState {
    pub fn get_label(self, kind: LookupKind) -> &'static str {
        match (self, kind) {
            (Self::Received, LookupKind::Agreement) => "Документы получены",
            (Self::Received, LookupKind::Certificate) => "Рапорт получен",
            (Self::Processing, _) => "Свидетельство оформляется",
            (Self::InReview, _) => "Документы на проверке",
            (Self::Returned, _) => "Возвращён на доработку",
            (Self::Signed, LookupKind::Agreement) => "Договор подписан",
            (Self::Signed, LookupKind::Certificate) => "Свидетельство подписано",
            (Self::Dispatched, _) => "Свидетельство отправлено",
            (Self::Paid, _) => "Средства перечислены",
            (Self::Expired, _) => "Срок действия истёк",
        }
    }
}
