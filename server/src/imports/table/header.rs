//! Column definitions and the search for the header row.

use csv::StringRecord;

use super::SheetRow;
use crate::imports::Rejection;
use crate::imports::text::{normalize_line, to_match_key};

/// The header may follow a title or export details, within this many non-empty rows.
const HEADER_SEARCH_ROW_COUNT: usize = 30;
const MAX_TITLE_BYTES: usize = 200;

/// Units that do not change a column's meaning. «Срок (лет)» must not match «Срок (мес.)».
const IGNORED_UNITS: [&str; 5] = ["руб", "рублей", "мес", "месяцев", "годовых"];

/// A column of an imported spreadsheet and of its template.
#[derive(Debug)]
pub struct Column {
    pub title: &'static str,
    /// The API name of the field, which is also accepted as the title.
    pub field: &'static str,
    /// Other titles that identify the column.
    pub aliases: &'static [&'static str],
    pub is_required: bool,
    /// The instruction that specialists read in the template.
    pub hint: &'static str,
}

impl Column {
    fn has_title_key(&self, key: &str) -> bool {
        let mut titles = self.aliases.iter().chain([&self.title, &self.field]);
        titles.any(|title| to_title_key(title) == key)
    }
}

/// In a file of the wrong kind, one cell can be the whole file.
fn truncate_title(title: &str) -> &str {
    &title[..title.floor_char_boundary(MAX_TITLE_BYTES)]
}

fn to_title_key(title: &str) -> String {
    normalize_line(truncate_title(title))
        .split([' ', ',', '('])
        .map(to_match_key)
        .filter(|word| !IGNORED_UNITS.contains(&word.as_str()))
        .collect()
}

/// Whether `cells` hold nothing but units, as the second row of a header may.
pub fn has_only_units(cells: &StringRecord) -> bool {
    cells.iter().all(|cell| to_title_key(cell).is_empty())
}

/// The known columns that a row names, with their cell indexes.
#[derive(Default)]
pub struct Header {
    cell_indexes: Vec<(&'static str, usize)>,
    pub cell_count: usize,
    pub unknown_titles: Vec<String>,
}

impl Header {
    /// Consumes `rows` up to the header. Without a complete header, returns the closest match.
    pub fn find(
        rows: &mut impl Iterator<Item = Result<SheetRow, Rejection>>,
        columns: &[Column],
    ) -> Result<Self, Rejection> {
        let mut closest_match = Self::default();
        for row in rows.take(HEADER_SEARCH_ROW_COUNT) {
            let header = Self::from_cells(&row?.cells, columns);
            if header.list_missing_titles(columns).is_empty() {
                return Ok(header);
            }
            if header.count_columns() > closest_match.count_columns() {
                closest_match = header;
            }
        }
        Ok(closest_match)
    }

    fn from_cells(cells: &StringRecord, columns: &[Column]) -> Self {
        let mut header = Self {
            cell_count: cells.len(),
            ..Self::default()
        };
        let titles = cells.iter().map(str::trim).enumerate();
        for (index, title) in titles.filter(|(_, title)| !title.is_empty()) {
            let key = to_title_key(title);
            match columns.iter().find(|column| column.has_title_key(&key)) {
                Some(column) => header.cell_indexes.push((column.title, index)),
                None => header.unknown_titles.push(truncate_title(title).to_owned()),
            }
        }
        header
    }

    /// Checks that every required column is present and that no column is repeated.
    pub fn validate(&self, columns: &[Column]) -> Result<(), Rejection> {
        let missing_titles = self.list_missing_titles(columns);
        if !missing_titles.is_empty() {
            return Err(Rejection::MissingColumns(missing_titles));
        }
        let mut cell_indexes = self.cell_indexes.iter();
        match cell_indexes.find(|(title, index)| self.find_cell_index(title) != Some(*index)) {
            Some((title, _)) => Err(Rejection::RepeatedColumn(title)),
            None => Ok(()),
        }
    }

    pub fn count_columns(&self) -> usize {
        self.cell_indexes.len()
    }

    pub fn find_cell_index(&self, column_title: &str) -> Option<usize> {
        let mut cell_indexes = self.cell_indexes.iter();
        cell_indexes.find_map(|(title, index)| (*title == column_title).then_some(*index))
    }

    fn list_missing_titles(&self, columns: &[Column]) -> Vec<&'static str> {
        columns
            .iter()
            .filter(|column| column.is_required && self.find_cell_index(column.title).is_none())
            .map(|column| column.title)
            .collect()
    }
}
