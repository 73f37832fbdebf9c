//! The specialist's reply form.

use axum::extract::multipart::Field;
use axum::extract::{Multipart, State};
use axum::response::{IntoResponse, Response};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::{detail, fetch_request_id};
use crate::back_office::{Flash, FormState, Layout, redirect_with_flash, render_page};
use crate::error::{Error, Result};
use crate::help_requests::attachments::{MAX_FILE_BYTES, store_upload};
use crate::help_requests::{
    Actor, MAX_FILES_PER_REPLY, NewAttachment, NewReply, add_reply, get_request_path,
};
use crate::http::Path;
use crate::state::AppState;
use crate::validation::{FieldErrorCode, FieldErrors};

/// Far above a valid form: a browser shows the refusal only if its whole upload was read.
/// Bytes beyond the file limits are discarded as they arrive.
pub const MAX_BODY_BYTES: usize = 1024 * 1024 * 1024;

#[derive(Default)]
struct Submission {
    form_id: String,
    text: String,
    files: Vec<SubmittedFile>,
}

struct SubmittedFile {
    name: String,
    content: Vec<u8>,
}

struct Refusal {
    error: Error,
    /// The file whose upload failed; empty if the cause is not one file.
    file_name: String,
}

impl From<Error> for Refusal {
    fn from(error: Error) -> Self {
        Self {
            error,
            file_name: String::new(),
        }
    }
}

pub async fn submit_reply(
    State(state): State<AppState>,
    layout: Layout,
    Path(number): Path<i64>,
    multipart: Multipart,
) -> Result<Response> {
    let submission = read_submission(multipart).await?;
    let mut form = FormState::default();
    form.set_value("text", &submission.text);

    let request_id = fetch_request_id(&state.pool, number).await?;
    let actor = Actor::Specialist(layout.specialist.id);
    let Err(refusal) = save_submission(&state, actor, request_id, submission).await else {
        let path = format!("{}#last-reply", get_request_path(number));
        return Ok(redirect_with_flash(
            &path,
            Flash::success("Ответ отправлен"),
        ));
    };

    let status = refusal.error.get_status();
    let (field, message) = describe_refusal(refusal)?;
    form.add_error(field, message);
    let page = detail::fetch_page(&state, layout, number, form).await?;
    Ok((status, render_page(&page)?).into_response())
}

/// Keeps at most one file and one chunk more than the limits allow, which suffices to refuse them.
async fn read_submission(mut multipart: Multipart) -> Result<Submission> {
    let mut submission = Submission::default();
    while let Some(field) = multipart.next_field().await? {
        match field.name() {
            Some("formId") => submission.form_id = read_text(field).await?,
            Some("text") => submission.text = read_text(field).await?.replace("\r\n", "\n"),
            Some("files") if submission.files.len() <= MAX_FILES_PER_REPLY => {
                // Browsers escape a quotation mark in a file name, but not a percent sign.
                let name = field.file_name().unwrap_or_default().replace("%22", "\"");
                // A file input with no selection submits one part without a file name.
                if !name.is_empty() {
                    submission.files.push(SubmittedFile {
                        name,
                        content: read_bytes(field).await?,
                    });
                }
            }
            _ => {}
        }
    }
    Ok(submission)
}

async fn read_text(field: Field<'_>) -> Result<String> {
    Ok(String::from_utf8_lossy(&read_bytes(field).await?).into_owned())
}

async fn read_bytes(mut field: Field<'_>) -> Result<Vec<u8>> {
    let mut content = Vec::new();
    while let Some(chunk) = field.chunk().await? {
        if content.len() <= MAX_FILE_BYTES {
            content.extend_from_slice(&chunk);
        }
    }
    Ok(content)
}

async fn save_submission(
    state: &AppState,
    actor: Actor,
    request_id: Uuid,
    submission: Submission,
) -> Result<(), Refusal> {
    if submission.files.len() > MAX_FILES_PER_REPLY {
        return Err(
            Error::from(FieldErrors::single("attachments", FieldErrorCode::TooMany)).into(),
        );
    }
    let reply_id = derive_reply_id(&submission);
    let mut attachments = Vec::new();
    for SubmittedFile {
        name: file_name,
        content,
    } in submission.files
    {
        let id = Uuid::new_v4();
        match store_upload(state, actor, request_id, id, content.into()).await {
            Ok(()) => attachments.push(NewAttachment { id, file_name }),
            Err(error) => return Err(Refusal { error, file_name }),
        }
    }
    let reply = NewReply {
        id: Some(reply_id),
        text: submission.text,
        attachments,
    };
    add_reply(&state.pool, actor, request_id, reply).await?;
    Ok(())
}

/// A repeated submission has the same ID and is stored once. A form that was edited after
/// the browser's Back button has a new ID, so its text is not mistaken for a repetition.
fn derive_reply_id(submission: &Submission) -> Uuid {
    let mut hasher = Sha256::new()
        .chain_update(&submission.form_id)
        .chain_update(&submission.text);
    for file in &submission.files {
        hasher.update(&file.name);
        hasher.update(&file.content);
    }
    let digest = hasher.finalize();
    Uuid::from_bytes(std::array::from_fn(|index| digest[index]))
}

/// Returns the form field and its message, or the error itself if the form cannot show it.
fn describe_refusal(Refusal { error, file_name }: Refusal) -> Result<(&'static str, String)> {
    Ok(match error {
        Error::PayloadTooLarge => ("files", format!("Файл «{file_name}» больше 10 МБ")),
        Error::UnsupportedMediaType => (
            "files",
            format!("Файл «{file_name}» не подходит: нужен PDF, JPEG, PNG или WebP"),
        ),
        Error::FileStore(error) => {
            tracing::error!(%error, "cannot store a specialist's attachment");
            (
                "files",
                "Хранилище файлов недоступно. Повторите через минуту".into(),
            )
        }
        Error::RequestEnded => ("text", "Обращение уже не принимает сообщения".into()),
        Error::Validation(errors) => match (errors.get("text"), errors.get("attachments")) {
            (Some(FieldErrorCode::Required), _) => {
                ("text", "Напишите ответ или прикрепите файл".into())
            }
            (Some(_), _) => (
                "text",
                "Ответ длиннее 10 000 знаков. Разделите его на части".into(),
            ),
            (_, Some(FieldErrorCode::TooMany)) => ("files", "Можно прикрепить до 10 файлов".into()),
            _ => (
                "files",
                "Имя файла должно быть не длиннее 255 знаков".into(),
            ),
        },
        error => return Err(error),
    })
}
