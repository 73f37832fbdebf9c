//! Brings a feed's stored properties in line with its complexes.

use std::collections::{BTreeMap, HashMap};

use sqlx::PgConnection;

use super::grouping::{Complex, Feed, MAX_COMPLEX_COUNT};
use super::name::resolve_feed_name;
use super::property::FeedProperty;
use super::queries::{lock_feed_properties, save_feed_properties};
use crate::catalog::PropertyStatus;
use crate::imports::text::to_match_key;
use crate::imports::{ImportError, Mode, Outcome, Report, SkipReason, Subject};
use crate::regions::fetch_regions;

const BATCH_SIZE: usize = 1000;

pub async fn import_feed(
    connection: &mut PgConnection,
    feed: Feed,
    requested_name: &str,
    mode: Mode,
) -> Result<Report, ImportError> {
    let feed_name = resolve_feed_name(connection, &feed, requested_name).await?;
    let stored_properties = lock_feed_properties(&mut *connection, &feed_name).await?;
    let regions = fetch_regions(&mut *connection).await?.into_iter();
    let mut plan = Plan {
        report: Report::with_max_section_entries(MAX_COMPLEX_COUNT),
        changed_properties: Vec::new(),
        region_codes: regions
            .map(|region| (to_match_key(&region.name), region.code))
            .collect(),
    };
    for pair in pair_properties(&feed.complexes, stored_properties) {
        match pair {
            (Some(complex), stored) if complex.flat_count > 0 => {
                plan.update_property(complex, stored)
            }
            (complex, stored) => plan.withdraw_property(complex, stored),
        }
    }

    if mode == Mode::Apply {
        for batch in plan.changed_properties.chunks(BATCH_SIZE) {
            save_feed_properties(&mut *connection, &feed_name, batch).await?;
        }
    }
    plan.report.feed_name = Some(feed_name);
    plan.report.skipped_flat_counts = feed.skipped_flat_counts;
    Ok(plan.report)
}

/// Pairs by ID and then by name, because a complex gets its ID only once an aggregator lists it.
fn pair_properties(
    complexes: &[Complex],
    stored_properties: Vec<FeedProperty>,
) -> Vec<(Option<&Complex>, Option<FeedProperty>)> {
    let mut unpaired: BTreeMap<String, FeedProperty> = stored_properties
        .into_iter()
        .map(|property| (property.external_id.clone(), property))
        .collect();
    let mut pairs: Vec<_> = complexes
        .iter()
        .map(|complex| (Some(complex), unpaired.remove(&complex.external_id)))
        .collect();

    let external_ids: HashMap<String, String> = unpaired
        .values()
        .map(|property| {
            (
                property.external_name_key.clone(),
                property.external_id.clone(),
            )
        })
        .collect();
    for (complex, (_, stored)) in complexes.iter().zip(&mut pairs) {
        if let (None, Some(external_id)) = (&stored, external_ids.get(&complex.name_key)) {
            *stored = unpaired.remove(external_id);
        }
    }
    pairs.extend(
        unpaired
            .into_values()
            .map(|property| (None, Some(property))),
    );
    pairs
}

struct Plan {
    report: Report,
    changed_properties: Vec<FeedProperty>,
    /// By the match key of the region's name.
    region_codes: HashMap<String, String>,
}

impl Plan {
    fn update_property(&mut self, complex: &Complex, stored: Option<FeedProperty>) {
        let mut property = stored.clone().unwrap_or_else(FeedProperty::new_draft);
        property.update_from(complex, self.find_region_code(&complex.address));
        let previous_price_from = stored.as_ref().map(|stored| stored.price_from);
        let subject = Subject::Property {
            name: property.name.clone(),
            flat_count: complex.flat_count,
            price_from: Some(property.price_from),
            previous_price_from: previous_price_from.filter(|price| *price != property.price_from),
        };

        let is_unchanged = stored.as_ref() == Some(&property);
        if is_unchanged && property.has_edited_prices() {
            self.report.add_skipped(SkipReason::EditedPrices, subject);
        } else if is_unchanged {
            self.report.add(Outcome::Unchanged, subject);
        } else if property.is_valid() {
            let outcome = stored.map_or(Outcome::Added, |_| Outcome::Changed);
            self.report.add(outcome, subject);
            self.changed_properties.push(property);
        } else {
            self.report
                .add_skipped(SkipReason::InvalidProperty, subject);
        }
    }

    /// Handles a complex that is absent or has no flats. Unreadable flats do not mean a sell-out.
    fn withdraw_property(&mut self, complex: Option<&Complex>, stored: Option<FeedProperty>) {
        let create_subject = |name: &str| Subject::Property {
            name: name.to_owned(),
            flat_count: 0,
            price_from: None,
            previous_price_from: None,
        };
        let skip_reason = complex.and_then(|complex| complex.skip_reason);
        if let Some(mut property) = stored
            && property.status != PropertyStatus::Withdrawn
            && skip_reason.is_none_or(SkipReason::is_unavailable_flat)
        {
            property.withdraw_as_sold_out();
            self.report
                .add(Outcome::Withdrawn, create_subject(&property.name));
            self.changed_properties.push(property);
        } else if let Some((complex, reason)) = complex.zip(skip_reason) {
            self.report
                .add_skipped(reason, create_subject(&complex.name));
        }
    }

    /// Returns the region whose full name is a component of `address`.
    fn find_region_code(&self, address: &str) -> Option<&String> {
        address.split(',').find_map(|component| {
            let name = component
                .trim()
                .trim_start_matches("г.")
                .replace(" обл.", " область");
            self.region_codes.get(&to_match_key(&name))
        })
    }
}
