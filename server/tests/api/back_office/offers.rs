use serde_json::json;

use super::html::{EditorForm, select_texts};
use crate::support::TestServer;
use crate::support::fixtures::{create_bank_offer, create_scheme_params};

#[tokio::test]
async fn creates_an_offer_from_values_as_people_type_them() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let fields = [
        ("bankName", " Редут Банк "),
        ("program", "family"),
        ("ratePct", "5,95 %"),
        ("maxLoanRub", "4\u{a0}700 000 руб."),
        ("minDownPct", "20.1"),
        ("maxTermMonths", "300 мес."),
        ("validFrom", "1.2.2020"),
        ("validTo", "31 декабря 2099 г."),
    ];

    specialist
        .submit_editor("/back-office/offers/new", &fields)
        .await;

    let offer = &specialist.get("/bank-offers").await.json()[0];
    assert_eq!(
        *offer,
        json!({
            "id": offer["id"],
            "bankName": "Редут Банк",
            "program": "family",
            "ratePct": 5.95,
            "maxLoanRub": 4_700_000,
            "minDownPct": 20.1,
            "maxTermMonths": 300,
            "validFrom": "2020-02-01",
            "validTo": "2099-12-31",
        })
    );
}

#[tokio::test]
async fn shows_all_errors_of_an_offer_at_once() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let fields = [
        ("ratePct", "179"),
        ("maxLoanRub", "0"),
        ("maxTermMonths", "300"),
        ("validFrom", "01.02.2026"),
        ("validTo", "31.01.2026"),
    ];

    let response = specialist
        .submit_editor("/back-office/offers/new", &fields)
        .await;

    assert_eq!(
        response.list_form_errors(),
        [
            "bankName: Заполните это поле",
            "ratePct: Введите значение от 0 до 100",
            "minDownPct: Заполните это поле",
            "maxLoanRub: Введите значение от 1 до 10 000 000 000",
            "validTo: Введите дату не раньше 01.02.2026",
        ]
    );
}

#[tokio::test]
async fn lists_expired_offers_separately() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let offers = [
        create_bank_offer(json!({ "id": "a", "bankName": "А" })),
        create_bank_offer(json!({ "id": "b", "bankName": "Б", "validFrom": "2099-01-01" })),
        create_bank_offer(json!({ "id": "c", "bankName": "В", "validTo": "2020-02-01" })),
    ];
    server.import_content(json!({ "bankOffers": offers })).await;

    let current_page = specialist.get_page("/back-office/offers").await;
    let expired_page = specialist
        .get_page("/back-office/offers?status=expired")
        .await;

    assert_eq!(
        select_texts(&current_page, ".badge"),
        ["Действует", "Запланировано"]
    );
    assert_eq!(select_texts(&expired_page, ".row-link"), ["В"]);
}

#[tokio::test]
async fn an_edit_takes_an_offer_over_from_the_daily_job() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server
        .import_content(json!({ "bankOffers": [create_bank_offer(json!({}))] }))
        .await;
    server
        .execute_statement("UPDATE bank_offers SET origin = 'daily_job'")
        .await;

    specialist
        .submit_editor("/back-office/offers/redut/edit", &[("ratePct", "17")])
        .await;

    let query = sqlx::query_scalar("SELECT origin::text FROM bank_offers");
    let origin: String = query.fetch_one(&server.state.pool).await.unwrap();
    assert_eq!(origin, "manual");
}

#[tokio::test]
async fn creates_scheme_params_and_rounds_kopecks() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    specialist
        .submit_editor(
            "/back-office/scheme-params/new",
            &[
                ("year", "2026 г."),
                ("annualContributionRub", "411 184,90 ₽"),
            ],
        )
        .await;

    assert_eq!(
        specialist.get("/scheme-params").await.json(),
        json!({
            "year": 2026,
            "annualContributionRub": 411_185,
            "maxAgeYears": 45,
            "minMembershipYears": 3,
        })
    );
}

#[tokio::test]
async fn new_scheme_params_do_not_replace_an_existing_year() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server
        .import_content(json!({ "schemeParams": [create_scheme_params(json!({}))] }))
        .await;

    let response = specialist
        .submit_editor(
            "/back-office/scheme-params/new",
            &[("year", "2023"), ("annualContributionRub", "1")],
        )
        .await;

    assert_eq!(
        response.list_form_errors(),
        ["year: Параметры на этот год уже есть. Измените их в списке"]
    );
    assert_eq!(
        specialist.get("/scheme-params").await.json()["annualContributionRub"],
        349_614
    );
}

#[tokio::test]
async fn a_new_year_starts_from_the_newest_limits_without_a_contribution() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server
        .import_content(
            json!({ "schemeParams": [create_scheme_params(json!({ "maxAgeYears": 50 }))] }),
        )
        .await;

    let form = EditorForm::open(&specialist, "/back-office/scheme-params/new").await;

    let values =
        ["year", "maxAgeYears", "annualContributionRub"].map(|field| form.get_values(field)[0]);
    assert_eq!(values, ["2024", "50", ""]);
}
