//! The catalog of properties.

mod input;
mod queries;
mod routes;
mod save;
mod types;

pub use input::{MAX_FLAT_COUNT, MAX_PHOTO_COUNT, PropertyInput};
pub use queries::stream_properties;
pub use routes::create_routes;
pub use save::{fetch_property_input, save_property, save_specialist_edit};
pub use types::{Flat, PriceCategory, Property, PropertyFilter, PropertyStatus};
