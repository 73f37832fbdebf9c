//! The details of the association behind the app.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::content_cache::{Content, serve_content};
use crate::error::Result;
use crate::records::SaveOutcome;
use crate::state::AppState;
use crate::validation::{FieldErrorCode, FieldErrors, PhoneNumber, Valid, Validate};

/// Each field is null until the association fills it in.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields, rename_all = "camelCase")]
pub struct Association {
    #[schema(required = true)]
    pub name: Option<String>,
    /// Eleven digits starting with 7.
    #[schema(required = true)]
    pub hotline_phone: Option<String>,
    /// Markdown.
    #[schema(required = true)]
    pub privacy_text: Option<String>,
    #[schema(required = true)]
    pub contact_email: Option<String>,
}

impl Validate for Association {
    fn check_fields(&mut self, errors: &mut FieldErrors) {
        errors.check_optional_text("name", &mut self.name, 200);
        errors.check_optional_text("hotlinePhone", &mut self.hotline_phone, 40);
        errors.check_optional_text("privacyText", &mut self.privacy_text, 50_000);
        errors.check_optional_text("contactEmail", &mut self.contact_email, 254);
        if let Some(phone) = &self.hotline_phone {
            let phone = errors.check_result("hotlinePhone", phone.parse::<PhoneNumber>());
            self.hotline_phone = phone.map(String::from);
        }
        if let Some(email) = &self.contact_email
            && email.parse::<lettre::Address>().is_err()
        {
            errors.add("contactEmail", FieldErrorCode::InvalidFormat);
        }
    }
}

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_association))
}

/// Returns the association's details.
#[utoipa::path(
    get,
    path = "/association",
    responses((status = OK, body = Association), (status = NOT_MODIFIED))
)]
async fn get_association(State(state): State<AppState>, headers: HeaderMap) -> Result<Response> {
    serve_content(&state, Content::Association, &headers).await
}

pub async fn fetch_association(executor: impl PgExecutor<'_>) -> sqlx::Result<Association> {
    sqlx::query_as!(
        Association,
        "SELECT name, hotline_phone, privacy_text, contact_email FROM association"
    )
    .fetch_one(executor)
    .await
}

pub async fn save_association(
    executor: impl PgExecutor<'_>,
    association: &Valid<Association>,
) -> Result<SaveOutcome> {
    let result = sqlx::query!(
        "UPDATE association SET name = $1, hotline_phone = $2, privacy_text = $3, contact_email = $4
         WHERE (name, hotline_phone, privacy_text, contact_email) IS DISTINCT FROM ($1, $2, $3, $4)",
        association.name,
        association.hotline_phone,
        association.privacy_text,
        association.contact_email,
    )
    .execute(executor)
    .await?;
    Ok(if result.rows_affected() == 0 {
        SaveOutcome::Unchanged
    } else {
        SaveOutcome::Changed
    })
}
