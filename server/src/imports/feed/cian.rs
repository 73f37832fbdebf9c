//! The `object` element of a CIAN feed, version 2.

use serde::Deserialize;

use super::listing::{
    Completion, ComplexDetails, Layout, ListedFlat, Listing, Text, check_currency, parse_area,
    parse_coordinates, parse_price,
};
use crate::imports::SkipReason;

const OPEN_PLAN_ROOM_COUNT: &str = "7";
const STUDIO_ROOM_COUNT: &str = "9";

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "PascalCase")]
pub struct Object<'a> {
    #[serde(borrow)]
    category: Text<'a>,
    is_apartments: Text<'a>,
    address: Text<'a>,
    coordinates: Point<'a>,
    flat_rooms_count: Text<'a>,
    total_area: Text<'a>,
    #[serde(rename = "JKSchema")]
    complex: Complex<'a>,
    building: Building<'a>,
    bargain_terms: BargainTerms<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "PascalCase")]
struct Point<'a> {
    #[serde(borrow)]
    lat: Text<'a>,
    lng: Text<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "PascalCase")]
struct Complex<'a> {
    #[serde(borrow)]
    id: Text<'a>,
    name: Text<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "PascalCase")]
struct Building<'a> {
    #[serde(borrow)]
    deadline: Deadline<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "PascalCase")]
struct Deadline<'a> {
    #[serde(borrow)]
    year: Text<'a>,
    quarter: Text<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "PascalCase")]
struct BargainTerms<'a> {
    #[serde(borrow)]
    price: Text<'a>,
    currency: Text<'a>,
}

impl Object<'_> {
    pub fn to_listing(&self) -> Listing<'_> {
        Listing {
            complex: ComplexDetails {
                id: self.complex.id.as_str(),
                name: self.complex.name.as_str(),
                developer_name: "",
                address_parts: ["", "", self.address.as_str()],
                coordinates: parse_coordinates(&self.coordinates.lat, &self.coordinates.lng),
            },
            flat: self.to_flat(),
        }
    }

    fn to_flat(&self) -> Result<ListedFlat, SkipReason> {
        if !self
            .category
            .is_empty_or_one_of(&["newbuildingflatsale", "flatsale"])
        {
            return Err(SkipReason::NotFlatForSale);
        }
        if self.is_apartments.is_true() {
            return Err(SkipReason::NotHousing);
        }
        check_currency(&self.bargain_terms.currency)?;
        let deadline = &self.building.deadline;
        Ok(ListedFlat {
            layout: match self.flat_rooms_count.as_str() {
                STUDIO_ROOM_COUNT => Layout::Studio,
                OPEN_PLAN_ROOM_COUNT => Layout::OpenPlan,
                _ => Layout::parse_room_count(&self.flat_rooms_count)?,
            },
            area_m2: parse_area(&self.total_area)?,
            price_rub: parse_price(&self.bargain_terms.price, 1.0)?,
            completion: Completion::parse(&deadline.year, &deadline.quarter),
        })
    }
}
