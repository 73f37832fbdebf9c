//! Rows of a CSV file, numbered as a spreadsheet program shows them.

use csv::{Reader, ReaderBuilder, StringRecord};

use super::{MAX_COLUMN_COUNT, SheetRow};
use crate::imports::Rejection;

pub const DELIMITERS: [u8; 3] = [b'\t', b',', b';'];
const LINE_BREAKS: [char; 2] = ['\r', '\n'];

pub fn read_rows(
    text: &str,
    delimiter: u8,
) -> impl Iterator<Item = Result<SheetRow, Rejection>> + '_ {
    let mut rows = CsvRows {
        text,
        reader: ReaderBuilder::new()
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .from_reader(text.as_bytes()),
        previous_record_end: 0,
        row_number: 1,
    };
    std::iter::from_fn(move || rows.read_row().transpose())
}

struct CsvRows<'a> {
    text: &'a str,
    reader: Reader<&'a [u8]>,
    /// The byte offset of the line break after the previous record.
    previous_record_end: usize,
    row_number: usize,
}

impl CsvRows<'_> {
    fn read_row(&mut self) -> Result<Option<SheetRow>, Rejection> {
        let mut cells = StringRecord::with_capacity(256, 8);
        let has_record = self.reader.read_record(&mut cells);
        if !has_record.map_err(|_| Rejection::UndecodableText)? {
            return Ok(None);
        }

        // The reader's own line number counts line breaks inside cells and omits leading blank lines.
        let source = &self.text[self.previous_record_end..self.reader.position().byte() as usize];
        let source = source.trim_end_matches(LINE_BREAKS);
        let record = source.trim_start_matches(LINE_BREAKS);
        let gap = &source[..source.len() - record.len()];
        self.row_number += gap.len() - gap.matches("\r\n").count();
        self.previous_record_end += source.len();

        if cells.iter().skip(MAX_COLUMN_COUNT).any(is_filled) {
            return Err(Rejection::TooManyColumns);
        }
        // The reader silently takes the rows after an unclosed quote as part of that cell.
        if record.contains(LINE_BREAKS) && record.matches('"').count() % 2 == 1 {
            return Err(Rejection::UnclosedQuote {
                row_number: self.row_number,
            });
        }
        Ok(Some(SheetRow {
            number: self.row_number,
            cells,
        }))
    }
}

pub fn is_filled(cell: &str) -> bool {
    !cell.trim().is_empty()
}
