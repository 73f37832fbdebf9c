//! Bank offers from a spreadsheet.

mod rows;
mod sync;

use chrono::NaiveDate;

use super::text::to_match_key;
use crate::offers::{BankOffer, OfferProgram};

pub use rows::{COLUMNS, parse_offers};
pub use sync::{import_offers, report_offer};

/// Identifies an offer across sources that do not share IDs.
#[derive(Clone, PartialEq, Eq, Hash)]
pub struct OfferKey {
    bank_key: String,
    program: OfferProgram,
    valid_from: NaiveDate,
}

impl From<&BankOffer> for OfferKey {
    fn from(offer: &BankOffer) -> Self {
        Self {
            bank_key: to_match_key(&offer.bank_name),
            program: offer.program,
            valid_from: offer.valid_from,
        }
    }
}
