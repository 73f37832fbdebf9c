//! HTTP building blocks that know no resource.

mod client_address;
mod device_id;
mod extract;
mod handler_timeout;
pub mod middleware;
mod rate_limit;

pub use client_address::ClientAddress;
pub use device_id::DeviceId;
pub use extract::{Json, Path, Query, RawBody, deserialize_empty_as_none};
pub use handler_timeout::{HANDLER_TIMEOUT, limit_handler_time};
pub use rate_limit::RateLimits;
