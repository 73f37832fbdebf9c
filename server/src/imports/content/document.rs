//! Parsing and validating a content file.

use std::collections::HashMap;
use std::hash::Hash;

use anyhow::{Context, anyhow, bail};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};

use super::photos::PhotoIds;
use crate::association::Association;
use crate::catalog::PropertyInput;
use crate::lookups::{LookupInput, get_match_key};
use crate::news::NewsItemInput;
use crate::offers::{BankOffer, SchemeParams};
use crate::regions::Region;
use crate::validation::{Valid, Validate};

const PHOTOS_FIELD: &str = "photos";
const IMAGE_FIELD: &str = "imageUrl";
const KEY_FIELDS: [&str; 4] = ["id", "code", "year", "number"];

pub type RawRecord = Map<String, Value>;

#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
pub struct RawDocument {
    regions: Vec<RawRecord>,
    properties: Vec<RawRecord>,
    bank_offers: Vec<RawRecord>,
    scheme_params: Vec<RawRecord>,
    news: Vec<RawRecord>,
    lookups: Vec<RawRecord>,
    association: Option<RawRecord>,
}

pub struct Document {
    pub regions: Section<Region>,
    pub properties: Section<PropertyInput>,
    pub bank_offers: Section<BankOffer>,
    pub scheme_params: Section<SchemeParams>,
    pub news: Section<NewsItemInput>,
    pub lookups: Section<LookupInput>,
    pub association: Section<Association>,
}

pub struct Section<T> {
    pub name: &'static str,
    pub records: Vec<Valid<T>>,
    /// How errors refer to each record, such as `properties[2] (id "a")`.
    pub labels: Vec<String>,
}

impl RawDocument {
    pub fn list_photo_paths(&self) -> impl Iterator<Item = &str> {
        let photos = self
            .properties
            .iter()
            .filter_map(|record| record.get(PHOTOS_FIELD)?.as_array());
        let images = self
            .news
            .iter()
            .filter_map(|record| record.get(IMAGE_FIELD));
        photos.flatten().chain(images).filter_map(Value::as_str)
    }

    pub fn validate(self, photo_ids: &PhotoIds) -> anyhow::Result<Document> {
        Ok(Document {
            regions: parse_section("regions", self.regions, parse_record, |region: &Region| {
                region.code.clone()
            })?,
            properties: parse_section(
                "properties",
                self.properties,
                |record| parse_property(record, photo_ids),
                |property| property.id.clone(),
            )?,
            bank_offers: parse_bank_offers(self.bank_offers)?,
            scheme_params: parse_scheme_params(self.scheme_params)?,
            news: parse_section(
                "news",
                self.news,
                |record| parse_news_item(record, photo_ids),
                |item| item.id.clone(),
            )?,
            lookups: parse_section("lookups", self.lookups, parse_lookup, |lookup| {
                (lookup.kind, get_match_key(&lookup.number))
            })?,
            association: parse_section("association", self.association, parse_record, |_| ())?,
        })
    }
}

pub fn parse_json<T: DeserializeOwned>(json: &[u8]) -> anyhow::Result<T> {
    let text = str::from_utf8(json)?;
    // Windows editors start UTF-8 files with a byte-order mark.
    let mut deserializer = serde_json::Deserializer::from_str(text.trim_start_matches('\u{FEFF}'));
    let document = serde_path_to_error::deserialize(&mut deserializer)?;
    deserializer.end()?;
    Ok(document)
}

pub fn parse_bank_offers(raw_records: Vec<RawRecord>) -> anyhow::Result<Section<BankOffer>> {
    let get_id = |offer: &BankOffer| offer.id.clone();
    parse_section("bankOffers", raw_records, parse_record, get_id)
}

pub fn parse_scheme_params(raw_records: Vec<RawRecord>) -> anyhow::Result<Section<SchemeParams>> {
    let get_year = |params: &SchemeParams| params.year;
    parse_section("schemeParams", raw_records, parse_record, get_year)
}

fn parse_section<T: Validate, K: Eq + Hash>(
    name: &'static str,
    raw_records: impl IntoIterator<Item = RawRecord>,
    parse_input: impl Fn(RawRecord) -> anyhow::Result<T>,
    get_key: impl Fn(&T) -> K,
) -> anyhow::Result<Section<T>> {
    let mut section = Section {
        name,
        records: Vec::new(),
        labels: Vec::new(),
    };
    let mut index_by_key = HashMap::new();
    for (index, raw_record) in raw_records.into_iter().enumerate() {
        let label = match KEY_FIELDS
            .iter()
            .find_map(|field| raw_record.get_key_value(*field))
        {
            Some((field, value)) => format!("{name}[{index}] ({field} {value})"),
            None => format!("{name}[{index}]"),
        };
        let record = parse_input(raw_record)
            .and_then(|input| Ok(input.validate()?))
            .with_context(|| label.clone())?;
        if let Some(first_index) = index_by_key.insert(get_key(&record), index) {
            bail!("{label}: duplicate of {name}[{first_index}]");
        }
        section.records.push(record);
        section.labels.push(label);
    }
    Ok(section)
}

fn parse_record<T: DeserializeOwned>(record: RawRecord) -> anyhow::Result<T> {
    serde_path_to_error::deserialize(Value::Object(record)).map_err(|error| {
        // chrono's own messages do not name the expected format.
        match error.path().to_string().as_str() {
            "validFrom" | "validTo" => anyhow!("{error}; expected YYYY-MM-DD"),
            "publishedAt" | "updatedAt" => anyhow!("{error}; expected YYYY-MM-DDThh:mm:ssZ"),
            _ => error.into(),
        }
    })
}

fn parse_property(mut record: RawRecord, photo_ids: &PhotoIds) -> anyhow::Result<PropertyInput> {
    let paths: Vec<String> = remove_field(&mut record, PHOTOS_FIELD)?.unwrap_or_default();
    let photo_ids: anyhow::Result<_> = paths.iter().map(|path| photo_ids.get_id(path)).collect();
    Ok(PropertyInput {
        photo_ids: photo_ids.context(PHOTOS_FIELD)?,
        ..parse_record(record)?
    })
}

fn parse_news_item(mut record: RawRecord, photo_ids: &PhotoIds) -> anyhow::Result<NewsItemInput> {
    let path: Option<String> = remove_field(&mut record, IMAGE_FIELD)?;
    let photo_id = path.map(|path| photo_ids.get_id(&path)).transpose();
    Ok(NewsItemInput {
        photo_id: photo_id.context(IMAGE_FIELD)?,
        ..parse_record(record)?
    })
}

fn parse_lookup(mut record: RawRecord) -> anyhow::Result<LookupInput> {
    // A record copied from the API has this field, which follows from the state.
    record.remove("stateLabel");
    parse_record(record)
}

fn remove_field<T: DeserializeOwned>(
    record: &mut RawRecord,
    field: &'static str,
) -> anyhow::Result<Option<T>> {
    serde_json::from_value(record.remove(field).unwrap_or_default()).context(field)
}
