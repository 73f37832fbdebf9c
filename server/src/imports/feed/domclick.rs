//! The `complex` element of a Domclick feed.

use serde::Deserialize;

use super::listing::{
    Completion, ComplexDetails, Layout, ListedFlat, Listing, Text, parse_area, parse_coordinates,
    parse_price,
};
use crate::imports::SkipReason;

const APARTMENT_HOUSING_TYPE: &str = "1";

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct Complex<'a> {
    #[serde(borrow)]
    id: Text<'a>,
    name: Text<'a>,
    address: Text<'a>,
    latitude: Text<'a>,
    longitude: Text<'a>,
    developer: Developer<'a>,
    buildings: Buildings<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Developer<'a> {
    #[serde(borrow)]
    name: Text<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Buildings<'a> {
    #[serde(borrow)]
    building: Vec<Building<'a>>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Building<'a> {
    #[serde(borrow)]
    built_year: Text<'a>,
    ready_quarter: Text<'a>,
    flats: Flats<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Flats<'a> {
    #[serde(borrow)]
    flat: Vec<Flat<'a>>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Flat<'a> {
    #[serde(borrow)]
    room: Text<'a>,
    area: Text<'a>,
    price: Text<'a>,
    booking: Text<'a>,
    housing_type: Text<'a>,
}

impl Complex<'_> {
    pub fn iter_listings(&self) -> impl Iterator<Item = Listing<'_>> {
        let complex = ComplexDetails {
            id: self.id.as_str(),
            name: self.name.as_str(),
            developer_name: self.developer.name.as_str(),
            address_parts: ["", "", self.address.as_str()],
            coordinates: parse_coordinates(&self.latitude, &self.longitude),
        };
        self.buildings.building.iter().flat_map(move |building| {
            let completion = Completion::parse(&building.built_year, &building.ready_quarter);
            building.flats.flat.iter().map(move |flat| Listing {
                complex,
                flat: flat.to_listed_flat(completion),
            })
        })
    }
}

impl Flat<'_> {
    fn to_listed_flat(&self, completion: Option<Completion>) -> Result<ListedFlat, SkipReason> {
        if self.housing_type.as_str() == APARTMENT_HOUSING_TYPE {
            return Err(SkipReason::NotHousing);
        }
        if self.booking.is_true() {
            return Err(SkipReason::Booked);
        }
        Ok(ListedFlat {
            layout: Layout::parse_room_count(&self.room)?,
            area_m2: parse_area(&self.area)?,
            price_rub: parse_price(&self.price, 1.0)?,
            completion,
        })
    }
}
