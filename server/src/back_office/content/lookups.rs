//! Single lookup records.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use axum::routing::{get, post};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgPool;
use url::form_urlencoded;

use crate::back_office::form::values::{self, format_variant};
use crate::back_office::{
    Flash, FormState, Layout, Page, Paging, Routes, filters, redirect_with_flash, render_page,
    render_refused_form,
};
use crate::error::{Error, Result};
use crate::http::Path;
use crate::lookups::{
    LookupInput, LookupKind, LookupState, get_match_key, normalize_lookup_number, save_lookups,
};
use crate::state::AppState;
use crate::validation::Valid;

const LIST_PATH: &str = "/back-office/lookups";

/// `number` is absent for a new record.
#[derive(Deserialize)]
struct LookupPath {
    kind: LookupKind,
    number: Option<String>,
}

struct StoredLookup {
    kind: LookupKind,
    number: String,
    state: LookupState,
    note: Option<String>,
    updated_at: DateTime<Utc>,
}

impl StoredLookup {
    fn get_url(&self, action: &str) -> String {
        format!(
            "{LIST_PATH}/{}/{}/{action}",
            format_variant(self.kind),
            encode_number(&self.number)
        )
    }

    /// Groups the digits of a participant number by four, as the app does.
    fn format_number(&self) -> String {
        if self.kind == LookupKind::Agreement {
            return self.number.clone();
        }
        let groups = self
            .number
            .as_bytes()
            .chunks(4)
            .map(String::from_utf8_lossy);
        groups.collect::<Vec<_>>().join(" ")
    }

    fn get_intent(&self) -> &'static str {
        use LookupState::*;
        match self.state {
            Received | Processing | InReview => "info",
            Signed | Dispatched | Paid => "success",
            Returned | Expired => "warning",
        }
    }
}

#[derive(Template)]
#[template(path = "back_office/lookups/list.html")]
struct ListPage {
    layout: Layout,
    page: Page<StoredLookup>,
}

#[derive(Template)]
#[template(path = "back_office/lookups/form.html")]
struct FormPage {
    layout: Layout,
    form: FormState,
    kind: LookupKind,
    stored: Option<StoredLookup>,
}

impl FormPage {
    fn list_states(&self) -> Vec<(String, &'static str)> {
        values::list_options(self.kind.get_states(), |state| state.get_label(self.kind))
    }
}

pub fn create_routes() -> Routes {
    Routes::new()
        .route(LIST_PATH, get(list_lookups))
        .route(
            "/back-office/lookups/{kind}/new",
            get(show_form).post(submit_form),
        )
        .route(
            "/back-office/lookups/{kind}/{number}/edit",
            get(show_form).post(submit_form),
        )
        .route(
            "/back-office/lookups/{kind}/{number}/delete",
            post(delete_lookup),
        )
}

/// Lists the records whose number starts with `?q=`, which is a range of the primary key.
async fn list_lookups(
    State(state): State<AppState>,
    layout: Layout,
    paging: Paging,
) -> Result<Response> {
    let kinds = match values::parse_variant(layout.url.get_parameter("kind")) {
        Ok(kind) => vec![kind],
        Err(_) => vec![LookupKind::Agreement, LookupKind::Certificate],
    };
    let prefix = convert_to_match_key(layout.url.get_parameter("q"));
    let rows = sqlx::query_as!(
        StoredLookup,
        r#"SELECT kind AS "kind: _", number, state AS "state: _", note, updated_at FROM lookups
        WHERE (kind, match_key) IN (
            SELECT kind, match_key FROM lookups
            WHERE kind = ANY ($1) AND match_key BETWEEN $2 AND $3
            ORDER BY kind, match_key LIMIT $4 OFFSET $5
        )
        ORDER BY kind, match_key"#,
        kinds as Vec<LookupKind>,
        prefix,
        format!("{prefix}{}", char::MAX),
        paging.get_limit(),
        paging.get_offset(),
    )
    .fetch_all(&state.pool)
    .await?;
    render_page(&ListPage {
        layout,
        page: paging.create_page(rows),
    })
}

async fn show_form(
    State(state): State<AppState>,
    Path(path): Path<LookupPath>,
    layout: Layout,
) -> Result<Response> {
    let stored = fetch_stored_lookup(&state.pool, &path).await?;
    let form = stored.as_ref().map(create_form).unwrap_or_default();
    render_page(&FormPage {
        layout,
        form,
        kind: path.kind,
        stored,
    })
}

async fn submit_form(
    State(state): State<AppState>,
    Path(path): Path<LookupPath>,
    layout: Layout,
    mut form: FormState,
) -> Result<Response> {
    let stored = fetch_stored_lookup(&state.pool, &path).await?;
    if let Some(stored) = &stored {
        form.merge_stored_values(create_form(stored));
        form.set_value("number", &stored.number);
    }
    let mut page = FormPage {
        layout,
        form,
        kind: path.kind,
        stored,
    };
    let Some(lookup) = parse_form(&mut page.form, path.kind) else {
        return render_refused_form(&page);
    };
    let search_url = format!("{LIST_PATH}?q={}", encode_number(&lookup.number));
    let mut transaction = state.pool.begin().await?;
    let counts = save_lookups(&mut transaction, &[lookup]).await?;
    if page.stored.is_none() && counts.added == 0 {
        page.form.add_error(
            "number",
            "Запись с этим номером уже есть. Найдите её в списке",
        );
        return render_refused_form(&page);
    }
    transaction.commit().await?;
    Ok(redirect_with_flash(
        &search_url,
        Flash::success("Статус сохранён"),
    ))
}

async fn delete_lookup(
    State(state): State<AppState>,
    Path((kind, number)): Path<(LookupKind, String)>,
) -> Result<Response> {
    sqlx::query!(
        "DELETE FROM lookups WHERE kind = $1 AND match_key = $2",
        kind as LookupKind,
        convert_to_match_key(&number)
    )
    .execute(&state.pool)
    .await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success("Запись удалена"),
    ))
}

async fn fetch_stored_lookup(pool: &PgPool, path: &LookupPath) -> Result<Option<StoredLookup>> {
    let Some(number) = &path.number else {
        return Ok(None);
    };
    let query = sqlx::query_as!(
        StoredLookup,
        r#"SELECT kind AS "kind: _", number, state AS "state: _", note, updated_at FROM lookups
        WHERE kind = $1 AND match_key = $2"#,
        path.kind as LookupKind,
        convert_to_match_key(number),
    );
    Ok(Some(
        query.fetch_optional(pool).await?.ok_or(Error::NotFound)?,
    ))
}

fn convert_to_match_key(typed_number: &str) -> String {
    get_match_key(&normalize_lookup_number(typed_number))
}

/// A valid number has no spaces, so one encoding serves both paths and queries.
fn encode_number(number: &str) -> String {
    form_urlencoded::byte_serialize(number.as_bytes()).collect()
}

fn create_form(lookup: &StoredLookup) -> FormState {
    FormState::from([
        ("state", format_variant(lookup.state)),
        ("note", lookup.note.clone().unwrap_or_default()),
    ])
    .with_baseline()
}

fn parse_form(form: &mut FormState, kind: LookupKind) -> Option<Valid<LookupInput>> {
    let lookup = LookupInput {
        kind,
        number: form.get_value("number").to_owned(),
        state: form
            .parse_optional("state", values::parse_variant)
            .unwrap_or(LookupState::Received),
        note: Some(form.get_value("note").to_owned()),
        updated_at: None,
    };
    form.validate_input(lookup)
}
