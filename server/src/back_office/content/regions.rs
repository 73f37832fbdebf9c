//! Regions.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use axum::routing::{get, post};
use sqlx::PgPool;

use super::{EditorPath, create_search_patterns};
use crate::back_office::form::parse_coordinates;
use crate::back_office::{
    Flash, FormState, Layout, Routes, filters, redirect_with_flash, render_page,
    render_refused_form,
};
use crate::error::{Error, Result};
use crate::http::Path;
use crate::records::generate_record_id;
use crate::regions::{Region, save_region};
use crate::state::AppState;
use crate::validation::{Coordinates, RecordId, Valid};

const LIST_PATH: &str = "/back-office/regions";

struct RegionRow {
    code: String,
    name: String,
    center_lat: f64,
    center_lon: f64,
    property_count: i64,
}

#[derive(Template)]
#[template(path = "back_office/regions/list.html")]
struct ListPage {
    layout: Layout,
    rows: Vec<RegionRow>,
}

#[derive(Template)]
#[template(path = "back_office/regions/form.html")]
struct FormPage {
    layout: Layout,
    form: FormState,
    stored: Option<Region>,
}

pub fn create_routes() -> Routes {
    Routes::new()
        .route(LIST_PATH, get(list_regions))
        .route("/back-office/regions/new", get(show_form).post(submit_form))
        .route(
            "/back-office/regions/{id}/edit",
            get(show_form).post(submit_form),
        )
        .route("/back-office/regions/{id}/delete", post(delete_region))
}

async fn list_regions(State(state): State<AppState>, layout: Layout) -> Result<Response> {
    let rows = sqlx::query_as!(
        RegionRow,
        r#"SELECT code, name, center_lat, center_lon,
            (SELECT count(*) FROM properties WHERE region_code = code) AS "property_count!"
        FROM regions WHERE fold_search_text(name) LIKE ALL ($1) ORDER BY name, code"#,
        &create_search_patterns(layout.url.get_parameter("q")),
    )
    .fetch_all(&state.pool)
    .await?;
    render_page(&ListPage { layout, rows })
}

async fn show_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath>,
    layout: Layout,
) -> Result<Response> {
    let stored = fetch_stored_region(&state.pool, path).await?;
    let form = stored.as_ref().map(create_form).unwrap_or_default();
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
    let stored = fetch_stored_region(&state.pool, path).await?;
    if let Some(stored) = &stored {
        form.merge_stored_values(create_form(stored));
    }
    let code = stored
        .as_ref()
        .map_or_else(generate_record_id, |region| region.code.clone());
    if is_name_taken(&state.pool, form.get_value("name").trim(), &code).await? {
        form.add_error("name", "Регион с таким названием уже есть");
    }
    let Some(region) = parse_form(&mut form, code) else {
        return render_refused_form(&FormPage {
            layout,
            form,
            stored,
        });
    };
    save_region(&state.pool, &region).await?;
    Ok(redirect_with_flash(
        LIST_PATH,
        Flash::success("Регион сохранён"),
    ))
}

async fn delete_region(
    State(state): State<AppState>,
    Path(RecordId(code)): Path<RecordId>,
) -> Result<Response> {
    match sqlx::query!("DELETE FROM regions WHERE code = $1", code)
        .execute(&state.pool)
        .await
    {
        Ok(_) => Ok(redirect_with_flash(
            LIST_PATH,
            Flash::success("Регион удалён"),
        )),
        Err(sqlx::Error::Database(error)) if error.is_foreign_key_violation() => {
            Ok(redirect_with_flash(
                &format!("{LIST_PATH}/{code}/edit"),
                Flash::error(
                    "Регион нельзя удалить, пока в нём есть новостройки, в том числе снятые.",
                ),
            ))
        }
        Err(error) => Err(error.into()),
    }
}

async fn fetch_stored_region(pool: &PgPool, path: EditorPath) -> Result<Option<Region>> {
    let Some(RecordId(code)) = path.id else {
        return Ok(None);
    };
    let query = sqlx::query_as!(
        Region,
        "SELECT code, name, center_lat, center_lon FROM regions WHERE code = $1",
        code
    );
    Ok(Some(
        query.fetch_optional(pool).await?.ok_or(Error::NotFound)?,
    ))
}

async fn is_name_taken(pool: &PgPool, name: &str, own_code: &str) -> sqlx::Result<bool> {
    let query = sqlx::query!(
        "SELECT code FROM regions WHERE fold_search_text(name) = fold_search_text($1) AND code <> $2",
        name,
        own_code,
    );
    Ok(query.fetch_optional(pool).await?.is_some())
}

fn create_form(region: &Region) -> FormState {
    let center = Coordinates {
        lat: region.center_lat,
        lon: region.center_lon,
    };
    FormState::from([
        ("name", region.name.clone()),
        ("center", center.to_string()),
    ])
    .with_baseline()
}

fn parse_form(form: &mut FormState, code: String) -> Option<Valid<Region>> {
    let center = form.parse_required("center", parse_coordinates);
    let name = form.get_value("name").to_owned();
    form.validate_input(Region {
        code,
        name,
        center_lat: center.lat,
        center_lon: center.lon,
    })
}
