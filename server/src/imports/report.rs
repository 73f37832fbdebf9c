//! What an import adds, changes and skips. A preview and an applied import yield the same report.

use std::collections::BTreeMap;
use std::fmt;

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
        previous_rate_pct: Option<f64>,
    },
    SchemeParams {
        year: i32,
    },
}

impl From<BankOffer> for Subject {
    fn from(offer: BankOffer) -> Self {
        Self::BankOffer {
            offer,
            previous_rate_pct: None,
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

impl fmt::Display for Report {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        if let Some(feed_name) = &self.feed_name {
            writeln!(formatter, "Feed name: {feed_name}")?;
        }
        for (outcome, Section { count, entries }) in &self.sections {
            writeln!(formatter, "{outcome:?}: {count}")?;
            for Entry {
                subject,
                skip_reason,
            } in entries
            {
                let reason = format_optional("; ", *skip_reason);
                writeln!(formatter, "  {subject}{reason}")?;
            }
            if *count > entries.len() {
                writeln!(formatter, "  and {} more", count - entries.len())?;
            }
        }
        for (reason, count) in &self.skipped_flat_counts {
            writeln!(formatter, "Skipped flats ({reason}): {count}")?;
        }
        if !self.ignored_columns.is_empty() {
            writeln!(formatter, "Ignored columns: {:?}", self.ignored_columns)?;
        }
        Ok(())
    }
}

impl fmt::Display for Subject {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::Property {
                name,
                price_from: None,
                ..
            } => formatter.write_str(name),
            Self::Property {
                name,
                flat_count,
                price_from: Some(price_from),
                previous_price_from,
            } => {
                let unit = if *flat_count == 1 { "flat" } else { "flats" };
                let previous = format_optional(", was ", *previous_price_from);
                write!(
                    formatter,
                    "{name}: {flat_count} {unit} from {price_from} RUB{previous}"
                )
            }
            Self::Lookup {
                row_number,
                kind,
                number,
                state,
                previous_state,
            } => {
                let previous =
                    format_optional(", was ", previous_state.map(|state| format!("{state:?}")));
                write!(
                    formatter,
                    "row {row_number}: {kind:?} {number}: {state:?}{previous}"
                )
            }
            Self::BankOffer {
                offer,
                previous_rate_pct,
            } => write!(
                formatter,
                "{} ({:?}): {}%{}, up to {} RUB, {}% down, {} months, from {}{}",
                offer.bank_name,
                offer.program,
                offer.rate_pct,
                format_optional(", was ", previous_rate_pct.map(|rate| format!("{rate}%"))),
                offer.max_loan_rub,
                offer.min_down_pct,
                offer.max_term_months,
                offer.valid_from,
                format_optional(" to ", offer.valid_to),
            ),
            Self::SchemeParams { year } => write!(formatter, "scheme parameters for {year}"),
        }
    }
}

fn format_optional(prefix: &str, value: Option<impl fmt::Display>) -> String {
    value
        .map(|value| format!("{prefix}{value}"))
        .unwrap_or_default()
}
