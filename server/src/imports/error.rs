//! Why an import is refused. `Display` is for the command line; the back office has Russian text.

use std::fmt;

use super::feed::{MAX_COMPLEX_COUNT, MAX_FEED_NAME_LENGTH, MAX_XML_DEPTH};
use super::table::MAX_COLUMN_COUNT;
use super::{MAX_FILE_MEGABYTES, MAX_ROW_COUNT, SkipReason};
use crate::validation::FieldErrorCode;

const MAX_LISTED_ROW_ERRORS: usize = 100;
const MAX_QUOTED_VALUE_LENGTH: usize = 60;

#[derive(Debug, thiserror::Error)]
pub enum ImportError {
    /// The file is at fault, and the person who supplied it can correct it.
    #[error(transparent)]
    Rejected(#[from] Rejection),
    #[error(transparent)]
    Server(#[from] crate::error::Error),
}

impl From<sqlx::Error> for ImportError {
    fn from(error: sqlx::Error) -> Self {
        Self::Server(error.into())
    }
}

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum Rejection {
    #[error("the file exceeds {MAX_FILE_MEGABYTES} MB")]
    FileTooLarge,
    #[error("the file exceeds {MAX_ROW_COUNT} rows or flats")]
    TooManyRows,
    #[error("the file has no records")]
    NoRecords,
    #[error("the file is not text in one encoding")]
    UndecodableText,

    #[error("the file is not a Yandex Realty, CIAN or Domclick XML feed")]
    UnknownFeedFormat,
    #[error("invalid XML at line {line_number}: {cause}")]
    MalformedXml { line_number: usize, cause: String },
    #[error("XML elements are nested deeper than {MAX_XML_DEPTH} levels")]
    NestingTooDeep,
    #[error("the feed exceeds {MAX_COMPLEX_COUNT} complexes")]
    TooManyComplexes,
    #[error("every flat in the feed is skipped; most frequent reason: {0}")]
    NoFlatsForSale(SkipReason),
    #[error("the feed name cannot be derived from the file; pass --name")]
    FeedNameRequired,
    #[error("the feed name exceeds {MAX_FEED_NAME_LENGTH} characters")]
    FeedNameTooLong,

    #[error("the file is not a readable XLSX workbook; XLS, ODS and passwords are not supported")]
    UnreadableWorkbook,
    #[error("the workbook is too large when decompressed")]
    WorkbookTooLarge,
    #[error("more than one sheet has the header: {}", .0.join(", "))]
    SeveralSheets(Vec<String>),
    #[error("a row exceeds {MAX_COLUMN_COUNT} columns")]
    TooManyColumns,
    #[error("the header lacks these columns: {}", .0.join(", "))]
    MissingColumns(Vec<&'static str>),
    #[error("the header repeats the column {0}")]
    RepeatedColumn(&'static str),
    #[error("row {row_number} has an unclosed quote")]
    UnclosedQuote { row_number: usize },
    #[error(
        "row {row_number} has more cells than the header; quote values that contain the delimiter"
    )]
    ExtraCells { row_number: usize },
    #[error("{0}")]
    InvalidRows(RowErrors),
}

/// The invalid cells of a spreadsheet: their total count and the first of them.
#[derive(Debug, Default, PartialEq)]
pub struct RowErrors {
    pub count: usize,
    pub listed: Vec<RowError>,
}

#[derive(Debug, PartialEq)]
pub struct RowError {
    pub row_number: usize,
    pub column_title: &'static str,
    pub value: String,
    pub cause: CellError,
}

#[derive(Clone, Debug, PartialEq, thiserror::Error)]
pub enum CellError {
    #[error(transparent)]
    Field(#[from] FieldErrorCode),
    #[error("expected a number")]
    InvalidNumber,
    #[error("expected an integer")]
    FractionalNumber,
    #[error("the separator may mark decimals or thousands; remove it")]
    AmbiguousNumber,
    #[error("the value may be a fraction or a percentage; write it with the % sign")]
    AmbiguousPercent,
    #[error("expected a date as DD.MM.YYYY")]
    InvalidDate,
    #[error("the day and the month may be swapped; write DD.MM.YYYY")]
    AmbiguousDate,
    #[error("the date is in the future")]
    FutureDate,
    #[error(
        "the spreadsheet program rounded the number to 15 digits; store it as text in an XLSX file"
    )]
    RoundedNumber,
    #[error("expected one of: {}", .0.join(", "))]
    UnknownOption(Vec<&'static str>),
    #[error("row {other_row_number} has other values for the same record")]
    ConflictingRow { other_row_number: usize },
}

impl RowErrors {
    pub fn add(
        &mut self,
        row_number: usize,
        column_title: &'static str,
        value: &str,
        cause: CellError,
    ) {
        self.count += 1;
        if self.listed.len() < MAX_LISTED_ROW_ERRORS {
            self.listed.push(RowError {
                row_number,
                column_title,
                value: value.chars().take(MAX_QUOTED_VALUE_LENGTH).collect(),
                cause,
            });
        }
    }

    pub fn into_result(self) -> Result<(), Rejection> {
        match self.count {
            0 => Ok(()),
            _ => Err(Rejection::InvalidRows(self)),
        }
    }
}

impl fmt::Display for RowErrors {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "invalid cells: {}", self.count)?;
        for error in &self.listed {
            let RowError {
                row_number,
                column_title,
                value,
                cause,
            } = error;
            write!(
                formatter,
                "\n  row {row_number}, column {column_title}, value {value:?}: {cause}"
            )?;
        }
        Ok(())
    }
}
