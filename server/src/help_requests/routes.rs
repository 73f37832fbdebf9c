//! The app's help request routes.

use axum::body::HttpBody;
use axum::extract::{DefaultBodyLimit, FromRequest, Request, State};
use axum::http::StatusCode;
use axum::response::Response;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;
use uuid::Uuid;

use super::attachments::{MAX_FILE_BYTES, serve_attachment, store_upload};
use super::create::{NewHelpRequest, create_request};
use super::read::{fetch_request, fetch_requests};
use super::removal::delete_request;
use super::transitions::close_request;
use super::types::{HelpRequest, InsertOutcome};
use super::{Actor, NewReply, add_reply, live};
use crate::error::{Error, Result};
use crate::http::{ClientAddress, DeviceId, Json, Path, Query, RawBody};
use crate::state::AppState;
use crate::validation::Validate;

/// Holds the longest valid body even if every character is escaped.
const MAX_JSON_BYTES: usize = 64 * 1024;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ListParameters {
    /// An alternative to the X-Device-Id header. Prefer the header: proxies log URLs.
    device_id: Option<Uuid>,
}

/// A JPEG, PNG, WebP or PDF file of at most 10 MiB.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
struct AttachmentFile(());

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_help_requests, create_help_request))
        .routes(routes!(delete_help_request))
        .routes(routes!(close_help_request))
        .routes(routes!(create_reply))
        .layer(DefaultBodyLimit::max(MAX_JSON_BYTES))
        .routes(
            routes!(upload_attachment, download_attachment)
                .layer(DefaultBodyLimit::max(MAX_FILE_BYTES)),
        )
        .merge(live::create_routes())
}

/// Lists the device's help requests, most recently updated first.
#[utoipa::path(
    get,
    path = "/help-requests",
    params(ListParameters),
    security(("deviceId" = [])),
    responses((status = OK, body = Vec<HelpRequest>))
)]
async fn list_help_requests(
    State(state): State<AppState>,
    device_id: Option<DeviceId>,
    Query(parameters): Query<ListParameters>,
) -> Result<Json<Vec<HelpRequest>>> {
    let device_id = DeviceId::resolve(device_id, parameters.device_id)?;
    Ok(Json(fetch_requests(&state, device_id).await?))
}

/// Creates a help request. Repeating an `id` returns the stored request with status 200.
#[utoipa::path(
    post,
    path = "/help-requests",
    request_body = NewHelpRequest,
    security(("deviceId" = [])),
    responses((status = CREATED, body = HelpRequest), (status = OK, body = HelpRequest))
)]
async fn create_help_request(
    State(state): State<AppState>,
    device_id: Option<DeviceId>,
    address: ClientAddress,
    Json(input): Json<NewHelpRequest>,
) -> Result<(StatusCode, Json<HelpRequest>)> {
    let device_id = DeviceId::resolve(device_id, input.device_id)?;
    state
        .rate_limits
        .writes
        .check_client(Some(device_id), address)?;
    let (outcome, request) = create_request(&state, device_id, input.validate()?).await?;
    Ok((get_status(outcome), Json(request)))
}

/// Closes a request that is `sent` or `in_review`. Closing a closed request changes nothing.
#[utoipa::path(
    post,
    path = "/help-requests/{id}/close",
    params(("id" = Uuid, Path)),
    security(("deviceId" = [])),
    responses((status = OK, body = HelpRequest))
)]
async fn close_help_request(
    State(state): State<AppState>,
    device_id: DeviceId,
    Path(id): Path<Uuid>,
) -> Result<Json<HelpRequest>> {
    close_request(&state.pool, device_id, id).await?;
    let request = fetch_request(&state, device_id, id)
        .await?
        .ok_or(Error::NotFound)?;
    Ok(Json(request))
}

/// Deletes a closed request with its replies and files.
#[utoipa::path(
    delete,
    path = "/help-requests/{id}",
    params(("id" = Uuid, Path)),
    security(("deviceId" = [])),
    responses((status = NO_CONTENT))
)]
async fn delete_help_request(
    State(state): State<AppState>,
    device_id: DeviceId,
    Path(id): Path<Uuid>,
) -> Result<StatusCode> {
    delete_request(&state.pool, device_id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Adds the user's reply and returns the whole request. Repeating an `id` gives status 200.
#[utoipa::path(
    post,
    path = "/help-requests/{id}/replies",
    params(("id" = Uuid, Path)),
    request_body = NewReply,
    security(("deviceId" = [])),
    responses((status = CREATED, body = HelpRequest), (status = OK, body = HelpRequest))
)]
async fn create_reply(
    State(state): State<AppState>,
    device_id: DeviceId,
    address: ClientAddress,
    Path(id): Path<Uuid>,
    Json(reply): Json<NewReply>,
) -> Result<(StatusCode, Json<HelpRequest>)> {
    state
        .rate_limits
        .writes
        .check_client(Some(device_id), address)?;
    let outcome = add_reply(&state.pool, Actor::Device(device_id), id, reply).await?;
    let request = fetch_request(&state, device_id, id)
        .await?
        .ok_or(Error::NotFound)?;
    Ok((get_status(outcome), Json(request)))
}

/// Uploads one file for a later reply to reference. Repeating an `attachmentId` changes nothing.
#[utoipa::path(
    put,
    path = "/help-requests/{id}/attachments/{attachmentId}",
    params(("id" = Uuid, Path), ("attachmentId" = Uuid, Path)),
    request_body(content = inline(AttachmentFile), content_type = "application/octet-stream"),
    security(("deviceId" = [])),
    responses((status = NO_CONTENT))
)]
async fn upload_attachment(
    State(state): State<AppState>,
    device_id: DeviceId,
    address: ClientAddress,
    Path((id, attachment_id)): Path<(Uuid, Uuid)>,
    request: Request,
) -> Result<StatusCode> {
    // The body is read only within the rate limit and the capacity.
    state
        .rate_limits
        .writes
        .check_client(Some(device_id), address)?;
    let content_length = request.body().size_hint().exact();
    let _permit = state.capacity.reserve_upload(content_length)?;
    let RawBody(content) = RawBody::from_request(request, &state).await?;
    store_upload(&state, Actor::Device(device_id), id, attachment_id, content).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Downloads a file of one of the request's replies.
#[utoipa::path(
    get,
    path = "/help-requests/{id}/attachments/{attachmentId}",
    params(("id" = Uuid, Path), ("attachmentId" = Uuid, Path)),
    security(("deviceId" = [])),
    responses((status = OK, content(
        (inline(AttachmentFile) = "image/jpeg"),
        (inline(AttachmentFile) = "image/png"),
        (inline(AttachmentFile) = "image/webp"),
        (inline(AttachmentFile) = "application/pdf"),
    )))
)]
async fn download_attachment(
    State(state): State<AppState>,
    device_id: DeviceId,
    Path((id, attachment_id)): Path<(Uuid, Uuid)>,
) -> Result<Response> {
    serve_attachment(&state, Actor::Device(device_id), id, attachment_id).await
}

fn get_status(outcome: InsertOutcome) -> StatusCode {
    match outcome {
        InsertOutcome::Created => StatusCode::CREATED,
        InsertOutcome::AlreadyStored => StatusCode::OK,
    }
}
