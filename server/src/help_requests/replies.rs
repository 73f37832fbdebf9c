//! Replies from the user and from specialists.

use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::{Actor, LockedRequest, lock_request};
use super::attachments::sanitize_file_name;
use super::types::InsertOutcome;
use super::{Author, get_request_path};
use crate::error::{Error, Result};
use crate::mail::{self, Mail};
use crate::validation::{FieldErrorCode, FieldErrors};

pub const MAX_USER_TEXT_LENGTH: usize = 2000;
const MAX_SPECIALIST_TEXT_LENGTH: usize = 10_000;
pub const MAX_FILES_PER_REPLY: usize = 10;
const MAX_FILE_NAME_LENGTH: usize = 255;
const MAX_USER_REPLIES_PER_REQUEST: i64 = 500;

#[derive(Deserialize, ToSchema)]
pub struct NewReply {
    /// The idempotency key. The server generates one if it is absent.
    pub id: Option<Uuid>,
    /// May be empty only if `attachments` is not.
    #[serde(default)]
    pub text: String,
    #[serde(default)]
    pub attachments: Vec<NewAttachment>,
}

/// A reference to an uploaded file.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAttachment {
    pub id: Uuid,
    pub file_name: String,
}

impl NewReply {
    fn check_fields(&mut self, author: Author) -> Result<(), FieldErrors> {
        let min_length = if self.attachments.is_empty() { 1 } else { 0 };
        let max_length = match author {
            Author::User => MAX_USER_TEXT_LENGTH,
            Author::Specialist => MAX_SPECIALIST_TEXT_LENGTH,
        };
        let mut errors = FieldErrors::default();
        errors.check_text("text", &mut self.text, min_length..=max_length);
        if self.attachments.len() > MAX_FILES_PER_REPLY {
            errors.add("attachments", FieldErrorCode::TooMany);
        }
        for attachment in &mut self.attachments {
            attachment.file_name = sanitize_file_name(&attachment.file_name);
            errors.check_text(
                "attachments",
                &mut attachment.file_name,
                1..=MAX_FILE_NAME_LENGTH,
            );
        }
        errors.into_result()
    }
}

/// Validates and stores a reply with all its attachments, or stores nothing.
pub async fn add_reply(
    pool: &PgPool,
    actor: Actor,
    request_id: Uuid,
    mut reply: NewReply,
) -> Result<InsertOutcome> {
    reply.check_fields(actor.get_author())?;
    let reply_id = reply.id.unwrap_or_else(Uuid::new_v4);

    let mut transaction = pool.begin().await?;
    let request = lock_request(&mut transaction, actor, request_id).await?;
    let inserted_at = sqlx::query_scalar!(
        "INSERT INTO replies (help_request_id, id, specialist_id, text) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING
         RETURNING at",
        request_id,
        reply_id,
        actor.get_specialist_id(),
        reply.text,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    // A retry succeeds even if the request has ended since the first attempt.
    let Some(inserted_at) = inserted_at else {
        return Ok(InsertOutcome::AlreadyStored);
    };
    if request.state.is_ended() {
        return Err(Error::RequestEnded);
    }

    link_attachments(&mut transaction, request_id, reply_id, &reply.attachments).await?;
    if actor.get_author() == Author::User {
        check_reply_count(&mut transaction, request_id).await?;
        mail::enqueue_mail(&mut *transaction, &create_reply_mail(&request)).await?;
    }
    sqlx::query!(
        "UPDATE help_requests SET
             updated_at = $2,
             assignee_id = coalesce(assignee_id, $3),
             awaiting_since = CASE WHEN $3 IS NULL THEN coalesce(awaiting_since, $2) END
         WHERE id = $1",
        request_id,
        inserted_at,
        actor.get_specialist_id(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(InsertOutcome::Created)
}

async fn link_attachments(
    transaction: &mut PgConnection,
    request_id: Uuid,
    reply_id: Uuid,
    attachments: &[NewAttachment],
) -> Result<()> {
    for (position, attachment) in (0..).zip(attachments) {
        let result = sqlx::query!(
            "UPDATE attachments SET reply_id = $3, position = $4, file_name = $5
             WHERE help_request_id = $1 AND id = $2 AND reply_id IS NULL",
            request_id,
            attachment.id,
            reply_id,
            position,
            attachment.file_name,
        )
        .execute(&mut *transaction)
        .await?;
        if result.rows_affected() == 0 {
            return Err(FieldErrors::single("attachments", FieldErrorCode::NotFound).into());
        }
    }
    Ok(())
}

async fn check_reply_count(transaction: &mut PgConnection, request_id: Uuid) -> Result<()> {
    let reply_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM replies
           WHERE help_request_id = $1 AND specialist_id IS NULL"#,
        request_id,
    )
    .fetch_one(transaction)
    .await?;
    if reply_count > MAX_USER_REPLIES_PER_REQUEST {
        return Err(FieldErrors::single("text", FieldErrorCode::TooMany).into());
    }
    Ok(())
}

fn create_reply_mail(request: &LockedRequest) -> Mail {
    Mail {
        subject: format!("Новое сообщение в обращении № {}", request.number),
        body: request.request_type.get_label().to_owned(),
        link_path: get_request_path(request.number),
    }
}
