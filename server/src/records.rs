//! What the save functions of all content resources share.

use std::fmt;

use uuid::Uuid;

/// The most rows that one statement reads or writes by key.
pub const BATCH_SIZE: usize = 10_000;

/// Returns 12 random hexadecimal digits. Random text does not compress, and the catalog holds
/// thousands of IDs, so they are shorter than UUIDs.
pub fn generate_record_id() -> String {
    hex::encode(&Uuid::new_v4().as_bytes()[..6])
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum SaveOutcome {
    Added,
    Changed,
    Unchanged,
}

impl SaveOutcome {
    /// Interprets `RETURNING xmax = 0` of an upsert that skips an identical row.
    pub fn from_upsert(is_inserted: Option<bool>) -> Self {
        match is_inserted {
            Some(true) => Self::Added,
            Some(false) => Self::Changed,
            None => Self::Unchanged,
        }
    }
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct SaveCounts {
    pub added: usize,
    pub changed: usize,
    pub unchanged: usize,
}

impl SaveCounts {
    /// Counts an upsert of `row_count` rows that returned `xmax = 0` for each row that it wrote.
    pub fn add_batch(&mut self, row_count: usize, insert_flags: &[bool]) {
        for &is_inserted in insert_flags {
            self.add_outcome(SaveOutcome::from_upsert(Some(is_inserted)));
        }
        self.unchanged += row_count - insert_flags.len();
    }

    pub fn add_outcome(&mut self, outcome: SaveOutcome) {
        match outcome {
            SaveOutcome::Added => self.added += 1,
            SaveOutcome::Changed => self.changed += 1,
            SaveOutcome::Unchanged => self.unchanged += 1,
        }
    }
}

impl fmt::Display for SaveCounts {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let Self {
            added,
            changed,
            unchanged,
        } = self;
        write!(
            formatter,
            "{added} added, {changed} changed, {unchanged} unchanged"
        )
    }
}
