//! Status lookups: an agreement by certificate number, a certificate by participant number.

mod input;
mod number;
mod routes;
mod types;

pub use input::{LookupInput, save_lookups};
pub use number::{get_match_key, normalize_lookup_number, parse_lookup_number};
pub use routes::create_routes;
pub use types::{LookupKind, LookupState, StatusLookup};
