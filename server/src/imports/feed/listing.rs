//! One listed flat, in the form that the three feed formats share.

use std::borrow::Cow;
use std::fmt;

use serde::Deserialize;

use crate::imports::SkipReason;
use crate::imports::numbers::{parse_decimal, parse_rubles};
use crate::validation::{Coordinates, MAX_AMOUNT_RUB};

/// A price outside this range is a placeholder or a price per square meter.
const PRICE_RUB: std::ops::RangeInclusive<i64> = 500_000..=MAX_AMOUNT_RUB;
const AREA_M2: std::ops::RangeInclusive<f64> = 5.0..=2000.0;
const RUBLE_CODES: [&str; 3] = ["rub", "rur", "руб"];

/// The text of an optional element, borrowed from the feed where possible.
#[derive(Default, Deserialize)]
#[serde(transparent)]
pub struct Text<'a>(#[serde(borrow)] Cow<'a, str>);

impl Text<'_> {
    pub fn as_str(&self) -> &str {
        self.0.trim()
    }

    pub fn is_empty(&self) -> bool {
        self.as_str().is_empty()
    }

    /// Compares the text with lowercase `values`, ignoring its case.
    pub fn is_one_of(&self, values: &[&str]) -> bool {
        values.contains(&self.as_str().to_lowercase().as_str())
    }

    pub fn is_empty_or_one_of(&self, values: &[&str]) -> bool {
        self.is_empty() || self.is_one_of(values)
    }

    pub fn is_true(&self) -> bool {
        self.is_one_of(&["1", "true", "да", "+"])
    }
}

pub struct Listing<'a> {
    pub complex: ComplexDetails<'a>,
    pub flat: Result<ListedFlat, SkipReason>,
}

/// What a listing says about its complex. Absent text is empty.
#[derive(Clone, Copy)]
pub struct ComplexDetails<'a> {
    pub id: &'a str,
    pub name: &'a str,
    pub developer_name: &'a str,
    /// From the region to the street.
    pub address_parts: [&'a str; 3],
    pub coordinates: Option<Coordinates>,
}

/// Feeds write 0 for an unknown coordinate.
pub fn parse_coordinates(lat: &Text<'_>, lon: &Text<'_>) -> Option<Coordinates> {
    let lat = parse_decimal(lat.as_str()).ok()?;
    let lon = parse_decimal(lon.as_str()).ok()?;
    let coordinates = Coordinates { lat, lon };
    (lat != 0.0 && lon != 0.0 && coordinates.is_in_range()).then_some(coordinates)
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ListedFlat {
    pub layout: Layout,
    pub area_m2: f64,
    pub price_rub: i64,
    pub completion: Option<Completion>,
}

/// The variants are in display order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Layout {
    Studio,
    Rooms(u8),
    /// More than five rooms.
    ManyRooms,
    OpenPlan,
}

impl Layout {
    pub fn parse_room_count(room_count: &Text<'_>) -> Result<Self, SkipReason> {
        if room_count.is_one_of(&["студия", "studio"]) {
            return Ok(Self::Studio);
        }
        match room_count.as_str().parse() {
            Ok(0) => Ok(Self::Studio),
            Ok(count @ 1..=5) => Ok(Self::Rooms(count)),
            Ok(_) => Ok(Self::ManyRooms),
            Err(_) => Err(SkipReason::InvalidRoomCount),
        }
    }
}

impl fmt::Display for Layout {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self {
            Self::Studio => formatter.write_str("Студия"),
            Self::Rooms(count) => write!(formatter, "{count}-комнатная"),
            Self::ManyRooms => formatter.write_str("Многокомнатная"),
            Self::OpenPlan => formatter.write_str("Свободная планировка"),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct Completion {
    year: u16,
    quarter: u8,
}

impl Completion {
    /// The quarter is a digit or, in CIAN feeds, an English ordinal.
    pub fn parse(year: &Text<'_>, quarter: &Text<'_>) -> Option<Self> {
        let quarter = match quarter.as_str() {
            "1" | "first" => 1,
            "2" | "second" => 2,
            "3" | "third" => 3,
            "4" | "fourth" => 4,
            _ => return None,
        };
        let year = year.as_str().parse().ok()?;
        (2000..2100)
            .contains(&year)
            .then_some(Self { year, quarter })
    }
}

impl fmt::Display for Completion {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "Q{} {}", self.quarter, self.year)
    }
}

pub fn parse_area(area: &Text<'_>) -> Result<f64, SkipReason> {
    let area_m2 = parse_decimal(area.as_str()).ok();
    area_m2
        .filter(|area_m2| AREA_M2.contains(area_m2))
        .ok_or(SkipReason::InvalidArea)
}

/// Parses the price of one unit and returns the price of `unit_count` units.
pub fn parse_price(price: &Text<'_>, unit_count: f64) -> Result<i64, SkipReason> {
    let unit_price_rub = parse_rubles(price.as_str()).map_err(|_| SkipReason::InvalidPrice)?;
    let price_rub = (unit_price_rub as f64 * unit_count).round() as i64;
    PRICE_RUB
        .contains(&price_rub)
        .then_some(price_rub)
        .ok_or(SkipReason::InvalidPrice)
}

pub fn check_currency(currency: &Text<'_>) -> Result<(), SkipReason> {
    match currency.is_empty_or_one_of(&RUBLE_CODES) {
        true => Ok(()),
        false => Err(SkipReason::ForeignCurrency),
    }
}
