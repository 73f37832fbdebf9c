//! Bank offers.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use axum::routing::{get, post};
use chrono::NaiveDate;
use sqlx::PgPool;

use super::EditorPath;
use crate::back_office::form::values::{self, format_numeric_date, format_variant};
use crate::back_office::format::format_number;
use crate::back_office::{
    Flash, FormState, Layout, Page, Paging, Routes, filters, redirect_with_flash, render_page,
    render_refused_form,
};
use crate::calendar::get_moscow_today;
use crate::error::{Error, Result};
use crate::http::Path;
use crate::offers::{BankOffer, OfferProgram, RecordOrigin, save_bank_offers};
use crate::records::generate_record_id;
use crate::state::AppState;
use crate::validation::{RecordId, Valid};

const LIST_PATH: &str = "/back-office/offers";

struct StoredOffer {
    id: String,
    bank_name: String,
    program: OfferProgram,
    rate_pct: f64,
    max_loan_rub: i64,
    min_down_pct: f64,
    max_term_months: i32,
    valid_from: NaiveDate,
    valid_to: Option<NaiveDate>,
    origin: RecordOrigin,
}

#[derive(Template)]
#[template(path = "back_office/offers/list.html")]
struct ListPage {
    layout: Layout,
    page: Page<StoredOffer>,
    today: NaiveDate,
}

#[derive(Template)]
#[template(path = "back_office/offers/form.html")]
struct FormPage {
    layout: Layout,
    form: FormState,
    stored: Option<StoredOffer>,
}

impl FormPage {
    fn list_programs(&self) -> Vec<(String, &'static str)> {
        values::list_options(
            [OfferProgram::Standard, OfferProgram::Family],
            OfferProgram::get_label,
        )
    }
}

pub fn create_routes() -> Routes {
    Routes::new()
        .route(LIST_PATH, get(list_offers))
        .route("/back-office/offers/new", get(show_form).post(submit_form))
        .route(
            "/back-office/offers/{id}/edit",
            get(show_form).post(submit_form),
        )
        .route("/back-office/offers/{id}/delete", post(delete_offer))
}

/// Lists current and future offers, or expired ones for `?status=expired`.
async fn list_offers(
    State(state): State<AppState>,
    layout: Layout,
    paging: Paging,
) -> Result<Response> {
    let today = get_moscow_today();
    let rows = sqlx::query_as!(
        StoredOffer,
        r#"SELECT id, bank_name, program AS "program: _", rate_pct, max_loan_rub, min_down_pct,
            max_term_months, valid_from, valid_to, origin AS "origin: _"
        FROM bank_offers WHERE (valid_to < $1 IS TRUE) = $2
        ORDER BY bank_name, program, valid_from DESC, id LIMIT $3 OFFSET $4"#,
        today,
        layout.url.has_parameter_value("status", "expired"),
        paging.get_limit(),
        paging.get_offset(),
    )
    .fetch_all(&state.pool)
    .await?;
    render_page(&ListPage {
        layout,
        page: paging.create_page(rows),
        today,
    })
}

async fn show_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath>,
    layout: Layout,
) -> Result<Response> {
    let stored = fetch_stored_offer(&state.pool, path).await?;
    let form = stored.as_ref().map_or_else(create_blank_form, create_form);
    render_page(&FormPage {
        layout,
        form,
        stored,
    })
}

async fn submit_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath>,
    layout: Layout,
    mut form: FormState,
) -> Result<Response> {
    let stored = fetch_stored_offer(&state.pool, path).await?;
    if let Some(stored) = &stored {
        form.merge_stored_values(create_form(stored));
    }
    let id = stored
        .as_ref()
        .map_or_else(generate_record_id, |offer| offer.id.clone());
    let Some(offer) = parse_form(&mut form, id) else {
        return render_refused_form(&FormPage {
            layout,
            form,
            stored,
        });
    };
    let mut connection = state.pool.acquire().await?;
    save_bank_offers(&mut connection, &[offer], RecordOrigin::Manual).await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success("Предложение сохранено"),
    ))
}

async fn delete_offer(State(state): State<AppState>, Path(id): Path<RecordId>) -> Result<Response> {
    sqlx::query!("DELETE FROM bank_offers WHERE id = $1", id.0)
        .execute(&state.pool)
        .await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success("Предложение удалено"),
    ))
}

async fn fetch_stored_offer(pool: &PgPool, path: EditorPath) -> Result<Option<StoredOffer>> {
    let Some(RecordId(id)) = path.id else {
        return Ok(None);
    };
    let query = sqlx::query_as!(
        StoredOffer,
        r#"SELECT id, bank_name, program AS "program: _", rate_pct, max_loan_rub, min_down_pct,
            max_term_months, valid_from, valid_to, origin AS "origin: _"
        FROM bank_offers WHERE id = $1"#,
        id,
    );
    Ok(Some(
        query.fetch_optional(pool).await?.ok_or(Error::NotFound)?,
    ))
}

fn create_blank_form() -> FormState {
    FormState::from([
        ("program", format_variant(OfferProgram::default())),
        ("validFrom", format_numeric_date(get_moscow_today())),
    ])
}

fn create_form(offer: &StoredOffer) -> FormState {
    FormState::from([
        ("bankName", offer.bank_name.clone()),
        ("program", format_variant(offer.program)),
        ("ratePct", format_number(offer.rate_pct)),
        ("maxLoanRub", format_number(offer.max_loan_rub)),
        ("minDownPct", format_number(offer.min_down_pct)),
        ("maxTermMonths", format_number(offer.max_term_months)),
        ("validFrom", format_numeric_date(offer.valid_from)),
        (
            "validTo",
            offer.valid_to.map(format_numeric_date).unwrap_or_default(),
        ),
    ])
    .with_baseline()
}

fn parse_form(form: &mut FormState, id: String) -> Option<Valid<BankOffer>> {
    let offer = BankOffer {
        id,
        bank_name: form.get_value("bankName").to_owned(),
        program: form.parse_required("program", values::parse_variant),
        rate_pct: form.parse_required("ratePct", values::parse_percent),
        max_loan_rub: form.parse_required("maxLoanRub", values::parse_rubles),
        min_down_pct: form.parse_required("minDownPct", values::parse_percent),
        max_term_months: form.parse_required("maxTermMonths", values::parse_month_count),
        valid_from: form.parse_required("validFrom", values::parse_date),
        valid_to: form.parse_optional("validTo", values::parse_date),
    };
    form.validate_input(offer)
}
