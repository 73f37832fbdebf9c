//! The request page's forms other than the reply, and its file links.

use axum::extract::State;
use axum::response::Response;
use axum_extra::extract::Form;
use serde::Deserialize;
use uuid::Uuid;

use super::{fetch_request_id, labels};
use crate::back_office::{CurrentSpecialist, Flash, redirect_with_flash};
use crate::error::{Error, Result};
use crate::help_requests::attachments::serve_attachment;
use crate::help_requests::{
    Actor, HelpRequestState, assign_request, change_state, erase_request, get_request_path,
};
use crate::http::Path;
use crate::state::AppState;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StateForm {
    expected_state: HelpRequestState,
    next_state: HelpRequestState,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct AssigneeForm {
    assignee_id: Option<Uuid>,
}

pub async fn submit_state(
    State(state): State<AppState>,
    specialist: CurrentSpecialist,
    Path(number): Path<i64>,
    Form(form): Form<StateForm>,
) -> Result<Response> {
    let pool = &state.pool;
    let request_id = fetch_request_id(pool, number).await?;
    let result = change_state(
        pool,
        specialist.id,
        request_id,
        form.expected_state,
        form.next_state,
    )
    .await;
    let flash = match result {
        Ok(()) => Flash::success(format!(
            "Новый статус: «{}»",
            labels::get_state_label(&form.next_state)
        )),
        Err(Error::InvalidTransition) => {
            Flash::error("Пока страница была открыта, статус обращения изменился. Показан текущий.")
        }
        Err(error) => return Err(error),
    };
    Ok(redirect_with_flash(&get_request_path(number), flash))
}

pub async fn submit_assignee(
    State(state): State<AppState>,
    Path(number): Path<i64>,
    Form(form): Form<AssigneeForm>,
) -> Result<Response> {
    let request_id = fetch_request_id(&state.pool, number).await?;
    let flash = match assign_request(&state.pool, request_id, form.assignee_id).await {
        Ok(()) if form.assignee_id.is_some() => Flash::success("Ответственный назначен"),
        Ok(()) => Flash::success("Ответственный снят"),
        Err(Error::NotFound) => Flash::error("Этот специалист отключён. Выберите другого."),
        Err(error) => return Err(error),
    };
    Ok(redirect_with_flash(&get_request_path(number), flash))
}

pub async fn submit_erasure(
    State(state): State<AppState>,
    specialist: CurrentSpecialist,
    Path(number): Path<i64>,
) -> Result<Response> {
    let request_id = fetch_request_id(&state.pool, number).await?;
    erase_request(&state.pool, specialist.id, request_id).await?;
    let flash = Flash::success("Персональные данные удалены");
    Ok(redirect_with_flash(&get_request_path(number), flash))
}

pub async fn download_attachment(
    State(state): State<AppState>,
    specialist: CurrentSpecialist,
    Path((number, attachment_id)): Path<(i64, Uuid)>,
) -> Result<Response> {
    let request_id = fetch_request_id(&state.pool, number).await?;
    serve_attachment(
        &state,
        Actor::Specialist(specialist.id),
        request_id,
        attachment_id,
    )
    .await
}
