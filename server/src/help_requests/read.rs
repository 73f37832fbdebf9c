//! Reads a device's help requests, with their history and replies, in one query.

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::attachments::get_expiry_time;
use super::types::{HelpRequest, Reply, StateChange};
use super::{HelpRequestState, HelpRequestType};
use crate::error::Result;
use crate::http::DeviceId;
use crate::state::AppState;

struct RequestRow {
    id: Uuid,
    number: i64,
    request_type: HelpRequestType,
    name: String,
    phone: String,
    text: String,
    property_id: Option<String>,
    property_name: Option<String>,
    state: HelpRequestState,
    consented_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
    updated_at: DateTime<Utc>,
    ended_at: Option<DateTime<Utc>>,
    transitions: Json<Vec<StateChange>>,
    replies: Json<Vec<Reply>>,
}

/// Returns the device's requests, most recently updated first.
pub async fn fetch_requests(state: &AppState, device_id: DeviceId) -> Result<Vec<HelpRequest>> {
    fetch_matching_requests(state, device_id, None).await
}

pub async fn fetch_request(
    state: &AppState,
    device_id: DeviceId,
    request_id: Uuid,
) -> Result<Option<HelpRequest>> {
    Ok(fetch_matching_requests(state, device_id, Some(request_id))
        .await?
        .pop())
}

async fn fetch_matching_requests(
    state: &AppState,
    device_id: DeviceId,
    request_id: Option<Uuid>,
) -> Result<Vec<HelpRequest>> {
    let rows = sqlx::query_as!(
        RequestRow,
        r#"SELECT id, number, type AS "request_type: _", name, phone, text, property_id, property_name,
               state AS "state: _", consented_at, created_at, updated_at, ended_at,
               to_json(ARRAY(
                   SELECT json_build_object('state', state, 'at', at)
                   FROM help_request_transitions WHERE help_request_id = request.id ORDER BY at
               )) AS "transitions!: _",
               to_json(ARRAY(
                   SELECT json_build_object(
                       'id', id, 'author', author, 'text', text, 'at', at, 'attachments', attachments
                   )
                   FROM replies_with_attachments WHERE help_request_id = request.id ORDER BY at
               )) AS "replies!: _"
           FROM help_requests AS request
           WHERE device_id = $1 AND ($2::uuid IS NULL OR id = $2)
           ORDER BY updated_at DESC"#,
        device_id.0,
        request_id,
    )
    .fetch_all(&state.pool)
    .await?;

    let file_retention_days = state.settings.file_retention_days;
    Ok(rows
        .into_iter()
        .map(|row| row.into_request(device_id, file_retention_days))
        .collect())
}

impl RequestRow {
    fn into_request(self, device_id: DeviceId, file_retention_days: u16) -> HelpRequest {
        let mut state_history = vec![StateChange::initial(self.created_at)];
        state_history.extend(self.transitions.0);
        HelpRequest {
            id: self.id,
            number: self.number,
            device_id: device_id.0,
            r#type: self.request_type,
            name: self.name,
            phone: self.phone,
            text: self.text,
            property_id: self.property_id,
            property_name: self.property_name,
            state: self.state,
            state_history,
            replies: self.replies.0,
            consented_at: self.consented_at,
            created_at: self.created_at,
            updated_at: self.updated_at,
            files_expire_at: self
                .ended_at
                .map(|ended_at| get_expiry_time(ended_at, file_retention_days)),
            file_retention_days,
        }
    }
}
