use chrono::{Datelike, Days};
use military_mortgage_server::calendar::get_moscow_today;
use military_mortgage_server::offers::{BankOffer, RecordOrigin, save_bank_offer};
use military_mortgage_server::validation::Validate;
use serde_json::{Value, json};

use crate::support::TestServer;
use crate::support::fixtures::{create_bank_offer, create_scheme_params};

fn create_input(overrides: Value) -> BankOffer {
    serde_json::from_value(create_bank_offer(overrides)).unwrap()
}

#[tokio::test]
async fn returns_all_fields_of_an_offer() {
    let server = TestServer::start().await;
    let offers = json!([create_bank_offer(json!({ "program": "family" }))]);
    server.import_content(json!({ "bankOffers": offers })).await;

    let response = server.create_client().get("/bank-offers").await;

    assert_eq!(response.json(), offers);
}

#[tokio::test]
async fn lists_an_offer_from_its_first_day_through_its_last() {
    let server = TestServer::start().await;
    let today = get_moscow_today();
    let offers = [
        json!({ "id": "ended", "validTo": today - Days::new(1) }),
        json!({ "id": "current", "validFrom": today, "validTo": today }),
        json!({ "id": "future", "validFrom": today + Days::new(1) }),
    ];
    server
        .import_content(json!({ "bankOffers": offers.map(create_bank_offer) }))
        .await;

    let response = server.create_client().get("/bank-offers").await;

    assert_eq!(response.list_field("id"), ["current"]);
}

#[test]
fn refuses_an_offer_that_ends_before_it_starts() {
    let offer = create_input(json!({ "validFrom": "2026-02-01", "validTo": "2026-01-31" }));

    assert_eq!(
        offer.validate().unwrap_err().to_string(),
        "validTo: out_of_range"
    );
}

#[test]
fn refuses_a_rate_that_is_not_a_number() {
    let offer = BankOffer {
        rate_pct: f64::NAN,
        ..create_input(json!({}))
    };

    assert_eq!(
        offer.validate().unwrap_err().to_string(),
        "ratePct: out_of_range"
    );
}

#[tokio::test]
async fn the_daily_job_cannot_replace_a_manual_offer() {
    let server = TestServer::start().await;
    server
        .import_content(json!({ "bankOffers": [create_bank_offer(json!({}))] }))
        .await;
    let offer = create_input(json!({ "ratePct": 1 })).validate().unwrap();

    save_bank_offer(&server.state.pool, &offer, RecordOrigin::DailyJob)
        .await
        .unwrap();

    let response = server.create_client().get("/bank-offers").await;
    assert_eq!(response.list_field("ratePct"), [17.9]);
}

#[tokio::test]
async fn returns_the_parameters_of_the_newest_year_that_has_begun() {
    let server = TestServer::start().await;
    let years = [2022, 2023, get_moscow_today().year() + 1];
    let params = years.map(|year| create_scheme_params(json!({ "year": year })));
    server
        .import_content(json!({ "schemeParams": params }))
        .await;

    let response = server.create_client().get("/scheme-params").await;

    assert_eq!(
        response.json(),
        json!({
            "year": 2023,
            "annualContributionRub": 349_614,
            "maxAgeYears": 45,
            "minMembershipYears": 3,
        })
    );
}

#[tokio::test]
async fn scheme_parameters_are_not_found_in_a_new_database() {
    let server = TestServer::start().await;

    let response = server.create_client().get("/scheme-params").await;

    response.assert_problem(404, "not_found");
}
