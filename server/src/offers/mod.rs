//! The calculator's inputs: bank offers and the scheme's parameters.

mod bank_offers;
mod routes;
mod scheme_params;

pub use bank_offers::{
    BankOffer, OfferProgram, fetch_all_bank_offers, fetch_current_bank_offers, save_bank_offers,
};
pub use routes::create_routes;
pub use scheme_params::{
    DEFAULT_MAX_AGE_YEARS, DEFAULT_MIN_MEMBERSHIP_YEARS, SchemeParams, fetch_current_scheme_params,
    save_scheme_params,
};

/// Who owns a row. The daily job never changes a manual row, and a manual change takes the row
/// over from the job.
#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "record_origin", rename_all = "snake_case")]
pub enum RecordOrigin {
    Manual,
    DailyJob,
}
