use serde_json::json;

use super::html::select_texts;
use crate::support::TestServer;
use crate::support::fixtures::create_lookup;

#[tokio::test]
async fn creates_a_record_from_a_printed_number() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let fields = [
        ("number", "серия бд № 2611/ 0001"),
        ("state", "paid"),
        ("note", "Готово"),
    ];

    specialist
        .submit_editor("/back-office/lookups/agreement/new", &fields)
        .await;

    let lookup = specialist.get("/lookups/agreement/БД26110001").await.json();
    assert_eq!(
        [&lookup["number"], &lookup["state"], &lookup["note"]],
        ["БД2611-0001", "paid", "Готово"]
    );
}

#[tokio::test]
async fn warns_that_the_note_is_public() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let page = specialist
        .get_page("/back-office/lookups/certificate/new")
        .await;

    assert_eq!(
        select_texts(&page, ".notice"),
        ["Примечание увидит любой, кто введёт этот номер. \
          Не указывайте имена, телефоны, номер части и место службы."]
    );
}

#[tokio::test]
async fn a_new_record_does_not_replace_one_with_the_same_number() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server
        .import_content(json!({ "lookups": [create_lookup(json!({}))] }))
        .await;

    let response = specialist
        .submit_editor(
            "/back-office/lookups/agreement/new",
            &[("number", "2611 00012345")],
        )
        .await;

    assert_eq!(
        response.list_form_errors(),
        ["number: Запись с этим номером уже есть. Найдите её в списке"]
    );
    assert_eq!(
        specialist
            .get("/lookups/agreement/2611-00012345")
            .await
            .json()["state"],
        "signed"
    );
}

#[tokio::test]
async fn refuses_a_state_of_the_other_kind() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = specialist
        .submit_editor(
            "/back-office/lookups/certificate/new",
            &[("number", "000123"), ("state", "paid")],
        )
        .await;

    assert_eq!(
        response.list_form_errors(),
        ["state: Значение вне допустимых пределов"]
    );
}

#[tokio::test]
async fn searches_by_the_start_of_a_number_and_by_kind() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let lookups = [
        create_lookup(json!({ "number": "2611-0001" })),
        create_lookup(json!({ "number": "AB-261100" })),
        create_lookup(json!({ "number": "26110002", "kind": "certificate" })),
    ];
    server.import_content(json!({ "lookups": lookups })).await;

    for (query, expected) in [
        ("q=№ 2611/ 00", &["2611-0001", "2611 0002"][..]),
        ("q=ав", &["AB-261100"]),
        ("q=2611&kind=certificate", &["2611 0002"]),
    ] {
        let page = specialist
            .get_page(&format!("/back-office/lookups?{query}"))
            .await;

        assert_eq!(select_texts(&page, ".row-link"), expected, "{query}");
    }
}
