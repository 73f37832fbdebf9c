use military_mortgage_server::catalog::{
    PropertyInput, fetch_property_input, save_specialist_edit,
};
use military_mortgage_server::validation::Validate;
use serde_json::{Value, json};

use crate::support::TestServer;
use crate::support::fixtures::create_property;

fn create_input(overrides: Value) -> PropertyInput {
    serde_json::from_value(create_property(overrides)).unwrap()
}

/// Imports a property dated 2024, imports it again with `overrides` and returns its date.
async fn get_date_after_change(overrides: Value) -> Value {
    let server = TestServer::start().await;
    for fields in [json!({ "updatedAt": "2024-03-01T09:00:00Z" }), overrides] {
        server
            .import_content(json!({ "properties": [create_property(fields)] }))
            .await;
    }
    server.create_client().get("/properties/park").await.json()["updatedAt"].clone()
}

#[test]
fn reports_every_invalid_field() {
    let input = create_input(json!({
        "id": "a/b",
        "name": " ",
        "lat": 91,
        "completion": "Q5 2027",
        "flats": [{ "type": "Студия", "areaM2": 26.4, "priceRub": 0 }],
    }));

    assert_eq!(
        json!(input.validate().unwrap_err()),
        json!({
            "id": "invalid_format",
            "name": "required",
            "lat": "out_of_range",
            "completion": "invalid_format",
            "flats[0].priceRub": "out_of_range",
        })
    );
}

#[test]
fn requires_region_category_and_coordinates_to_publish() {
    let input =
        create_input(json!({ "regionCode": "", "priceCategory": null, "lat": null, "lon": null }));

    assert_eq!(
        input.validate().unwrap_err().to_string(),
        "lat: required, lon: required, priceCategory: required, regionCode: required"
    );
}

#[test]
fn requires_flats_or_a_price() {
    let input = create_input(json!({ "flats": [] }));

    assert_eq!(input.validate().unwrap_err().to_string(), "flats: required");
}

#[test]
fn lowers_the_price_to_that_of_the_cheapest_flat() {
    let input = create_input(json!({ "priceFrom": 9_000_000 }));

    assert_eq!(input.validate().unwrap().price_from, Some(4_850_000));
}

#[tokio::test]
async fn keeps_the_price_date_when_other_fields_change() {
    let updated_at = get_date_after_change(json!({ "name": "ЖК «Сад»" })).await;

    assert_eq!(updated_at, "2024-03-01T09:00:00Z");
}

#[tokio::test]
async fn renews_the_price_date_when_a_price_changes() {
    let updated_at = get_date_after_change(json!({ "priceFrom": 4_000_000 })).await;

    assert!(updated_at.as_str().unwrap() > "2025");
}

#[tokio::test]
async fn marks_only_the_fields_that_a_specialist_changed() {
    let server = TestServer::start().await;
    server
        .import_content(json!({ "properties": [create_property(json!({}))] }))
        .await;
    let mut connection = server.state.pool.acquire().await.unwrap();
    let stored = fetch_property_input(&mut *connection, "park")
        .await
        .unwrap()
        .unwrap();
    let edited = PropertyInput {
        discount_pct: 7.0,
        ..stored
    };

    save_specialist_edit(&mut connection, &edited.validate().unwrap())
        .await
        .unwrap();

    let edited_fields: Vec<String> = sqlx::query_scalar("SELECT edited_fields FROM properties")
        .fetch_one(&mut *connection)
        .await
        .unwrap();
    assert_eq!(edited_fields, ["discountPct"]);
}
