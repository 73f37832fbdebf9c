//! HTTP building blocks that know no resource.

mod client_address;
mod device_id;
mod extract;
pub mod middleware;
mod rate_limit;

pub use client_address::ClientAddress;
pub use device_id::DeviceId;
pub use extract::{Json, Path, Query, RawBody, deserialize_empty_as_none};
pub use rate_limit::{ClientRateLimiter, KeyedRateLimiter, RateLimits};
