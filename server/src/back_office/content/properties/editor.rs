//! The page on which a property is edited, published and withdrawn.

use askama::Template;
use axum::extract::State;
use axum::response::Response;
use sqlx::PgConnection;

use super::feed_fields::{FeedField, list_edited_feed_fields};
use super::form::{create_blank_form, create_form, parse_form};
use super::get_editor_url;
use crate::back_office::content::EditorPath;
use crate::back_office::form::values::list_options;
use crate::back_office::{
    Flash, FormState, Layout, filters, redirect_with_flash, render_page, render_refused_form,
};
use crate::catalog::{
    PriceCategory, PropertyInput, PropertyStatus, fetch_property_input, save_specialist_edit,
};
use crate::error::{Error, Result};
use crate::http::Path;
use crate::records::generate_record_id;
use crate::regions::fetch_regions;
use crate::state::AppState;
use crate::validation::RecordId;

struct StoredProperty {
    input: PropertyInput,
    feed_name: Option<String>,
    edited_feed_fields: Vec<&'static FeedField>,
    is_sold_out: bool,
}

impl StoredProperty {
    /// Names what the property lacks for publication, in the accusative case.
    fn list_missing_fields(&self) -> Vec<&'static str> {
        let input = &self.input;
        let labels = [
            input.region_code.is_none().then_some("регион"),
            input.price_category.is_none().then_some("класс жилья"),
            input.lat.and(input.lon).is_none().then_some("координаты"),
        ];
        labels.into_iter().flatten().collect()
    }
}

#[derive(Template)]
#[template(path = "back_office/properties/form.html")]
struct FormPage {
    layout: Layout,
    form: FormState,
    stored: Option<StoredProperty>,
    regions: Vec<(String, String)>,
}

impl FormPage {
    fn list_categories(&self) -> Vec<(String, &'static str)> {
        use PriceCategory::*;
        list_options([Economy, Comfort, Business], PriceCategory::get_label)
    }

    fn get_status(&self) -> PropertyStatus {
        self.stored
            .as_ref()
            .map_or(PropertyStatus::Draft, |stored| stored.input.status)
    }
}

pub async fn show_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath>,
    layout: Layout,
) -> Result<Response> {
    let mut connection = state.pool.acquire().await?;
    render_page(&fetch_page(&mut connection, path.id.as_ref(), layout).await?)
}

/// Saves the form. The `publish` button also publishes the property.
pub async fn submit_form(
    State(state): State<AppState>,
    Path(path): Path<EditorPath>,
    layout: Layout,
    mut form: FormState,
) -> Result<Response> {
    let id = path
        .id
        .as_ref()
        .map_or_else(generate_record_id, |id| id.0.clone());
    let is_publishing = form.has_value("action", "publish");
    let mut transaction = state.pool.begin().await?;
    // A feed import must not change the property between the merge and the save.
    sqlx::query!(
        "SELECT id FROM properties WHERE id = $1 FOR NO KEY UPDATE",
        id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let mut page = fetch_page(&mut transaction, path.id.as_ref(), layout).await?;
    form.merge_stored_values(page.form);
    page.form = form;

    let (status, message) = match page.get_status() {
        _ if is_publishing => (PropertyStatus::Published, "Новостройка опубликована"),
        PropertyStatus::Draft => (PropertyStatus::Draft, "Черновик сохранён"),
        status => (status, "Изменения сохранены"),
    };
    let Some(property) = parse_form(&mut page.form, id, status) else {
        return render_refused_form(&page);
    };
    match save_specialist_edit(&mut transaction, &property).await {
        Ok(_) => transaction.commit().await?,
        Err(Error::Validation(errors)) => {
            page.form.add_field_errors(&errors);
            return render_refused_form(&page);
        }
        Err(error) => return Err(error),
    }
    Ok(redirect_with_flash(
        &get_editor_url(&property.id),
        Flash::success(message),
    ))
}

/// Hides the property from the app until a specialist publishes it again.
pub async fn withdraw_property(
    State(state): State<AppState>,
    Path(RecordId(id)): Path<RecordId>,
) -> Result<Response> {
    sqlx::query!(
        "UPDATE properties SET status = 'withdrawn', status_before_sold_out = NULL WHERE id = $1",
        id
    )
    .execute(&state.pool)
    .await?;
    Ok(redirect_with_flash(
        &get_editor_url(&id),
        Flash::success("Новостройка снята"),
    ))
}

async fn fetch_page(
    connection: &mut PgConnection,
    id: Option<&RecordId>,
    layout: Layout,
) -> Result<FormPage> {
    let stored = match id {
        Some(RecordId(id)) => Some(fetch_stored_property(connection, id).await?),
        None => None,
    };
    let regions = fetch_regions(connection).await?.into_iter();
    Ok(FormPage {
        layout,
        form: stored
            .as_ref()
            .map_or_else(create_blank_form, |stored| create_form(&stored.input)),
        stored,
        regions: regions.map(|region| (region.code, region.name)).collect(),
    })
}

async fn fetch_stored_property(connection: &mut PgConnection, id: &str) -> Result<StoredProperty> {
    let input = fetch_property_input(&mut *connection, id)
        .await?
        .ok_or(Error::NotFound)?;
    let row = sqlx::query!(
        r#"SELECT feed_name, edited_fields, status_before_sold_out IS NOT NULL AS "is_sold_out!"
        FROM properties WHERE id = $1"#,
        id,
    )
    .fetch_one(connection)
    .await?;
    Ok(StoredProperty {
        input,
        feed_name: row.feed_name,
        edited_feed_fields: list_edited_feed_fields(&row.edited_fields),
        is_sold_out: row.is_sold_out,
    })
}
