//! Developers' XML feeds in the Yandex Realty, CIAN and Domclick formats.

mod cian;
mod domclick;
mod grouping;
mod listing;
mod name;
mod property;
mod queries;
mod sync;
#[cfg(test)]
mod tests;
mod xml;
mod yandex;

pub use grouping::{Feed, MAX_COMPLEX_COUNT};
pub use name::MAX_FEED_NAME_LENGTH;
pub use queries::{FeedSummary, fetch_feed_summaries};
pub use sync::import_feed;
pub use xml::MAX_XML_DEPTH;
