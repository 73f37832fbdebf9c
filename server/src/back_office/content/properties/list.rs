//! The list of properties.

use askama::Template;
use axum::extract::State;
use axum::response::Response;

use crate::back_office::content::create_search_patterns;
use crate::back_office::form::values::parse_variant;
use crate::back_office::{Layout, Page, Paging, filters, render_page};
use crate::catalog::{PriceCategory, PropertyStatus};
use crate::error::Result;
use crate::state::AppState;

struct PropertyRow {
    id: String,
    status: PropertyStatus,
    name: String,
    developer_name: String,
    region_name: Option<String>,
    price_from: i64,
    price_category: Option<PriceCategory>,
    cover_id: Option<String>,
    is_complete: bool,
}

#[derive(Template)]
#[template(path = "back_office/properties/list.html")]
struct ListPage {
    layout: Layout,
    page: Page<PropertyRow>,
    incomplete_count: i64,
}

/// `?status=` is a property status, or `incomplete` for the drafts that cannot be published yet.
pub async fn list_properties(
    State(state): State<AppState>,
    layout: Layout,
    paging: Paging,
) -> Result<Response> {
    use PropertyStatus::{Draft, Published, Withdrawn};

    let is_incomplete_only = layout.url.has_parameter_value("status", "incomplete");
    let statuses = match parse_variant(layout.url.get_parameter("status")) {
        Ok(status) => vec![status],
        Err(_) if is_incomplete_only => vec![Draft],
        Err(_) => vec![Draft, Published, Withdrawn],
    };
    // Without the cardinality test, a generic plan expects no matches and sorts the whole table.
    let rows = sqlx::query_as!(
        PropertyRow,
        r#"SELECT id, status AS "status: _", name, developer_name, price_from,
            price_category AS "price_category: _", photo_ids[1] AS cover_id,
            num_nulls(region_code, price_category, lat, lon) = 0 AS "is_complete!",
            (SELECT name FROM regions WHERE code = region_code) AS region_name
        FROM properties WHERE id IN (
            SELECT id FROM properties
            WHERE (cardinality($1::text[]) < 1 OR search_text LIKE ALL ($1)) AND status = ANY ($2)
                AND (NOT $3 OR num_nulls(region_code, price_category, lat, lon) > 0)
            ORDER BY name, id LIMIT $4 OFFSET $5
        )
        ORDER BY name, id"#,
        &create_search_patterns(layout.url.get_parameter("q")),
        statuses as Vec<PropertyStatus>,
        is_incomplete_only,
        paging.get_limit(),
        paging.get_offset(),
    )
    .fetch_all(&state.pool)
    .await?;
    let incomplete_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM properties
        WHERE status = 'draft' AND num_nulls(region_code, price_category, lat, lon) > 0"#,
    )
    .fetch_one(&state.pool)
    .await?;
    render_page(&ListPage {
        layout,
        page: paging.create_page(rows),
        incomplete_count,
    })
}
