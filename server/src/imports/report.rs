//! What an import adds, changes and skips. A preview and an applied import yield the same report.

use std::collections::BTreeMap;

use crate::lookups::{LookupKind, LookupState};
use crate::offers::BankOffer;

#[derive(Debug)]
pub struct Report {
    pub sections: BTreeMap<Outcome, Section>,
    pub feed_name: Option<String>,
    pub skipped_flat_counts: BTreeMap<SkipReason, usize>,
    pub ignored_columns: Vec<String>,
    max_section_entries: usize,
}

/// The variants are in display order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Outcome {
    Added,
    Changed,
    Withdrawn,
    Skipped,
    Unchanged,
}

/// The records with one outcome: their total count and the first of them.
#[derive(Debug, Default)]
pub struct Section {
    pub count: usize,
    pub entries: Vec<Entry>,
}

#[derive(Debug)]
pub struct Entry {
    pub subject: Subject,
    pub skip_reason: Option<SkipReason>,
}

/// A `previous_*` field is set only where the stored value differs.
#[derive(Debug)]
pub enum Subject {
    Property {
        name: String,
        flat_count: usize,
        price_from: Option<i64>,
        previous_price_from: Option<i64>,
    },
    Lookup {
        row_number: usize,
        kind: LookupKind,
        number: String,
        state: LookupState,
        previous_state: Option<LookupState>,
    },
    BankOffer {
        offer: BankOffer,
        previous_offer: Option<BankOffer>,
    },
    SchemeParams {
        year: i32,
    },
}

impl From<BankOffer> for Subject {
    fn from(offer: BankOffer) -> Self {
        Self::BankOffer {
            offer,
            previous_offer: None,
        }
    }
}

/// A complex without flats for sale reports the last of these variants among its flats.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, thiserror::Error)]
pub enum SkipReason {
    #[error("not a flat for sale")]
    NotFlatForSale,
    #[error("not housing")]
    NotHousing,
    #[error("booked")]
    Booked,
    #[error("no complex name")]
    NoComplex,
    #[error("price is not in rubles")]
    ForeignCurrency,
    #[error("missing or invalid room count")]
    InvalidRoomCount,
    #[error("missing or invalid area")]
    InvalidArea,
    #[error("missing or invalid price")]
    InvalidPrice,
    #[error("name, developer, address or price exceeds the catalog's limits")]
    InvalidProperty,
    #[error("a specialist has edited the prices")]
    EditedPrices,
    #[error("another row has the same record")]
    RepeatedRow,
    #[error("another row has a newer status")]
    NewerRow,
    #[error("the stored status is newer")]
    NewerStoredStatus,
    #[error("a specialist maintains the record")]
    OwnedBySpecialist,
}

impl SkipReason {
    /// Whether the reason says that a flat is unavailable, as opposed to unreadable.
    pub fn is_unavailable_flat(self) -> bool {
        matches!(self, Self::NotFlatForSale | Self::NotHousing | Self::Booked)
    }
}

impl Default for Report {
    fn default() -> Self {
        Self::with_max_section_entries(100)
    }
}

impl Report {
    pub fn with_max_section_entries(max_section_entries: usize) -> Self {
        Self {
            sections: BTreeMap::new(),
            feed_name: None,
            skipped_flat_counts: BTreeMap::new(),
            ignored_columns: Vec::new(),
            max_section_entries,
        }
    }

    pub fn get_count(&self, outcome: Outcome) -> usize {
        self.sections
            .get(&outcome)
            .map_or(0, |section| section.count)
    }

    pub fn has_changes(&self) -> bool {
        let mut outcomes = self.sections.keys();
        outcomes.any(|outcome| !matches!(outcome, Outcome::Skipped | Outcome::Unchanged))
    }

    pub fn add(&mut self, outcome: Outcome, subject: Subject) {
        self.add_entry(
            outcome,
            Entry {
                subject,
                skip_reason: None,
            },
        );
    }

    pub fn add_skipped(&mut self, reason: SkipReason, subject: Subject) {
        self.add_entry(
            Outcome::Skipped,
            Entry {
                subject,
                skip_reason: Some(reason),
            },
        );
    }

    fn add_entry(&mut self, outcome: Outcome, entry: Entry) {
        let section = self.sections.entry(outcome).or_default();
        section.count += 1;
        if section.entries.len() < self.max_section_entries {
            section.entries.push(entry);
        }
    }
}
