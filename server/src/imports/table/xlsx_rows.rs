//! Rows of an XLSX sheet, streamed, with each cell as the text that a CSV export would hold.

use std::io::Cursor;

use calamine::{DataRef, DataType, Reader, SheetType, SheetVisible, Xlsx, XlsxCellReader};
use csv::StringRecord;
use zip::ZipArchive;
use zip::result::ZipResult;

use super::{MAX_COLUMN_COUNT, SheetRow};
use crate::imports::Rejection;

/// A sheet of 1,000,000 statuses takes about 200 MB.
const MAX_DECOMPRESSED_BYTES: u128 = 500 * 1024 * 1024;

/// Spreadsheet programs keep 15 significant digits of a number.
const SMALLEST_ROUNDED_NUMBER: f64 = 1e15;
/// Excel's own limit on the length of a format code.
const MAX_PADDED_WIDTH: usize = 255;

pub struct Workbook<'a>(Xlsx<Cursor<&'a [u8]>>);

impl<'a> Workbook<'a> {
    pub fn open(bytes: &'a [u8]) -> Result<Self, Rejection> {
        let size_bytes = get_decompressed_size(bytes).map_err(|_| Rejection::UnreadableWorkbook)?;
        if size_bytes > MAX_DECOMPRESSED_BYTES {
            return Err(Rejection::WorkbookTooLarge);
        }
        let workbook = Xlsx::new(Cursor::new(bytes));
        workbook
            .map(Self)
            .map_err(|_| Rejection::UnreadableWorkbook)
    }

    pub fn list_visible_sheets(&self) -> Vec<String> {
        let sheets = self.0.sheets_metadata().iter();
        sheets
            .filter(|sheet| sheet.typ == SheetType::WorkSheet)
            .filter(|sheet| sheet.visible == SheetVisible::Visible)
            .map(|sheet| sheet.name.clone())
            .collect()
    }

    pub fn read_rows(
        &mut self,
        sheet_name: &str,
    ) -> Result<impl Iterator<Item = Result<SheetRow, Rejection>>, Rejection> {
        let reader = self.0.worksheet_cells_reader(sheet_name);
        let mut reader = reader.map_err(|_| Rejection::UnreadableWorkbook)?;
        let mut next_cell = read_filled_cell(&mut reader)?;
        Ok(std::iter::from_fn(move || {
            let row_index = next_cell.as_ref()?.row_index;
            let mut cells = StringRecord::with_capacity(256, 8);
            while let Some(cell) = next_cell.take_if(|cell| cell.row_index == row_index) {
                cells.extend((cells.len()..cell.column_index).map(|_| ""));
                cells.push_field(&cell.text);
                match read_filled_cell(&mut reader) {
                    Ok(cell) => next_cell = cell,
                    Err(rejection) => return Some(Err(rejection)),
                }
            }
            let number = row_index + 1;
            Some(Ok(SheetRow { number, cells }))
        }))
    }
}

/// The declared sizes can be trusted, because the ZIP reader fails on a part that exceeds its own.
fn get_decompressed_size(bytes: &[u8]) -> ZipResult<u128> {
    let mut archive = ZipArchive::new(Cursor::new(bytes))?;
    (0..archive.len())
        .map(|index| Ok(u128::from(archive.by_index_raw(index)?.size())))
        .sum()
}

struct FilledCell {
    row_index: usize,
    column_index: usize,
    text: String,
}

fn read_filled_cell(
    reader: &mut XlsxCellReader<'_, Cursor<&[u8]>>,
) -> Result<Option<FilledCell>, Rejection> {
    while let Some((cell, style_id)) = reader
        .next_cell_with_style_id()
        .map_err(|_| Rejection::UnreadableWorkbook)?
    {
        let style = reader.styles().get(style_id);
        let number_format = style.and_then(|style| style.number_format.as_ref());
        let format_code = number_format.map_or("", |format| &format.format_code);
        let text = format_value(cell.get_value(), format_code);
        if text.is_empty() {
            continue;
        }
        let (row_index, column_index) = cell.get_position();
        if column_index as usize >= MAX_COLUMN_COUNT {
            return Err(Rejection::TooManyColumns);
        }
        return Ok(Some(FilledCell {
            row_index: row_index as usize,
            column_index: column_index as usize,
            text,
        }));
    }
    Ok(None)
}

fn format_value(value: &DataRef<'_>, format_code: &str) -> String {
    match value {
        DataRef::Empty => String::new(),
        DataRef::Int(number) => format_number(*number as f64, format_code),
        DataRef::Float(number) => format_number(*number, format_code),
        DataRef::SharedString(text) => (*text).to_owned(),
        DataRef::String(text) | DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => {
            text.clone()
        }
        DataRef::DateTime(serial) => value.as_date().map_or_else(
            || serial.to_string(),
            |date| date.format("%d.%m.%Y").to_string(),
        ),
        DataRef::Bool(flag) => flag.to_string(),
        DataRef::Error(error) => error.to_string(),
    }
}

fn format_number(number: f64, format_code: &str) -> String {
    if number >= SMALLEST_ROUNDED_NUMBER {
        format!("{number:E}").replace('E', "E+")
    } else if is_percent_format(format_code) {
        // Rounding removes the binary error of the multiplication: 0.179 * 100 is not 17.9.
        format!("{}%", (number * 1e10).round() / 1e8)
    } else if format_code.bytes().all(|byte| byte == b'0') {
        let width = format_code.len().min(MAX_PADDED_WIDTH);
        format!("{number:0width$}")
    } else {
        number.to_string()
    }
}

/// A quoted or escaped percent sign is a literal suffix and does not scale the value.
fn is_percent_format(format_code: &str) -> bool {
    let mut unquoted_parts = format_code.split('"').step_by(2);
    unquoted_parts.any(|part| part.contains('%') && !part.contains("\\%"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn percent_format_scales_the_value() {
        assert_eq!(format_number(0.179, "0.00%"), "17.9%");
    }

    #[test]
    fn literal_percent_sign_does_not_scale_the_value() {
        assert_eq!(format_number(17.9, "0.0\" %\""), "17.9");
        assert_eq!(format_number(17.9, "0.0\\%"), "17.9");
    }

    #[test]
    fn zero_padded_format_keeps_leading_zeros() {
        assert_eq!(format_number(12345.0, "00000000"), "00012345");
    }

    #[test]
    fn padding_is_bounded() {
        assert_eq!(format_number(1.0, &"0".repeat(100_000)).len(), 255);
    }

    #[test]
    fn number_beyond_15_digits_uses_exponent_notation() {
        assert_eq!(format_number(1.2345e19, "0"), "1.2345E+19");
    }
}
