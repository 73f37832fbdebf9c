//! The name that ties successive files to one feed.

use sqlx::PgConnection;

use super::grouping::Feed;
use super::queries::fetch_feed_summaries;
use crate::imports::text::{normalize_line, to_match_key};
use crate::imports::{ImportError, Rejection};

pub const MAX_FEED_NAME_LENGTH: usize = 200;

/// Returns `requested_name` as it is already stored. Without one, a file continues the feed that
/// has one of its complexes, or starts a feed named after its first complex. The file name is never
/// used: two developers' `feed.xml` would withdraw each other's properties.
pub async fn resolve_feed_name(
    connection: &mut PgConnection,
    feed: &Feed,
    requested_name: &str,
) -> Result<String, ImportError> {
    let stored_feeds = fetch_feed_summaries(&mut *connection).await?;
    let find_stored_name = |name: &str| {
        let mut names = stored_feeds.iter().map(|feed| &feed.name);
        names
            .find(|stored_name| to_match_key(stored_name) == to_match_key(name))
            .cloned()
    };

    let requested_name = normalize_line(requested_name);
    if requested_name.chars().count() > MAX_FEED_NAME_LENGTH {
        return Err(Rejection::FeedNameTooLong.into());
    }
    if !requested_name.is_empty() {
        return Ok(find_stored_name(&requested_name).unwrap_or(requested_name));
    }

    let new_name: String = feed.complexes[0]
        .name
        .chars()
        .take(MAX_FEED_NAME_LENGTH)
        .collect();
    match &fetch_overlapping_feed_names(connection, feed).await?[..] {
        [name] => Ok(name.clone()),
        [] if find_stored_name(&new_name).is_none() => Ok(new_name),
        _ => Err(Rejection::FeedNameRequired.into()),
    }
}

/// Both the ID and the name must match: unrelated feeds share IDs such as 1, and common names.
/// A complex without an ID must match by address.
async fn fetch_overlapping_feed_names(
    connection: &mut PgConnection,
    feed: &Feed,
) -> sqlx::Result<Vec<String>> {
    let (external_ids, name_keys, addresses): (Vec<&str>, Vec<&str>, Vec<&str>) = feed
        .complexes
        .iter()
        .map(|complex| (&*complex.external_id, &*complex.name_key, &*complex.address))
        .collect();
    sqlx::query_scalar!(
        r#"SELECT DISTINCT feed_name AS "feed_name!"
        FROM unnest($1::text[], $2::text[], $3::text[])
            AS complexes (external_id, external_name_key, address)
        JOIN properties USING (external_id, external_name_key)
        WHERE external_id <> external_name_key OR properties.address = complexes.address"#,
        external_ids as _,
        name_keys as _,
        addresses as _,
    )
    .fetch_all(connection)
    .await
}
