//! Imports of records from files.

mod command;
pub mod content;

pub use command::ImportCommand;
