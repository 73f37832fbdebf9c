use serde_json::{Value, json};

use crate::support::fixtures::{
    create_bank_offer, create_lookup, create_news_item, create_png, create_property,
    create_scheme_params,
};
use crate::support::{CommandOutput, TestServer};

/// Creates content with one record in every section.
fn create_content() -> Value {
    json!({
        "regions": [{ "code": "NEW", "name": "Новый", "centerLat": 45.6, "centerLon": 63.3 }],
        "properties": [create_property(json!({ "regionCode": "NEW", "photos": ["photo.png"] }))],
        "bankOffers": [create_bank_offer(json!({}))],
        "schemeParams": [create_scheme_params(json!({}))],
        "news": [create_news_item(json!({ "imageUrl": "photo.png" }))],
        "lookups": [create_lookup(json!({ "updatedAt": null }))],
        "association": { "name": "Ассоциация" },
    })
}

async fn run_import(
    server: &TestServer,
    content: impl ToString,
    options: &[&str],
) -> CommandOutput {
    server.write_file("photo.png", create_png(30, 20));
    server.write_file("content.json", content.to_string());
    server
        .run_binary(&[&["import", "content", "content.json"], options].concat())
        .await
}

async fn get_error_message(content: impl ToString) -> String {
    let output = run_import(&TestServer::start().await, content, &[]).await;
    assert!(!output.is_success, "{output:?}");
    let message = output
        .stderr
        .strip_prefix("error: cannot import content.json: ");
    message.unwrap().trim_end().to_owned()
}

async fn get_property_error(overrides: Value) -> String {
    get_error_message(json!({ "properties": [create_property(overrides)] })).await
}

#[tokio::test]
async fn reports_the_counts_of_each_section() {
    let server = TestServer::start().await;

    let output = run_import(&server, create_content(), &[]).await;

    assert_eq!(
        output.stdout,
        "regions: 1 added, 0 changed, 0 unchanged\n\
         properties: 1 added, 0 changed, 0 unchanged\n\
         bankOffers: 1 added, 0 changed, 0 unchanged\n\
         schemeParams: 1 added, 0 changed, 0 unchanged\n\
         news: 1 added, 0 changed, 0 unchanged\n\
         association: 0 added, 1 changed, 0 unchanged\n\
         lookups: 1 added, 0 changed, 0 unchanged\n"
    );
}

#[tokio::test]
async fn changes_nothing_when_repeated() {
    let server = TestServer::start().await;
    run_import(&server, create_content(), &[]).await;

    let output = run_import(&server, create_content(), &[]).await;

    assert_eq!(
        output
            .stdout
            .matches("0 added, 0 changed, 1 unchanged")
            .count(),
        7
    );
}

#[tokio::test]
async fn replaces_a_lookup_whose_number_is_spelled_differently() {
    let server = TestServer::start().await;
    run_import(&server, create_content(), &[]).await;
    let lookup = create_lookup(json!({ "number": "№ 2611 00012345", "state": "paid" }));

    let output = run_import(&server, json!({ "lookups": [lookup] }), &[]).await;

    assert_eq!(output.stdout, "lookups: 0 added, 1 changed, 0 unchanged\n");
}

#[tokio::test]
async fn publishes_the_photos_of_its_records() {
    let server = TestServer::start().await;
    let client = server.create_client();

    run_import(&server, create_content(), &[]).await;

    let photo_path = &client.get("/properties/park").await.json()["photos"][0];
    assert_eq!(client.get(photo_path.as_str().unwrap()).await.status, 200);
    assert_eq!(
        &client.get("/news/steps").await.json()["imageUrl"],
        photo_path
    );
}

#[tokio::test]
async fn a_dry_run_saves_nothing() {
    let server = TestServer::start().await;

    let output = run_import(&server, create_content(), &["--dry-run"]).await;

    assert!(output.stdout.contains("properties: 1 added"), "{output:?}");
    assert_eq!(
        server.create_client().get("/properties").await.json(),
        json!([])
    );
    assert!(!server.directory.path().join("files/photos").exists());
}

#[tokio::test]
async fn saves_no_record_if_a_later_one_is_refused() {
    let server = TestServer::start().await;
    let properties = [
        json!({ "id": "a" }),
        json!({ "id": "b", "regionCode": "UNKNOWN" }),
    ];

    let output = run_import(
        &server,
        json!({ "properties": properties.map(create_property) }),
        &[],
    )
    .await;

    assert_eq!(
        output.stderr,
        "error: cannot import content.json: properties[1] (id \"b\"): regionCode: not_found\n"
    );
    assert_eq!(
        server.create_client().get("/properties").await.json(),
        json!([])
    );
}

#[tokio::test]
async fn accepts_a_byte_order_mark() {
    let server = TestServer::start().await;

    let output = run_import(&server, format!("\u{FEFF}{}", create_content()), &[]).await;

    assert!(output.is_success, "{output:?}");
}

#[tokio::test]
async fn names_a_field_that_breaks_a_rule() {
    assert_eq!(
        get_property_error(json!({ "discountPct": 101 })).await,
        r#"properties[0] (id "park"): discountPct: out_of_range"#
    );
}

#[tokio::test]
async fn names_a_field_of_the_wrong_type() {
    assert_eq!(
        get_property_error(json!({ "lat": "45" })).await,
        r#"properties[0] (id "park"): lat: invalid type: string "45", expected f64"#
    );
}

#[tokio::test]
async fn names_the_expected_date_format() {
    let offer = create_bank_offer(json!({ "validFrom": "31.01.2026" }));

    let message = get_error_message(json!({ "bankOffers": [offer] })).await;

    assert!(message.ends_with("expected YYYY-MM-DD"), "{message}");
}

#[tokio::test]
async fn names_a_misspelled_field() {
    let message = get_property_error(json!({ "discount": 3 })).await;

    assert!(message.contains("unknown field `discount`"), "{message}");
}

#[tokio::test]
async fn names_a_photo_that_is_not_an_image() {
    assert_eq!(
        get_property_error(json!({ "photos": ["content.json"] })).await,
        "properties[0] (id \"park\"): photos: content.json: \
         the file is not a JPEG, PNG or WebP image"
    );
}

#[tokio::test]
async fn names_both_records_with_one_key() {
    let offers = [json!({}), json!({})].map(create_bank_offer);

    assert_eq!(
        get_error_message(json!({ "bankOffers": offers })).await,
        r#"bankOffers[1] (id "redut"): duplicate of bankOffers[0]"#
    );
}

#[tokio::test]
async fn refuses_a_lookup_state_of_the_other_kind() {
    let lookup = create_lookup(json!({ "state": "dispatched" }));

    assert_eq!(
        get_error_message(json!({ "lookups": [lookup] })).await,
        r#"lookups[0] (number "2611-00012345"): state: out_of_range"#
    );
}

#[tokio::test]
async fn names_the_position_of_a_syntax_error() {
    let message = get_error_message("{\n\"news\": [,]}").await;

    assert!(
        message.ends_with("expected value at line 2 column 10"),
        "{message}"
    );
}
