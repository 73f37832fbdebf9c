//! Groups a feed's flats into complexes, keeping the cheapest flat of each layout.

use std::collections::{BTreeMap, HashMap};

use super::listing::{Completion, ComplexDetails, Layout, ListedFlat, Listing};
use super::xml::{FeedDocument, FeedFormat};
use super::{cian, domclick, yandex};
use crate::imports::text::{decode_text, normalize_line, to_match_key};
use crate::imports::{Rejection, SkipReason};
use crate::validation::Coordinates;

pub const MAX_COMPLEX_COUNT: usize = 20_000;

#[derive(Debug, Default)]
pub struct Feed {
    pub complexes: Vec<Complex>,
    pub skipped_flat_counts: BTreeMap<SkipReason, usize>,
    /// Indexes into `complexes` by ID and by name key.
    indexes: HashMap<String, usize>,
}

#[derive(Debug, Default)]
pub struct Complex {
    /// The ID in the feed or, without one, `name_key`.
    pub external_id: String,
    pub name_key: String,
    pub name: String,
    pub developer_name: String,
    pub address: String,
    pub coordinates: Option<Coordinates>,
    /// The latest among the flats for sale.
    pub completion: Option<Completion>,
    pub cheapest_flats: BTreeMap<Layout, ListedFlat>,
    pub flat_count: usize,
    /// The greatest reason among the skipped flats.
    pub skip_reason: Option<SkipReason>,
}

impl Feed {
    pub fn parse(bytes: &[u8]) -> Result<Self, Rejection> {
        let text = decode_text(bytes)?;
        let document = FeedDocument::parse(&text)?;
        let mut feed = Self::default();
        match document.format {
            FeedFormat::Yandex => {
                for offer in document.deserialize_items::<yandex::Offer>() {
                    feed.add_listing(offer?.to_listing())?;
                }
            }
            FeedFormat::Cian => {
                for object in document.deserialize_items::<cian::Object>() {
                    feed.add_listing(object?.to_listing())?;
                }
            }
            FeedFormat::Domclick => {
                for complex in document.deserialize_items::<domclick::Complex>() {
                    complex?
                        .iter_listings()
                        .try_for_each(|listing| feed.add_listing(listing))?;
                }
            }
        }
        feed.check_not_empty()?;
        Ok(feed)
    }

    /// An empty feed is a failed export far more often than a developer who has sold everything.
    fn check_not_empty(&self) -> Result<(), Rejection> {
        if self.complexes.iter().any(|complex| complex.flat_count > 0) {
            return Ok(());
        }
        let most_frequent = self
            .skipped_flat_counts
            .iter()
            .max_by_key(|(_, count)| **count);
        Err(most_frequent.map_or(Rejection::NoRecords, |(reason, _)| {
            Rejection::NoFlatsForSale(*reason)
        }))
    }

    fn add_listing(&mut self, listing: Listing<'_>) -> Result<(), Rejection> {
        let skip_reason = match self.find_or_add_complex(&listing.complex) {
            Some(complex) => {
                complex.add_listing(&listing);
                listing.flat.err()
            }
            None => listing.flat.err().or(Some(SkipReason::NoComplex)),
        };
        if let Some(reason) = skip_reason {
            *self.skipped_flat_counts.entry(reason).or_default() += 1;
        }
        if self.complexes.len() > MAX_COMPLEX_COUNT {
            return Err(Rejection::TooManyComplexes);
        }
        Ok(())
    }

    /// Matches by ID, and by name where either side has no ID. An ID of 0 means none.
    fn find_or_add_complex(&mut self, details: &ComplexDetails<'_>) -> Option<&mut Complex> {
        let id = Some(details.id).filter(|id| !matches!(*id, "" | "0"));
        if let Some(&index) = id.and_then(|id| self.indexes.get(id)) {
            return Some(&mut self.complexes[index]);
        }
        let name = normalize_line(details.name);
        if name.is_empty() {
            return None;
        }

        let [region_name, ..] = details.address_parts;
        let name_key = format!("{}@{}", to_match_key(&name), to_match_key(region_name));
        let same_name_index = self.indexes.get(&name_key).copied();
        let index = same_name_index
            .filter(|index| id.is_none() || self.complexes[*index].external_id == name_key)
            .unwrap_or(self.complexes.len());
        if index == self.complexes.len() {
            self.indexes.entry(name_key.clone()).or_insert(index);
            let external_id = name_key.clone();
            self.complexes.push(Complex {
                external_id,
                name_key,
                name,
                ..Complex::default()
            });
        }
        if let Some(id) = id {
            self.indexes.insert(id.to_owned(), index);
            self.complexes[index].external_id = normalize_line(id);
        }
        Some(&mut self.complexes[index])
    }
}

impl Complex {
    fn add_listing(
        &mut self,
        Listing {
            complex: details,
            flat,
        }: &Listing<'_>,
    ) {
        let flat = match *flat {
            Ok(flat) => flat,
            Err(reason) => {
                self.skip_reason = self.skip_reason.max(Some(reason));
                return;
            }
        };
        self.flat_count += 1;
        self.completion = self.completion.max(flat.completion);
        let cheapest_flat = self.cheapest_flats.entry(flat.layout).or_insert(flat);
        // The larger area wins a tie, so that the result does not depend on the order of the feed.
        if (flat.price_rub, -flat.area_m2) < (cheapest_flat.price_rub, -cheapest_flat.area_m2) {
            *cheapest_flat = flat;
        }

        self.coordinates = self.coordinates.or(details.coordinates);
        if self.developer_name.is_empty() {
            self.developer_name = normalize_line(details.developer_name);
        }
        if self.address.is_empty() {
            self.address = join_address(details.address_parts);
        }
    }
}

/// Omits a region or a city that a later part repeats.
fn join_address(parts: [&str; 3]) -> String {
    let mut components: Vec<&str> = Vec::new();
    for component in parts
        .iter()
        .flat_map(|part| part.split(", "))
        .map(str::trim)
    {
        if !component.is_empty() && !components.contains(&component) {
            components.push(component);
        }
    }
    normalize_line(&components.join(", "))
}
