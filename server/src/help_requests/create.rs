//! Stores a new help request.

use chrono::{DateTime, Datelike, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::read::fetch_request;
use super::replies::MAX_USER_TEXT_LENGTH;
use super::types::{HelpRequest, InsertOutcome, StateChange};
use super::{HelpRequestState, HelpRequestType, INBOX_PATH};
use crate::error::{Error, Result};
use crate::http::DeviceId;
use crate::state::AppState;
use crate::validation::{
    FieldErrorCode, FieldErrors, LAWYER_TEXT_LENGTH, PERSON_NAME_LENGTH, PhoneNumber, Valid,
    Validate,
};

const MAX_PROPERTY_ID_LENGTH: usize = 64;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewHelpRequest {
    /// The idempotency key. The server generates one if it is absent.
    pub id: Option<Uuid>,
    /// An alternative to the X-Device-Id header.
    pub device_id: Option<Uuid>,
    pub r#type: HelpRequestType,
    pub name: String,
    pub phone: String,
    /// May be empty unless `type` is `lawyer`.
    #[serde(default)]
    pub text: String,
    pub property_id: Option<String>,
    pub consented_at: Option<DateTime<Utc>>,
}

impl Validate for NewHelpRequest {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        errors.check_text("name", &mut self.name, PERSON_NAME_LENGTH);
        if let Some(phone) = errors.check_result("phone", self.phone.parse::<PhoneNumber>()) {
            self.phone = phone.into();
        }
        let text_length = match self.r#type {
            HelpRequestType::Lawyer => LAWYER_TEXT_LENGTH,
            HelpRequestType::Mortgage | HelpRequestType::Repeat => 0..=MAX_USER_TEXT_LENGTH,
        };
        errors.check_text("text", &mut self.text, text_length);
        errors.check_optional_text("propertyId", &mut self.property_id, MAX_PROPERTY_ID_LENGTH);
        if let Some(consented_at) = self.consented_at {
            // A phone's clock can be wrong, so any year of RFC 3339 is accepted except the last,
            // whose leap second would be stored as year 10000.
            errors.check_range("consentedAt", consented_at.year(), 1..=9998);
        }
    }
}

/// Stores the request and queues its mail, or returns the stored request that has the same `id`.
pub async fn create_request(
    state: &AppState,
    device_id: DeviceId,
    input: Valid<NewHelpRequest>,
) -> Result<(InsertOutcome, HelpRequest)> {
    let input = input.into_inner();
    let id = input.id.unwrap_or_else(Uuid::new_v4);
    // One statement takes one round trip; a transaction around `mail::enqueue_mail` would take four.
    let inserted = sqlx::query!(
        "WITH request AS (
             INSERT INTO help_requests
                 (id, device_id, type, name, phone, text, consented_at, property_id, property_name)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, (SELECT name FROM properties WHERE id = $8))
             ON CONFLICT (id) DO NOTHING
             RETURNING number, property_name, consented_at, created_at
         ), mail AS (
             INSERT INTO mail_outbox (subject, body, link_path)
             SELECT 'Новое обращение № ' || number, $9, $10 || '/' || number FROM request
         )
         SELECT * FROM request",
        id,
        device_id.0,
        input.r#type as HelpRequestType,
        input.name,
        input.phone,
        input.text,
        input.consented_at,
        input.property_id,
        input.r#type.get_label(),
        INBOX_PATH,
    )
    .fetch_optional(&state.pool)
    .await
    .map_err(convert_insert_error)?;

    let Some(inserted) = inserted else {
        let stored = fetch_request(state, device_id, id)
            .await?
            .ok_or(Error::IdConflict)?;
        return Ok((InsertOutcome::AlreadyStored, stored));
    };
    let request = HelpRequest {
        id,
        number: inserted.number,
        device_id: device_id.0,
        r#type: input.r#type,
        name: input.name,
        phone: input.phone,
        text: input.text,
        property_id: input.property_id,
        property_name: inserted.property_name,
        state: HelpRequestState::Sent,
        state_history: vec![StateChange::initial(inserted.created_at)],
        replies: Vec::new(),
        consented_at: inserted.consented_at,
        created_at: inserted.created_at,
        updated_at: inserted.created_at,
        files_expire_at: None,
        file_retention_days: state.settings.file_retention_days,
    };
    Ok((InsertOutcome::Created, request))
}

fn convert_insert_error(error: sqlx::Error) -> Error {
    match error
        .as_database_error()
        .and_then(|error| error.constraint())
    {
        Some("help_requests_property_id_fkey") => {
            FieldErrors::single("propertyId", FieldErrorCode::NotFound).into()
        }
        _ => error.into(),
    }
}
