//! A report as the command line prints it.

use std::fmt;

use super::{Entry, Report, Section, Subject};
use crate::offers::BankOffer;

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
                previous_offer,
            } => {
                let BankOffer {
                    bank_name, program, ..
                } = offer;
                let terms = format_terms(offer);
                let previous = format_optional("; was ", previous_offer.as_ref().map(format_terms));
                write!(formatter, "{bank_name} ({program:?}): {terms}{previous}")
            }
            Self::SchemeParams { year } => write!(formatter, "scheme parameters for {year}"),
        }
    }
}

fn format_terms(offer: &BankOffer) -> String {
    format!(
        "{}%, up to {} RUB, {}% down, {} months, from {}{}",
        offer.rate_pct,
        offer.max_loan_rub,
        offer.min_down_pct,
        offer.max_term_months,
        offer.valid_from,
        format_optional(" to ", offer.valid_to),
    )
}

fn format_optional(prefix: &str, value: Option<impl fmt::Display>) -> String {
    value
        .map(|value| format!("{prefix}{value}"))
        .unwrap_or_default()
}
