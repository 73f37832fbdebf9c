use military_mortgage_server::offers::{
    BankOffer, RecordOrigin, fetch_current_bank_offers, save_bank_offers,
};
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
    let offer = create_bank_offer(json!({ "validFrom": "2026-02-01", "validTo": "2026-02-28" }));
    server
        .import_content(json!({ "bankOffers": [offer] }))
        .await;

    for (today, expected_count) in [
        ("2026-01-31", 0),
        ("2026-02-01", 1),
        ("2026-02-28", 1),
        ("2026-03-01", 0),
    ] {
        let offers = fetch_current_bank_offers(&server.state.pool, today.parse().unwrap()).await;

        assert_eq!(offers.unwrap().len(), expected_count, "{today}");
    }
}

#[tokio::test]
async fn hides_ended_and_future_offers() {
    let server = TestServer::start().await;
    let offers = [
        json!({ "id": "ended", "validTo": "2020-12-31" }),
        json!({ "id": "current" }),
        json!({ "id": "future", "validFrom": "2100-01-01" }),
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
    let mut connection = server.state.pool.acquire().await.unwrap();

    save_bank_offers(&mut connection, &[offer], RecordOrigin::DailyJob)
        .await
        .unwrap();

    let response = server.create_client().get("/bank-offers").await;
    assert_eq!(response.list_field("ratePct"), [17.9]);
}

#[tokio::test]
async fn returns_the_parameters_of_the_newest_year_that_has_begun() {
    let server = TestServer::start().await;
    let years = [2022, 2023, 2100];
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
