//! The rows of flats in the property form. Each column is one repeated field.

use crate::back_office::FormState;
use crate::back_office::form::values::{parse_area, parse_rubles};
use crate::back_office::format::format_number;
use crate::catalog::{Flat, MAX_FLAT_COUNT};

const COLUMNS: [&str; 3] = ["type", "areaM2", "priceRub"];

pub fn add_flat_row(form: &mut FormState, flat: &Flat) {
    add_row(
        form,
        [
            flat.r#type.clone(),
            format_number(flat.area_m2),
            format_number(flat.price_rub),
        ],
    );
}

pub fn add_blank_row(form: &mut FormState) {
    add_row(form, Default::default());
}

/// Drops blank rows from `form`, so that the index in an error's field name is that of its row.
pub fn parse_flats(form: &mut FormState) -> Vec<Flat> {
    let [types, areas, prices] =
        COLUMNS.map(|column| form.remove_values(&format!("flats.{column}")));
    let rows = types
        .into_iter()
        .zip(areas)
        .zip(prices)
        .map(|((r#type, area), price)| [r#type, area, price]);
    let flats: Vec<_> = rows
        .filter(|row| row.iter().any(|cell| !cell.trim().is_empty()))
        .enumerate()
        .map(|(index, row)| parse_row(form, index, row))
        .collect();
    if flats.len() > MAX_FLAT_COUNT {
        form.add_error(
            &format!("flats[{MAX_FLAT_COUNT}].type"),
            format!("Можно указать не больше {MAX_FLAT_COUNT} квартир"),
        );
    }
    flats
}

/// Parses the cells under the names that validation reports, such as `flats[0].areaM2`.
fn parse_row(form: &mut FormState, index: usize, row: [String; 3]) -> Flat {
    add_row(form, row.clone());
    let [r#type, area, price] = row;
    let [_, area_field, price_field] = COLUMNS.map(|column| format!("flats[{index}].{column}"));
    form.set_value(&area_field, area);
    form.set_value(&price_field, price);
    Flat {
        r#type,
        area_m2: form.parse_required(&area_field, parse_area),
        price_rub: form.parse_required(&price_field, parse_rubles),
    }
}

fn add_row(form: &mut FormState, row: [String; 3]) {
    for (column, cell) in COLUMNS.into_iter().zip(row) {
        form.add_value(&format!("flats.{column}"), cell);
    }
}
