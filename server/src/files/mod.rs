//! The object store, and the public photos in it.

mod photo_routes;
mod photos;
mod renditions;
mod store;

pub use photo_routes::create_routes;
pub use photos::{MAX_PHOTO_BYTES, PhotoPath, check_photo, delete_unused_photos, store_photo};
pub use store::{FileStore, delete_object, fetch_object, open_file_store};
