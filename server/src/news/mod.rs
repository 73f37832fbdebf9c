//! News articles.

mod input;
mod routes;

pub use input::{NewsItemInput, save_news_item};
pub use routes::{NewsItem, create_routes, fetch_published_news};
