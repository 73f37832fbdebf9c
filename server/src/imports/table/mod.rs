//! Reads a table from a CSV or XLSX file as people save it.

mod csv_rows;
mod header;
mod row;
mod template;
#[cfg(test)]
mod tests;
mod xlsx_rows;

use csv::StringRecord;

use super::text::decode_text;
use super::{MAX_ROW_COUNT, Rejection, RowErrors};
use csv_rows::is_filled;
pub use header::Column;
use header::{Header, has_only_units};
pub use row::Row;
pub use template::{TemplateFormat, create_template};
use xlsx_rows::Workbook;

pub const MAX_COLUMN_COUNT: usize = 200;
const TOTAL_ROW_LABELS: [&str; 3] = ["итого", "всего", "total"];

pub struct Table<T> {
    pub records: Vec<T>,
    /// Titles in the header that match no column. One may be a misspelled optional column.
    pub ignored_columns: Vec<String>,
}

pub struct SheetRow {
    /// One-based, as a spreadsheet program shows it.
    number: usize,
    cells: StringRecord,
}

/// Whether `bytes` start as a ZIP archive (XLSX, ODS) or a compound file (XLS, encrypted XLSX).
pub fn is_workbook(bytes: &[u8]) -> bool {
    bytes.starts_with(b"PK\x03\x04") || bytes.starts_with(b"\xD0\xCF\x11\xE0")
}

/// Parses every data row, or rejects the file with the errors that `parse_row` recorded.
pub fn parse_table<T>(
    bytes: &[u8],
    columns: &[Column],
    parse_row: impl FnMut(&mut Row<'_>) -> Option<T>,
) -> Result<Table<T>, Rejection> {
    if is_workbook(bytes) {
        parse_xlsx(bytes, columns, parse_row)
    } else {
        parse_csv(&decode_text(bytes)?, columns, parse_row)
    }
}

/// The delimiter is the one that yields the most known column titles.
fn parse_csv<T>(
    text: &str,
    columns: &[Column],
    parse_row: impl FnMut(&mut Row<'_>) -> Option<T>,
) -> Result<Table<T>, Rejection> {
    let candidates = csv_rows::DELIMITERS.into_iter().map(|delimiter| {
        let mut rows = csv_rows::read_rows(text, delimiter);
        (Header::find(&mut rows, columns), rows)
    });
    let (header, rows) = candidates
        .max_by_key(|(header, _)| header.as_ref().map_or(0, Header::count_columns))
        .expect("DELIMITERS is not empty");
    let header = header?;
    header.validate(columns)?;

    // An unquoted delimiter in a value shifts the following values into the wrong columns.
    let rows = rows.map(|row| match row? {
        row if row.cells.iter().skip(header.cell_count).any(is_filled) => {
            Err(Rejection::ExtraCells {
                row_number: row.number,
            })
        }
        row => Ok(row),
    });
    parse_rows(rows, &header, parse_row)
}

fn parse_xlsx<T>(
    bytes: &[u8],
    columns: &[Column],
    parse_row: impl FnMut(&mut Row<'_>) -> Option<T>,
) -> Result<Table<T>, Rejection> {
    let mut workbook = Workbook::open(bytes)?;
    let sheet_name = find_sheet(&mut workbook, columns)?;
    let mut rows = workbook.read_rows(&sheet_name)?;
    let header = Header::find(&mut rows, columns)?;
    parse_rows(rows, &header, parse_row)
}

/// Returns the name of the only visible sheet that has the header.
fn find_sheet(workbook: &mut Workbook<'_>, columns: &[Column]) -> Result<String, Rejection> {
    let mut sheet_names = Vec::new();
    let mut closest_match = Header::default();
    for sheet_name in workbook.list_visible_sheets() {
        let header = Header::find(&mut workbook.read_rows(&sheet_name)?, columns)?;
        if header.validate(columns).is_ok() {
            sheet_names.push(sheet_name);
        }
        closest_match = std::cmp::max_by_key(header, closest_match, Header::count_columns);
    }
    closest_match.validate(columns)?;
    let [sheet_name] = sheet_names.try_into().map_err(Rejection::SeveralSheets)?;
    Ok(sheet_name)
}

fn parse_rows<T>(
    rows: impl Iterator<Item = Result<SheetRow, Rejection>>,
    header: &Header,
    mut parse_row: impl FnMut(&mut Row<'_>) -> Option<T>,
) -> Result<Table<T>, Rejection> {
    let mut records = Vec::new();
    let mut errors = RowErrors::default();
    let mut row_count = 0;
    for row in rows {
        let row = row?;
        if !is_data_row(&row.cells) || (row_count == 0 && has_only_units(&row.cells)) {
            continue;
        }
        row_count += 1;
        if row_count > MAX_ROW_COUNT {
            return Err(Rejection::TooManyRows);
        }
        records.extend(parse_row(&mut Row::new(&row, header, &mut errors)));
    }
    errors.into_result()?;
    if records.is_empty() {
        return Err(Rejection::NoRecords);
    }
    Ok(Table {
        records,
        ignored_columns: header.unknown_titles.clone(),
    })
}

/// Excludes blank rows and a row of totals.
fn is_data_row(cells: &StringRecord) -> bool {
    let first_cell = cells.iter().find(|cell| is_filled(cell));
    first_cell.is_some_and(|cell| !is_total_label(cell))
}

fn is_total_label(cell: &str) -> bool {
    let label = cell.trim_matches([' ', ':']).to_lowercase();
    TOTAL_ROW_LABELS.contains(&label.as_str())
}
