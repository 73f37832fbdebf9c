use serde_json::json;

use super::html::select_texts;
use crate::support::TestServer;
use crate::support::fixtures::create_property;

#[tokio::test]
async fn creates_a_region_from_pasted_coordinates() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    specialist
        .submit_editor(
            "/back-office/regions/new",
            &[("name", "Сириус"), ("center", "43°24′ с. ш. 39°57′ в. д.")],
        )
        .await;

    let page = specialist.get_page("/back-office/regions?q=сириус").await;
    assert_eq!(select_texts(&page, "td"), ["Сириус", "43.4, 39.95", "нет"]);
}

#[tokio::test]
async fn refuses_the_name_of_another_region() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = specialist
        .submit_editor("/back-office/regions/RU-KDA/edit", &[("name", " москва")])
        .await;

    assert_eq!(
        response.list_form_errors(),
        ["name: Регион с таким названием уже есть"]
    );
}

#[tokio::test]
async fn keeps_a_region_that_has_properties() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    server
        .import_content(json!({ "properties": [create_property(json!({}))] }))
        .await;

    let response = specialist
        .post_form("/back-office/regions/RU-KDA/delete", &[])
        .await;

    assert_eq!(
        select_texts(&specialist.follow_redirect(&response).await, ".notice"),
        ["Регион нельзя удалить, пока в нём есть новостройки, в том числе снятые."]
    );
}
