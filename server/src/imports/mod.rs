//! Imports of records from files, and the daily refresh from an address.

pub mod bank_offers;
mod command;
pub mod content;
pub mod daily_refresh;
pub mod dates;
mod error;
pub mod feed;
pub mod lookups;
pub mod numbers;
mod options;
mod report;
mod report_text;
mod run;
pub mod table;
mod text;

pub use command::ImportCommand;
pub use error::{CellError, ImportError, Rejection, RowError, RowErrors};
pub use report::{Entry, Outcome, Report, Section, SkipReason, Subject};
pub use run::{
    ImportFile, ImportKind, MAX_FILE_BYTES, MAX_FILE_MEGABYTES, MAX_ROW_COUNT, Mode, import_file,
};
