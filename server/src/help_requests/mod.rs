//! Help requests. The API and the back office change them through the same functions.

mod access;
pub mod attachments;
mod capacity;
mod create;
mod live;
mod read;
mod removal;
mod replies;
mod routes;
mod state;
mod transitions;
mod types;

pub use access::Actor;
pub use capacity::Capacity;
pub use live::Subscriptions;
pub use removal::erase_request;
pub use replies::{MAX_FILES_PER_REPLY, NewAttachment, NewReply, add_reply};
pub use routes::create_routes;
pub use state::{Author, HelpRequestState};
pub use transitions::{assign_request, change_state};
pub use types::{Attachment, HelpRequestType};

use crate::state::AppState;

pub const INBOX_PATH: &str = "/back-office/requests";

/// Returns the path of the request's back-office page.
pub fn get_request_path(number: i64) -> String {
    format!("{INBOX_PATH}/{number}")
}

pub fn spawn_background_tasks(state: &AppState) {
    state.spawn_until_shutdown(live::listen_for_changes(state.clone()));
    state.spawn_until_shutdown(attachments::run_deletion_worker(state.clone()));
}
