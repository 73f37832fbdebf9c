//! Bank offers from a spreadsheet.

mod queries;
mod rows;
mod sync;

use chrono::NaiveDate;
pub use queries::{fetch_offers, save_offers};
pub use rows::{COLUMNS, parse_offers};
pub use sync::{import_offers, report_offer};

use super::text::to_match_key;
use crate::offers::{BankOffer, OfferProgram};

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
