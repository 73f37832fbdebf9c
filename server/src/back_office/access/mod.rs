//! Specialist accounts, sessions and sign-in.

pub mod accounts;
mod command;
mod password;
mod session;
mod sign_in;
mod throttle;

use axum::routing::{get, post};

use super::Routes;

pub use command::SpecialistCommand;
pub use session::CurrentSpecialist;
pub(super) use session::{create_cookie, require_session};

const SIGN_IN_PATH: &str = "/back-office/sign-in";

pub(super) fn create_public_routes() -> Routes {
    Routes::new().route(SIGN_IN_PATH, get(sign_in::show_form).post(sign_in::sign_in))
}

pub(super) fn create_routes() -> Routes {
    Routes::new().route("/back-office/sign-out", post(sign_in::sign_out))
}
