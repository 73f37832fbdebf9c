//! Values that change whenever a public response does.

use std::time::Duration;

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgPool;

use super::Content;
use crate::calendar::get_moscow_today;

/// Detects a connection that hangs instead of failing.
const QUERY_TIMEOUT: Duration = Duration::from_secs(4);

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Version {
    Catalog {
        transaction_id: i64,
    },
    /// Offers, scheme parameters and scheduled news also change with time, without an edit.
    OtherContent {
        transaction_id: i64,
        today: NaiveDate,
        last_published_at: Option<DateTime<Utc>>,
    },
}

pub struct Versions {
    catalog: Version,
    other_content: Version,
}

impl Versions {
    pub async fn fetch(pool: &PgPool) -> sqlx::Result<Self> {
        let query = sqlx::query!(
            "SELECT catalog, other_content,
                (SELECT max(published_at) FROM news_items
                 WHERE NOT is_draft AND published_at <= now()) AS last_published_at
             FROM content_versions"
        );
        let row = tokio::time::timeout(QUERY_TIMEOUT, query.fetch_one(pool))
            .await
            .map_err(std::io::Error::from)??;
        Ok(Self {
            catalog: Version::Catalog {
                transaction_id: row.catalog,
            },
            other_content: Version::OtherContent {
                transaction_id: row.other_content,
                today: get_moscow_today(),
                last_published_at: row.last_published_at,
            },
        })
    }

    pub fn get_version(&self, content: &Content) -> Version {
        match content {
            Content::Properties(_) => self.catalog,
            _ => self.other_content,
        }
    }
}
