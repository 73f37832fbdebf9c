//! Changes of a help request's state and assignee.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::HelpRequestState;
use super::access::{Actor, LockedRequest, lock_request};
use crate::error::{Error, Result};
use crate::http::DeviceId;

/// Closes the device's request. Closing it again succeeds, so that the app can retry.
pub async fn close_request(pool: &PgPool, device_id: DeviceId, request_id: Uuid) -> Result<()> {
    let actor = Actor::Device(device_id);
    let mut transaction = pool.begin().await?;
    let request = lock_request(&mut transaction, actor, request_id).await?;
    if request.state != HelpRequestState::Closed {
        apply_transition(&mut transaction, actor, &request, HelpRequestState::Closed).await?;
    }
    Ok(transaction.commit().await?)
}

/// Makes a specialist's transition if the request is still in `expected_state`, so that only one
/// of two concurrent transitions succeeds.
pub async fn change_state(
    pool: &PgPool,
    specialist_id: Uuid,
    request_id: Uuid,
    expected_state: HelpRequestState,
    next_state: HelpRequestState,
) -> Result<()> {
    let actor = Actor::Specialist(specialist_id);
    let mut transaction = pool.begin().await?;
    let request = lock_request(&mut transaction, actor, request_id).await?;
    if request.state != expected_state {
        return Err(Error::InvalidTransition);
    }
    apply_transition(&mut transaction, actor, &request, next_state).await?;
    Ok(transaction.commit().await?)
}

/// Sets or clears the assignee. An unknown or disabled specialist is [`Error::NotFound`].
/// The user does not see the assignee, so `updated_at` keeps its value.
pub async fn assign_request(
    pool: &PgPool,
    request_id: Uuid,
    assignee_id: Option<Uuid>,
) -> Result<()> {
    let result = sqlx::query!(
        "UPDATE help_requests SET assignee_id = $2
         WHERE id = $1
             AND ($2::uuid IS NULL OR $2 IN (SELECT id FROM specialists WHERE disabled_at IS NULL))",
        request_id,
        assignee_id,
    )
    .execute(pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(Error::NotFound);
    }
    Ok(())
}

async fn apply_transition(
    transaction: &mut PgConnection,
    actor: Actor,
    request: &LockedRequest,
    next_state: HelpRequestState,
) -> Result<()> {
    if !request
        .state
        .get_next_states(actor.get_author())
        .contains(&next_state)
    {
        return Err(Error::InvalidTransition);
    }
    sqlx::query!(
        "WITH transition AS (
             INSERT INTO help_request_transitions (help_request_id, state, specialist_id)
             VALUES ($1, $2, $3)
             RETURNING at
         )
         UPDATE help_requests SET
             state = $2,
             assignee_id = coalesce(assignee_id, $3),
             updated_at = transition.at,
             ended_at = CASE WHEN $4 THEN transition.at END,
             awaiting_since = CASE WHEN NOT $4 THEN awaiting_since END
         FROM transition WHERE id = $1",
        request.id,
        next_state as HelpRequestState,
        actor.get_specialist_id(),
        next_state.is_ended(),
    )
    .execute(transaction)
    .await?;
    Ok(())
}
