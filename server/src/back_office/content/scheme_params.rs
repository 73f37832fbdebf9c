//! The scheme's yearly parameters.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use axum::routing::{get, post};
use chrono::Datelike;
use sqlx::PgPool;

use super::EditorPath;
use crate::back_office::form::values;
use crate::back_office::format::format_number;
use crate::back_office::{
    Flash, FormState, Layout, Routes, filters, redirect_with_flash, render_page,
    render_refused_form,
};
use crate::calendar::get_moscow_today;
use crate::error::{Error, Result};
use crate::http::Path;
use crate::offers::{
    DEFAULT_MAX_AGE_YEARS, DEFAULT_MIN_MEMBERSHIP_YEARS, RecordOrigin, SchemeParams,
    fetch_current_scheme_params, save_scheme_params,
};
use crate::records::SaveOutcome;
use crate::state::AppState;
use crate::validation::Valid;

const LIST_PATH: &str = "/back-office/scheme-params";

struct StoredParams {
    year: i32,
    annual_contribution_rub: i64,
    max_age_years: i32,
    min_membership_years: i32,
    origin: RecordOrigin,
}

#[derive(Template)]
#[template(path = "back_office/scheme_params/list.html")]
struct ListPage {
    layout: Layout,
    rows: Vec<StoredParams>,
    current_year: Option<i32>,
}

#[derive(Template)]
#[template(path = "back_office/scheme_params/form.html")]
struct FormPage {
    layout: Layout,
    form: FormState,
    stored: Option<StoredParams>,
}

pub fn create_routes() -> Routes {
    Routes::new()
        .route(LIST_PATH, get(list_params))
        .route(
            "/back-office/scheme-params/new",
            get(show_form).post(submit_form),
        )
        .route(
            "/back-office/scheme-params/{id}/edit",
            get(show_form).post(submit_form),
        )
        .route(
            "/back-office/scheme-params/{id}/delete",
            post(delete_params),
        )
}

async fn list_params(State(state): State<AppState>, layout: Layout) -> Result<Response> {
    let rows = fetch_all_params(&state.pool).await?;
    let current_year = fetch_current_scheme_params(&state.pool, get_moscow_today())
        .await?
        .map(|params| params.year);
    render_page(&ListPage {
        layout,
        rows,
        current_year,
    })
}

async fn show_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath<i32>>,
    layout: Layout,
) -> Result<Response> {
    let stored = fetch_stored_params(&state.pool, path).await?;
    let form = match &stored {
        Some(stored) => create_form(stored),
        None => create_blank_form(fetch_all_params(&state.pool).await?.first()),
    };
    render_page(&FormPage {
        layout,
        form,
        stored,
    })
}

async fn submit_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath<i32>>,
    layout: Layout,
    mut form: FormState,
) -> Result<Response> {
    let stored = fetch_stored_params(&state.pool, path).await?;
    if let Some(stored) = &stored {
        form.merge_stored_values(create_form(stored));
        form.set_value("year", stored.year);
    }
    let Some(params) = parse_form(&mut form) else {
        return render_refused_form(&FormPage {
            layout,
            form,
            stored,
        });
    };
    let mut transaction = state.pool.begin().await?;
    let outcome = save_scheme_params(&mut *transaction, &params, RecordOrigin::Manual).await?;
    if stored.is_none() && outcome != SaveOutcome::Added {
        form.add_error(
            "year",
            "Параметры на этот год уже есть. Измените их в списке",
        );
        return render_refused_form(&FormPage {
            layout,
            form,
            stored,
        });
    }
    transaction.commit().await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success("Параметры сохранены"),
    ))
}

async fn delete_params(State(state): State<AppState>, Path(year): Path<i32>) -> Result<Response> {
    sqlx::query!("DELETE FROM scheme_params WHERE year = $1", year)
        .execute(&state.pool)
        .await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success("Параметры удалены"),
    ))
}

/// Returns one row per year, newest first.
async fn fetch_all_params(pool: &PgPool) -> sqlx::Result<Vec<StoredParams>> {
    sqlx::query_as!(
        StoredParams,
        r#"SELECT year, annual_contribution_rub, max_age_years, min_membership_years,
            origin AS "origin: _"
        FROM scheme_params ORDER BY year DESC"#,
    )
    .fetch_all(pool)
    .await
}

async fn fetch_stored_params(pool: &PgPool, path: EditorPath<i32>) -> Result<Option<StoredParams>> {
    let Some(year) = path.id else {
        return Ok(None);
    };
    let params = fetch_all_params(pool)
        .await?
        .into_iter()
        .find(|params| params.year == year);
    Ok(Some(params.ok_or(Error::NotFound)?))
}

/// Proposes the year after `newest` with its limits. The contribution changes every year.
fn create_blank_form(newest: Option<&StoredParams>) -> FormState {
    let (year, max_age_years, min_membership_years) = match newest {
        Some(params) => (
            params.year + 1,
            params.max_age_years,
            params.min_membership_years,
        ),
        None => (
            get_moscow_today().year(),
            DEFAULT_MAX_AGE_YEARS,
            DEFAULT_MIN_MEMBERSHIP_YEARS,
        ),
    };
    FormState::from([
        ("year", year.to_string()),
        ("maxAgeYears", max_age_years.to_string()),
        ("minMembershipYears", min_membership_years.to_string()),
    ])
}

fn create_form(params: &StoredParams) -> FormState {
    FormState::from([
        (
            "annualContributionRub",
            format_number(params.annual_contribution_rub),
        ),
        ("maxAgeYears", params.max_age_years.to_string()),
        (
            "minMembershipYears",
            params.min_membership_years.to_string(),
        ),
    ])
    .with_baseline()
}

fn parse_form(form: &mut FormState) -> Option<Valid<SchemeParams>> {
    let params = SchemeParams {
        year: form.parse_required("year", values::parse_years),
        annual_contribution_rub: form.parse_required("annualContributionRub", values::parse_rubles),
        max_age_years: form.parse_required("maxAgeYears", values::parse_years),
        min_membership_years: form.parse_required("minMembershipYears", values::parse_years),
    };
    form.validate_input(params)
}
