//! The steps of an import: an upload is previewed, then applied or cancelled.

use askama::Template;
use axum::extract::multipart::MultipartError;
use axum::extract::{Multipart, State};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Redirect, Response};
use axum_extra::TypedHeader;
use axum_extra::headers::ContentLength;
use bytes::Bytes;
use uuid::Uuid;

use super::messages::{describe_applied_report, describe_rejection, describe_skip_reason};
use super::overview::OverviewPage;
use super::uploads::{discard_upload, fetch_upload, store_upload};
use super::{KindQuery, MAX_BODY_BYTES, get_overview_url};
use crate::back_office::{
    Flash, FormState, Layout, filters, redirect_with_flash, render_page, render_refused_form,
};
use crate::error::{Error, Result};
use crate::http::{Path, Query};
use crate::imports::{
    ImportError, ImportFile, ImportKind, Mode, Outcome, Rejection, Report, Subject, import_file,
};
use crate::state::AppState;

const FILE_FIELD: &str = "file";
const FEED_NAME_FIELD: &str = "feedName";
const MAX_SHOWN_ENTRIES: usize = 100;
const INCOMPLETE_PROPERTIES_URL: &str = "/back-office/properties?status=incomplete";

#[derive(Template)]
#[template(path = "back_office/imports/preview.html")]
struct PreviewPage {
    layout: Layout,
    kind: ImportKind,
    form: FormState,
    report: Report,
    /// `None` if there is nothing to apply.
    upload_id: Option<Uuid>,
}

pub async fn preview_upload(
    State(state): State<AppState>,
    layout: Layout,
    Query(KindQuery { kind }): Query<KindQuery>,
    content_length: Option<TypedHeader<ContentLength>>,
    multipart: Multipart,
) -> Result<Response> {
    let mut form = FormState::default();
    let preview = match content_length {
        Some(TypedHeader(ContentLength(length))) if length > MAX_BODY_BYTES as u64 => {
            Err(Rejection::FileTooLarge.into())
        }
        _ => create_preview(&state, kind, multipart, &mut form).await,
    };
    match preview {
        Ok((report, upload_id)) => render_page(&PreviewPage {
            layout,
            kind,
            form,
            report,
            upload_id,
        }),
        Err(ImportError::Rejected(rejection)) => {
            let mut page = OverviewPage::fetch(&state, layout, kind).await?;
            page.form = form;
            add_rejection(&mut page, rejection);
            render_refused_form(&page)
        }
        Err(ImportError::Server(error)) => Err(error),
    }
}

async fn create_preview(
    state: &AppState,
    kind: ImportKind,
    multipart: Multipart,
    form: &mut FormState,
) -> Result<(Report, Option<Uuid>), ImportError> {
    let bytes = read_upload(multipart, form).await?;
    let file = create_import_file(kind, bytes.clone(), form);
    let report = import_file(&state.pool, file, Mode::Preview).await?;
    if !report.has_changes() {
        return Ok((report, None));
    }
    let upload_id = store_upload(&state.file_store, bytes)
        .await
        .map_err(Error::from)?;
    Ok((report, Some(upload_id)))
}

/// Returns the file's contents, and puts its name and the feed name into `form`.
async fn read_upload(
    mut multipart: Multipart,
    form: &mut FormState,
) -> Result<Bytes, MultipartError> {
    let mut bytes = Bytes::new();
    while let Some(field) = multipart.next_field().await? {
        match field.name() {
            Some(FILE_FIELD) => {
                form.set_value(FILE_FIELD, field.file_name().unwrap_or_default());
                bytes = field.bytes().await?;
            }
            Some(FEED_NAME_FIELD) => form.set_value(FEED_NAME_FIELD, field.text().await?),
            _ => {}
        }
    }
    Ok(bytes)
}

impl From<MultipartError> for ImportError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Rejection::FileTooLarge.into(),
            _ => Self::Server(error.into()),
        }
    }
}

fn create_import_file(kind: ImportKind, bytes: Bytes, form: &FormState) -> ImportFile {
    ImportFile {
        kind,
        bytes,
        feed_name: form.get_value(FEED_NAME_FIELD).to_owned(),
    }
}

fn add_rejection(page: &mut OverviewPage, rejection: Rejection) {
    if page.form.has_value(FILE_FIELD, "") {
        page.form.add_error(FILE_FIELD, "Выберите файл.");
    }
    let field = match rejection {
        Rejection::FeedNameRequired | Rejection::FeedNameTooLong => FEED_NAME_FIELD,
        _ => FILE_FIELD,
    };
    page.form.add_error(field, describe_rejection(&rejection));
    if let Rejection::InvalidRows(row_errors) = rejection {
        page.row_errors = row_errors;
    }
}

/// Compares the file with the database again, so changes made since the preview are not lost.
pub async fn apply_upload(
    State(state): State<AppState>,
    Path(upload_id): Path<Uuid>,
    Query(KindQuery { kind }): Query<KindQuery>,
    form: FormState,
) -> Result<Response> {
    let overview_url = get_overview_url(kind);
    let Some(bytes) = fetch_upload(&state.file_store, upload_id).await? else {
        let message = "Этот импорт уже применён, отменён или устарел. Чтобы проверить данные, загрузите файл ещё раз.";
        return Ok(redirect_with_flash(&overview_url, Flash::error(message)));
    };
    let report = match import_file(
        &state.pool,
        create_import_file(kind, bytes, &form),
        Mode::Apply,
    )
    .await
    {
        Ok(report) => report,
        Err(ImportError::Rejected(rejection)) => {
            return Ok(redirect_with_flash(
                &overview_url,
                Flash::error(describe_rejection(&rejection)),
            ));
        }
        Err(ImportError::Server(error)) => return Err(error),
    };
    discard_upload(&state.file_store, upload_id).await;

    let has_new_drafts = kind == ImportKind::Feed && report.get_count(Outcome::Added) > 0;
    let next_url = if has_new_drafts {
        INCOMPLETE_PROPERTIES_URL
    } else {
        &overview_url
    };
    Ok(redirect_with_flash(
        next_url,
        Flash::success(describe_applied_report(&report)),
    ))
}

pub async fn cancel_upload(
    State(state): State<AppState>,
    Path(upload_id): Path<Uuid>,
    Query(KindQuery { kind }): Query<KindQuery>,
) -> Response {
    discard_upload(&state.file_store, upload_id).await;
    Redirect::to(&get_overview_url(kind)).into_response()
}
