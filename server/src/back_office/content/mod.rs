//! Editors of the content that the app shows.
//!
//! One pair of handlers serves both `/new` and `/{id}/edit` of a resource. `create_form` turns a
//! record into field text, and `parse_form` turns field text into the resource's validated input.

mod association;
mod lookups;
mod news;
mod offers;
mod photos;
mod properties;
mod regions;
mod scheme_params;

use serde::Deserialize;

use super::Routes;
use crate::validation::RecordId;

/// The path parameters of an editor. `id` is absent for a new record.
#[derive(Deserialize)]
struct EditorPath<Id = RecordId> {
    id: Option<Id>,
}

pub fn create_routes() -> Routes {
    Routes::new()
        .merge(association::create_routes())
        .merge(lookups::create_routes())
        .merge(news::create_routes())
        .merge(offers::create_routes())
        .merge(photos::create_routes())
        .merge(properties::create_routes())
        .merge(regions::create_routes())
        .merge(scheme_params::create_routes())
}

/// Returns a LIKE pattern for each word of `query`. Words hold no wildcard characters.
fn create_search_patterns(query: &str) -> Vec<String> {
    let query = query.to_lowercase().replace('ё', "е");
    let words = query.split(|character: char| !character.is_alphanumeric());
    words
        .filter(|word| !word.is_empty())
        .map(|word| format!("%{word}%"))
        .collect()
}
