//! News articles.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use axum::routing::{get, post};
use chrono::{DateTime, SubsecRound, Utc};
use sqlx::PgPool;

use super::photos::parse_photo_ids;
use super::{EditorPath, create_search_patterns};
use crate::back_office::form::values::{self, format_numeric_date};
use crate::back_office::{
    Flash, FormState, Layout, Page, Paging, Routes, filters, redirect_with_flash, render_page,
    render_refused_form,
};
use crate::calendar::MOSCOW_OFFSET;
use crate::error::{Error, Result};
use crate::http::Path;
use crate::news::{NewsItemInput, save_news_item};
use crate::records::generate_record_id;
use crate::state::AppState;
use crate::validation::{RecordId, Valid};

const LIST_PATH: &str = "/back-office/news";

struct NewsRow {
    id: String,
    title: String,
    summary: String,
    photo_id: Option<String>,
    published_at: DateTime<Utc>,
    is_draft: bool,
}

#[derive(Template)]
#[template(path = "back_office/news/list.html")]
struct ListPage {
    layout: Layout,
    page: Page<NewsRow>,
    now: DateTime<Utc>,
}

#[derive(Template)]
#[template(path = "back_office/news/form.html")]
struct FormPage {
    layout: Layout,
    form: FormState,
    stored: Option<NewsItemInput>,
}

pub fn create_routes() -> Routes {
    Routes::new()
        .route(LIST_PATH, get(list_news))
        .route("/back-office/news/new", get(show_form).post(submit_form))
        .route(
            "/back-office/news/{id}/edit",
            get(show_form).post(submit_form),
        )
        .route("/back-office/news/{id}/delete", post(delete_item))
}

async fn list_news(
    State(state): State<AppState>,
    layout: Layout,
    paging: Paging,
) -> Result<Response> {
    let rows = sqlx::query_as!(
        NewsRow,
        "SELECT id, title, summary, photo_id, published_at, is_draft FROM news_items
         WHERE fold_search_text(title) LIKE ALL ($1)
         ORDER BY is_draft DESC, published_at DESC, id LIMIT $2 OFFSET $3",
        &create_search_patterns(layout.url.get_parameter("q")),
        paging.get_limit(),
        paging.get_offset(),
    )
    .fetch_all(&state.pool)
    .await?;
    render_page(&ListPage {
        layout,
        page: paging.create_page(rows),
        now: Utc::now(),
    })
}

async fn show_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath>,
    layout: Layout,
) -> Result<Response> {
    let stored = fetch_stored_item(&state.pool, path).await?;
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
    let stored = match fetch_stored_item(&state.pool, path).await {
        // The article was deleted while its form was open. The typed text becomes a new draft.
        Err(Error::NotFound) => {
            form.set_value("publication.mode", "draft");
            None
        }
        result => result?,
    };
    if let Some(stored) = &stored {
        form.merge_stored_values(create_form(stored));
    }
    let id = stored
        .as_ref()
        .map_or_else(generate_record_id, |item| item.id.clone());
    let Some(item) = parse_form(&mut form, id) else {
        return render_refused_form(&FormPage {
            layout,
            form,
            stored,
        });
    };
    save_news_item(&state.pool, &item).await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success(describe_publication(&item)),
    ))
}

async fn delete_item(State(state): State<AppState>, Path(id): Path<RecordId>) -> Result<Response> {
    sqlx::query!("DELETE FROM news_items WHERE id = $1", id.0)
        .execute(&state.pool)
        .await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success("Новость удалена"),
    ))
}

async fn fetch_stored_item(pool: &PgPool, path: EditorPath) -> Result<Option<NewsItemInput>> {
    let Some(RecordId(id)) = path.id else {
        return Ok(None);
    };
    let query = sqlx::query_as!(
        NewsItemInput,
        "SELECT id, title, summary, body, photo_id, published_at, is_draft
         FROM news_items WHERE id = $1",
        id,
    );
    Ok(Some(
        query.fetch_optional(pool).await?.ok_or(Error::NotFound)?,
    ))
}

fn describe_publication(item: &NewsItemInput) -> &'static str {
    if item.is_draft {
        "Черновик сохранён"
    } else if item.published_at > Utc::now() {
        "Публикация запланирована"
    } else {
        "Новость опубликована"
    }
}

fn create_blank_form() -> FormState {
    FormState::from([("publication.mode", "draft".to_owned())])
}

fn create_form(item: &NewsItemInput) -> FormState {
    let published_at = item.published_at.with_timezone(&MOSCOW_OFFSET);
    let mode = if item.is_draft { "draft" } else { "dated" };
    let mut form = FormState::from([
        ("title", item.title.clone()),
        ("summary", item.summary.clone()),
        ("body", item.body.clone()),
        ("publication.mode", mode.to_owned()),
        (
            "publication.date",
            format_numeric_date(published_at.date_naive()),
        ),
        ("publication.time", published_at.format("%H:%M").to_string()),
    ]);
    if let Some(photo_id) = &item.photo_id {
        form.add_value("photos", photo_id);
    }
    form.with_baseline()
}

fn parse_form(form: &mut FormState, id: String) -> Option<Valid<NewsItemInput>> {
    let now = Utc::now().trunc_subsecs(0);
    let (is_draft, published_at) = match form.get_value("publication.mode") {
        "now" => (false, now),
        "dated" => (false, parse_publication_time(form)),
        _ => (true, now),
    };
    let item = NewsItemInput {
        id,
        title: form.get_value("title").to_owned(),
        summary: form.get_value("summary").to_owned(),
        body: form.get_value("body").to_owned(),
        photo_id: parse_photo_ids(form).pop(),
        published_at,
        is_draft,
    };
    form.validate_input(item)
}

fn parse_publication_time(form: &mut FormState) -> DateTime<Utc> {
    let date = form.parse_required("publication.date", values::parse_date);
    let time = form.parse_required("publication.time", values::parse_time);
    (date.and_time(time) - MOSCOW_OFFSET).and_utc()
}
