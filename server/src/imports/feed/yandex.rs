//! The `offer` element of a Yandex Realty feed.

use serde::Deserialize;

use super::listing::{
    Completion, ComplexDetails, Layout, ListedFlat, Listing, Text, check_currency, parse_area,
    parse_coordinates, parse_price,
};
use crate::imports::SkipReason;
use crate::imports::text::to_match_key;

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "kebab-case")]
pub struct Offer<'a> {
    #[serde(borrow)]
    r#type: Text<'a>,
    category: Text<'a>,
    apartments: Text<'a>,
    location: Location<'a>,
    sales_agent: SalesAgent<'a>,
    price: Quantity<'a>,
    area: Quantity<'a>,
    rooms: Text<'a>,
    studio: Text<'a>,
    open_plan: Text<'a>,
    building_name: Text<'a>,
    yandex_building_id: Text<'a>,
    built_year: Text<'a>,
    ready_quarter: Text<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "kebab-case")]
struct Location<'a> {
    #[serde(borrow)]
    region: Text<'a>,
    locality_name: Text<'a>,
    address: Text<'a>,
    latitude: Text<'a>,
    longitude: Text<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct SalesAgent<'a> {
    #[serde(borrow)]
    organization: Text<'a>,
    category: Text<'a>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Quantity<'a> {
    #[serde(borrow)]
    value: Text<'a>,
    currency: Text<'a>,
    unit: Text<'a>,
}

impl Offer<'_> {
    pub fn to_listing(&self) -> Listing<'_> {
        let Self {
            location,
            sales_agent,
            ..
        } = self;
        let is_developer = sales_agent
            .category
            .is_empty_or_one_of(&["застройщик", "developer"]);
        Listing {
            complex: ComplexDetails {
                id: self.yandex_building_id.as_str(),
                name: self.building_name.as_str(),
                developer_name: if is_developer {
                    sales_agent.organization.as_str()
                } else {
                    ""
                },
                address_parts: [&location.region, &location.locality_name, &location.address]
                    .map(Text::as_str),
                coordinates: parse_coordinates(&location.latitude, &location.longitude),
            },
            flat: self.to_flat(),
        }
    }

    fn to_flat(&self) -> Result<ListedFlat, SkipReason> {
        if !self.r#type.is_empty_or_one_of(&["продажа", "sale"])
            || !self.category.is_empty_or_one_of(&["квартира", "flat"])
        {
            return Err(SkipReason::NotFlatForSale);
        }
        if self.apartments.is_true() {
            return Err(SkipReason::NotHousing);
        }
        check_currency(&self.price.currency)?;
        let area_m2 = parse_area(&self.area.value)?;
        let price_unit = to_match_key(self.price.unit.as_str());
        let is_price_per_m2 = matches!(price_unit.as_str(), "квм" | "sqm");
        Ok(ListedFlat {
            layout: self.parse_layout()?,
            area_m2,
            price_rub: parse_price(
                &self.price.value,
                if is_price_per_m2 { area_m2 } else { 1.0 },
            )?,
            completion: Completion::parse(&self.built_year, &self.ready_quarter),
        })
    }

    fn parse_layout(&self) -> Result<Layout, SkipReason> {
        if self.studio.is_true() {
            Ok(Layout::Studio)
        } else if self.open_plan.is_true() {
            Ok(Layout::OpenPlan)
        } else {
            Layout::parse_room_count(&self.rooms)
        }
    }
}
