//! What holds for every content editor.

use serde_json::{Value, json};

use super::html::{EditorForm, select_texts};
use crate::support::{TestServer, fixtures};

const MARKUP: &str = "</textarea>\"><script>alert(1)</script>";
/// Each editor with one of its free-text fields.
const EDITORS: [(&str, &str); 6] = [
    ("/back-office/properties/park/edit", "name"),
    ("/back-office/offers/redut/edit", "bankName"),
    ("/back-office/news/steps/edit", "summary"),
    ("/back-office/regions/RU-KDA/edit", "name"),
    ("/back-office/lookups/agreement/2611-00012345/edit", "note"),
    ("/back-office/association", "name"),
];
const LIST_PATHS: [&str; 6] = [
    "/back-office/properties",
    "/back-office/offers",
    "/back-office/scheme-params",
    "/back-office/news",
    "/back-office/regions",
    "/back-office/lookups",
];

async fn start_with_content() -> TestServer {
    let server = TestServer::start().await;
    let content = json!({
        "properties": [fixtures::create_property(json!({}))],
        "bankOffers": [fixtures::create_bank_offer(json!({}))],
        "schemeParams": [fixtures::create_scheme_params(json!({}))],
        "news": [fixtures::create_news_item(json!({}))],
        "lookups": [fixtures::create_lookup(json!({}))],
        "association": { "hotlinePhone": "78000000000", "privacyText": "Первая строка\nВторая" },
    });
    server.import_content(content).await;
    server
}

async fn dump_content(server: &TestServer) -> Value {
    let query = sqlx::query_scalar(
        "SELECT jsonb_build_array(properties, bank_offers, scheme_params, news_items, lookups, association, regions)
         FROM properties, bank_offers, scheme_params, news_items, lookups, association, regions
         WHERE code = 'RU-KDA'",
    );
    query.fetch_one(&server.state.pool).await.unwrap()
}

#[tokio::test]
async fn saving_an_untouched_form_changes_nothing() {
    let server = start_with_content().await;
    let specialist = server.sign_in_specialist().await;
    let expected = dump_content(&server).await;

    for path in EDITORS
        .map(|(path, _)| path)
        .into_iter()
        .chain(["/back-office/scheme-params/2023/edit"])
    {
        assert_eq!(
            specialist.submit_editor(path, &[]).await.status,
            303,
            "{path}"
        );
    }

    assert_eq!(dump_content(&server).await, expected);
}

#[tokio::test]
async fn a_refused_form_keeps_the_typed_text() {
    let server = start_with_content().await;
    let specialist = server.sign_in_specialist().await;
    let long_text = MARKUP.repeat(20);

    for (path, field) in EDITORS {
        let response = specialist.submit_editor(path, &[(field, &long_text)]).await;

        assert_eq!(response.status, 422, "{path}");
        assert_eq!(
            EditorForm::parse(path, response.text()).get_values(field),
            [&long_text],
            "{path}"
        );
    }
}

#[tokio::test]
async fn saved_markup_stays_text_on_every_page() {
    let server = start_with_content().await;
    let specialist = server.sign_in_specialist().await;
    for (path, field) in EDITORS {
        assert_eq!(
            specialist
                .submit_editor(path, &[(field, MARKUP)])
                .await
                .status,
            303
        );
    }

    for path in EDITORS.map(|(path, _)| path).into_iter().chain(LIST_PATHS) {
        assert!(
            !specialist.get_page(path).await.contains("<script>alert"),
            "{path}"
        );
    }
}

#[tokio::test]
async fn a_save_keeps_a_colleagues_change_to_another_field() {
    let server = start_with_content().await;
    let specialist = server.sign_in_specialist().await;
    let form = EditorForm::open(&specialist, "/back-office/news/steps/edit").await;
    specialist
        .submit_editor(
            "/back-office/news/steps/edit",
            &[("summary", "Новый анонс")],
        )
        .await;

    form.fill_in(&[("title", "Новый заголовок")])
        .submit(&specialist)
        .await;

    let item = specialist.get("/news/steps").await.json();
    assert_eq!(
        [&item["title"], &item["summary"]],
        ["Новый заголовок", "Новый анонс"]
    );
}

#[tokio::test]
async fn a_flash_message_is_shown_once() {
    let server = start_with_content().await;
    let specialist = server.sign_in_specialist().await;
    let response = specialist
        .submit_editor("/back-office/association", &[])
        .await;

    let first_page = specialist.follow_redirect(&response).await;
    let reloaded_page = specialist.follow_redirect(&response).await;

    assert_eq!(select_texts(&first_page, ".toast"), ["Сведения сохранены"]);
    assert!(select_texts(&reloaded_page, ".toast").is_empty());
}

#[tokio::test]
async fn a_deleted_record_has_no_editor() {
    let server = start_with_content().await;
    let specialist = server.sign_in_specialist().await;

    for record in [
        "offers/redut",
        "scheme-params/2023",
        "news/steps",
        "regions/RU-MOW",
        "lookups/agreement/2611-00012345",
    ] {
        let page = specialist
            .get_page(&format!("/back-office/{record}/edit"))
            .await;
        let delete_path = format!("/back-office/{record}/delete");
        assert_eq!(
            select_texts(&page, &format!("form[action='{delete_path}']")).len(),
            1
        );

        specialist.post_form(&delete_path, &[]).await;

        assert_eq!(
            specialist
                .get(&format!("/back-office/{record}/edit"))
                .await
                .status,
            404,
            "{record}"
        );
    }
}

#[tokio::test]
async fn lists_accept_any_query_parameters() {
    let server = start_with_content().await;
    let specialist = server.sign_in_specialist().await;

    for path in LIST_PATHS {
        for query in [
            "page=0",
            "page=-1",
            "page=4294967295",
            "q=%00%FF%25_%5C",
            "status=x&kind=y",
        ] {
            assert_eq!(
                specialist.get(&format!("{path}?{query}")).await.status,
                200,
                "{path}?{query}"
            );
        }
    }
}

#[tokio::test]
async fn a_database_outage_is_a_russian_page() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server.database.block_connections().await;

    let response = specialist.get("/back-office/news").await;

    assert_eq!(response.status, 503);
    assert_eq!(
        select_texts(response.text(), "h1"),
        ["Сервис временно недоступен"]
    );
}
