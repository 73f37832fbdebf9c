//! The WebSocket that tells a device when to refetch its help requests.

mod listener;
mod socket;
mod subscriptions;

pub use listener::listen_for_changes;
pub use socket::create_routes;
pub use subscriptions::Subscriptions;
