//! Merging a submitted form with a record that may have changed since the form was opened.
//!
//! Without it, saving a form that was opened before a feed import would restore the old prices and
//! mark them as the specialist's edit.

use std::collections::BTreeMap;

use serde_json::json;
use sha2::{Digest, Sha256};

use super::FormState;

/// A hidden field with the hash of each field group as it was when the form was opened.
const BASELINE_FIELD: &str = "baseline";
const HASH_SIZE_BYTES: usize = 8;

impl FormState {
    /// Records the current values as the ones that the specialist starts from.
    pub fn with_baseline(mut self) -> Self {
        self.set_value(BASELINE_FIELD, json!(self.hash_groups()));
        self
    }

    /// Replaces each field that the specialist left unchanged with its value in `stored`, the form
    /// of the record as it is now.
    pub fn merge_stored_values(&mut self, stored: Self) {
        let baseline: BTreeMap<String, String> =
            serde_json::from_str(self.get_value(BASELINE_FIELD)).unwrap_or_default();
        self.values.remove(BASELINE_FIELD);
        let submitted = self.hash_groups();
        let is_edited =
            |field: &str| submitted.get(get_group(field)) != baseline.get(get_group(field));

        self.values.retain(|field, _| is_edited(field));
        self.values.extend(
            stored
                .values
                .into_iter()
                .filter(|(field, _)| !is_edited(field)),
        );
    }

    fn hash_groups(&self) -> BTreeMap<String, String> {
        let mut hashers: BTreeMap<&str, Sha256> = BTreeMap::new();
        for (field, values) in &self.values {
            hashers
                .entry(get_group(field))
                .or_default()
                .update(json!([field, values]).to_string());
        }
        hashers
            .into_iter()
            .map(|(group, hasher)| {
                (
                    group.to_owned(),
                    hex::encode(&hasher.finalize()[..HASH_SIZE_BYTES]),
                )
            })
            .collect()
    }
}

/// Fields such as `flats.type` and `flats.priceRub` hold one value, so they merge together.
fn get_group(field: &str) -> &str {
    field.split_once('.').map_or(field, |(group, _)| group)
}
