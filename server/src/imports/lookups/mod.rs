//! Lookup statuses from a spreadsheet.

mod rounding;
mod rows;
mod sync;

pub use rows::{COLUMNS, parse_lookups};
pub use sync::import_lookups;
