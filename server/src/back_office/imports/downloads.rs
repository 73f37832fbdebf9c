//! Downloads of spreadsheet templates.

use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use serde::Deserialize;

use crate::error::{Error, Result};
use crate::http::Query;
use crate::imports::ImportKind;
use crate::imports::table::{TemplateFormat, create_template};

#[derive(Deserialize)]
pub struct TemplateQuery {
    kind: ImportKind,
    format: TemplateFormat,
}

pub async fn download_template(Query(query): Query<TemplateQuery>) -> Result<Response> {
    let columns = query.kind.get_columns().ok_or(Error::NotFound)?;
    let (extension, content_type) = match query.format {
        TemplateFormat::Csv => ("csv", "text/csv; charset=utf-8"),
        TemplateFormat::Xlsx => (
            "xlsx",
            "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
        ),
    };
    let disposition = format!(
        "attachment; filename={}-template.{extension}",
        query.kind.as_str()
    );
    let headers = [
        (CONTENT_TYPE, content_type),
        (CONTENT_DISPOSITION, &disposition),
    ];
    Ok((headers, create_template(columns, query.format)?).into_response())
}
