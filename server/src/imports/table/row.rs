//! Access to the cells of one data row by column.

use super::header::Header;
use super::{Column, SheetRow};
use crate::imports::{CellError, RowErrors};
use crate::validation::{FieldErrorCode, FieldErrors, Valid, Validate, is_dash, is_invisible};

/// Methods that return `None` have recorded the cause, so one pass reports every invalid cell.
pub struct Row<'a> {
    pub number: usize,
    cells: &'a csv::StringRecord,
    header: &'a Header,
    errors: &'a mut RowErrors,
}

impl<'a> Row<'a> {
    pub(super) fn new(row: &'a SheetRow, header: &'a Header, errors: &'a mut RowErrors) -> Self {
        Self {
            number: row.number,
            cells: &row.cells,
            header,
            errors,
        }
    }

    pub fn has_column(&self, column: &Column) -> bool {
        self.header.find_cell_index(column.title).is_some()
    }

    /// Returns the trimmed text. A missing cell and a lone dash are empty.
    pub fn get_text(&self, column: &Column) -> &'a str {
        let index = self.header.find_cell_index(column.title);
        let cell = index.and_then(|index| self.cells.get(index));
        let text = cell.unwrap_or_default().trim_matches(is_invisible);
        if text.chars().all(is_dash) { "" } else { text }
    }

    pub fn parse_required<T>(
        &mut self,
        column: &Column,
        parse: impl FnOnce(&str) -> Result<T, CellError>,
    ) -> Option<T> {
        let result = match self.get_text(column) {
            "" => Err(FieldErrorCode::Required.into()),
            text => parse(text),
        };
        result.map_err(|cause| self.add_error(column, cause)).ok()
    }

    /// Returns `Some(None)` for an empty cell.
    pub fn parse_optional<T>(
        &mut self,
        column: &Column,
        parse: impl FnOnce(&str) -> Result<T, CellError>,
    ) -> Option<Option<T>> {
        match self.get_text(column) {
            "" => Some(None),
            _ => self.parse_required(column, parse).map(Some),
        }
    }

    /// Validates `input` and records each field error under the column that holds the field.
    pub fn validate<T: Validate>(&mut self, input: T, columns: &[Column]) -> Option<Valid<T>> {
        let record_errors = |errors: FieldErrors| {
            for (field, code) in errors.iter() {
                let column = columns.iter().find(|column| column.field == field);
                self.add_error(column.unwrap_or(&columns[0]), code.into());
            }
        };
        input.validate().map_err(record_errors).ok()
    }

    fn add_error(&mut self, column: &Column, cause: CellError) {
        self.errors
            .add(self.number, column.title, self.get_text(column), cause);
    }
}
