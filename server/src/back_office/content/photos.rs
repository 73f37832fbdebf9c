//! The photos of a form. A file is uploaded as soon as it is chosen and the form holds only its
//! ID, so a refused form keeps its photos.

use std::collections::HashSet;

use askama::Template;
use axum::extract::{DefaultBodyLimit, State};
use axum::response::Response;
use axum::routing::post;

use crate::back_office::{FormState, Routes, render_page};
use crate::error::Result;
use crate::files::{MAX_PHOTO_BYTES, store_photo};
use crate::http::RawBody;
use crate::state::AppState;
use crate::validation::RecordId;

#[derive(Template)]
#[template(path = "back_office/photo.html")]
struct PhotoFragment {
    photo_id: String,
}

pub fn create_routes() -> Routes {
    Routes::new().route(
        "/back-office/photos",
        post(upload_photo).layer(DefaultBodyLimit::max(MAX_PHOTO_BYTES)),
    )
}

/// Stores the image in the body and returns the list item to add to the form.
async fn upload_photo(State(state): State<AppState>, RawBody(image): RawBody) -> Result<Response> {
    render_page(&PhotoFragment {
        photo_id: store_photo(&state.pool, &state.file_store, image).await?,
    })
}

/// Returns the distinct photo IDs in the form's order.
pub fn parse_photo_ids(form: &mut FormState) -> Vec<String> {
    let mut photo_ids = form.get_values("photos").to_vec();
    let mut seen_ids = HashSet::new();
    photo_ids.retain(|id| seen_ids.insert(id.clone()));
    if photo_ids
        .iter()
        .any(|id| RecordId::try_from(id.clone()).is_err())
    {
        form.add_error("photos", "Загрузите фото заново");
    }
    photo_ids
}
