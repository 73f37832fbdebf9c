//! Properties.

mod editor;
mod feed_fields;
mod flats;
mod form;
mod list;

use axum::routing::{get, post};

use crate::back_office::Routes;

const LIST_PATH: &str = "/back-office/properties";

pub fn create_routes() -> Routes {
    let editor = get(editor::show_form).post(editor::submit_form);
    Routes::new()
        .route(LIST_PATH, get(list::list_properties))
        .route("/back-office/properties/new", editor.clone())
        .route("/back-office/properties/{id}/edit", editor)
        .route(
            "/back-office/properties/{id}/withdraw",
            post(editor::withdraw_property),
        )
        .route(
            "/back-office/properties/{id}/edited-fields/{field}/reset",
            post(feed_fields::reset_edited_field),
        )
}

fn get_editor_url(id: &str) -> String {
    format!("{LIST_PATH}/{id}/edit")
}
