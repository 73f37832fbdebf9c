//! The association's details.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use axum::routing::get;

use crate::association::{Association, fetch_association, save_association};
use crate::back_office::format::format_phone;
use crate::back_office::{
    Flash, FormState, Layout, Routes, redirect_with_flash, render_page, render_refused_form,
};
use crate::error::Result;
use crate::state::AppState;
use crate::validation::Valid;

const FORM_PATH: &str = "/back-office/association";

#[derive(Template)]
#[template(path = "back_office/association.html")]
struct FormPage {
    layout: Layout,
    form: FormState,
}

pub fn create_routes() -> Routes {
    Routes::new().route(FORM_PATH, get(show_form).post(submit_form))
}

async fn show_form(State(state): State<AppState>, layout: Layout) -> Result<Response> {
    let form = create_form(fetch_association(&state.pool).await?);
    render_page(&FormPage { layout, form })
}

async fn submit_form(
    State(state): State<AppState>,
    layout: Layout,
    mut form: FormState,
) -> Result<Response> {
    form.merge_stored_values(create_form(fetch_association(&state.pool).await?));
    let Some(association) = parse_form(&mut form) else {
        return render_refused_form(&FormPage { layout, form });
    };
    save_association(&state.pool, &association).await?;
    Ok(redirect_with_flash(
        FORM_PATH,
        Flash::success("Сведения сохранены"),
    ))
}

fn create_form(association: Association) -> FormState {
    FormState::from([
        ("name", association.name.unwrap_or_default()),
        (
            "hotlinePhone",
            format_phone(&association.hotline_phone.unwrap_or_default()),
        ),
        (
            "contactEmail",
            association.contact_email.unwrap_or_default(),
        ),
        ("privacyText", association.privacy_text.unwrap_or_default()),
    ])
    .with_baseline()
}

fn parse_form(form: &mut FormState) -> Option<Valid<Association>> {
    let association = Association {
        name: Some(form.get_value("name").to_owned()),
        hotline_phone: Some(form.get_value("hotlinePhone").to_owned()),
        contact_email: Some(form.get_value("contactEmail").to_owned()),
        privacy_text: Some(form.get_value("privacyText").to_owned()),
    };
    form.validate_input(association)
}
