use military_mortgage_server::catalog::{
    PriceCategory, PropertyInput, PropertyStatus, fetch_property_input, save_specialist_edit,
};
use military_mortgage_server::imports::Outcome::{Added, Changed, Unchanged, Withdrawn};
use military_mortgage_server::imports::{ImportKind, Mode, Rejection, Report, SkipReason};
use military_mortgage_server::validation::Validate;
use serde_json::json;

use super::{CIAN_FEED, fetch_texts, list_counts, list_skip_reasons, run_import};
use crate::support::TestServer;

const YANDEX_FEED: &str = include_str!("../../fixtures/imports/yandex.xml");
const DOMCLICK_FEED: &str = include_str!("../../fixtures/imports/domclick.xml");

async fn import_named_feed(
    server: &TestServer,
    feed: &str,
    name: &str,
) -> Result<Report, Rejection> {
    run_import(server, ImportKind::Feed, feed, name, Mode::Apply).await
}

async fn import_feed(server: &TestServer, feed: &str) -> Report {
    import_named_feed(server, feed, "Ока").await.unwrap()
}

async fn list_statuses(server: &TestServer) -> Vec<String> {
    fetch_texts(
        server,
        "SELECT name || ': ' || status FROM properties ORDER BY price_from",
    )
    .await
}

/// Returns the property of `YANDEX_FEED`.
async fn fetch_property(server: &TestServer) -> PropertyInput {
    let ids = fetch_texts(
        server,
        "SELECT id FROM properties WHERE external_id = '501'",
    )
    .await;
    fetch_property_input(&server.state.pool, &ids[0])
        .await
        .unwrap()
        .unwrap()
}

async fn edit_property(server: &TestServer, edit: impl FnOnce(&mut PropertyInput)) {
    let mut property = fetch_property(server).await;
    edit(&mut property);
    let mut connection = server.state.pool.acquire().await.unwrap();
    save_specialist_edit(&mut connection, &property.validate().unwrap())
        .await
        .unwrap();
}

async fn start_with_published_property() -> TestServer {
    let server = TestServer::start().await;
    import_feed(&server, YANDEX_FEED).await;
    edit_property(&server, |property| {
        property.price_category = Some(PriceCategory::Comfort);
        property.status = PropertyStatus::Published;
    })
    .await;
    server
}

#[tokio::test]
async fn new_properties_wait_as_drafts() {
    let server = TestServer::start().await;

    import_feed(&server, CIAN_FEED).await;

    assert_eq!(
        list_statuses(&server).await,
        ["Сосновый берег: draft", "Речной квартал: draft"]
    );
}

#[tokio::test]
async fn published_property_has_the_values_of_the_feed() {
    let server = start_with_published_property().await;
    let path = format!("/properties/{}", fetch_property(&server).await.id);

    let property = server.create_client().get(&path).await.json();

    assert_eq!(property["regionCode"], "RU-TUL");
    assert_eq!(property["priceFrom"], 3_900_000);
    assert_eq!(
        property["flats"][1],
        json!({"type": "1-комнатная", "areaM2": 36.2, "priceRub": 5_100_000})
    );
}

#[tokio::test]
async fn preview_saves_nothing() {
    let server = TestServer::start().await;

    let report = run_import(&server, ImportKind::Feed, CIAN_FEED, "", Mode::Preview).await;

    assert_eq!(list_counts(&report.unwrap()), [(Added, 2)]);
    assert!(list_statuses(&server).await.is_empty());
}

#[tokio::test]
async fn repeated_import_changes_nothing() {
    let server = start_with_published_property().await;

    assert_eq!(
        list_counts(&import_feed(&server, YANDEX_FEED).await),
        [(Unchanged, 1)]
    );
}

#[tokio::test]
async fn later_import_updates_prices_and_keeps_edits_and_photos() {
    let server = start_with_published_property().await;
    edit_property(&server, |property| {
        property.name = "ЖК «Яблоневый сад»".to_owned();
        property.lat = Some(54.2);
        property.discount_pct = 3.0;
        property.photo_ids = vec!["photo".to_owned()];
    })
    .await;
    let mut expected = fetch_property(&server).await;
    expected.flats[1].price_rub = 5_250_000;

    import_feed(&server, &YANDEX_FEED.replace("5100000", "5250000")).await;

    assert_eq!(fetch_property(&server).await, expected);
}

#[tokio::test]
async fn edited_prices_are_kept_and_reported() {
    let server = start_with_published_property().await;
    edit_property(&server, |property| property.flats[1].price_rub = 5_000_000).await;

    let report = import_feed(&server, YANDEX_FEED).await;

    assert_eq!(list_skip_reasons(&report), [SkipReason::EditedPrices]);
    assert_eq!(fetch_property(&server).await.flats[1].price_rub, 5_000_000);
}

#[tokio::test]
async fn withdraws_only_the_properties_of_the_same_feed() {
    let server = start_with_published_property().await;
    import_named_feed(&server, DOMCLICK_FEED, "Верфь")
        .await
        .unwrap();

    let report = import_named_feed(&server, CIAN_FEED, " верфь ")
        .await
        .unwrap();

    assert_eq!(list_counts(&report), [(Added, 2), (Withdrawn, 2)]);
    assert_eq!(
        fetch_property(&server).await.status,
        PropertyStatus::Published
    );
}

#[tokio::test]
async fn withdraws_a_fully_booked_property() {
    let server = TestServer::start().await;
    import_feed(&server, DOMCLICK_FEED).await;

    import_feed(
        &server,
        &DOMCLICK_FEED.replacen("<booking>0", "<booking>1", 1),
    )
    .await;

    assert_eq!(
        list_statuses(&server).await,
        ["ЖК «Парус»: withdrawn", "ЖК «Фрегат»: draft"]
    );
}

#[tokio::test]
async fn keeps_a_property_whose_prices_are_unreadable() {
    let server = TestServer::start().await;
    import_feed(&server, CIAN_FEED).await;

    let report = import_feed(&server, &CIAN_FEED.replace("9300000", "по запросу")).await;

    assert_eq!(list_skip_reasons(&report), [SkipReason::InvalidPrice]);
    assert_eq!(list_statuses(&server).await[1], "Речной квартал: draft");
}

#[tokio::test]
async fn republishes_a_sold_out_property_whose_flats_return() {
    let server = start_with_published_property().await;
    import_feed(&server, CIAN_FEED).await;
    assert_eq!(
        fetch_property(&server).await.status,
        PropertyStatus::Withdrawn
    );

    import_feed(&server, YANDEX_FEED).await;

    assert_eq!(
        fetch_property(&server).await.status,
        PropertyStatus::Published
    );
}

#[tokio::test]
async fn does_not_republish_a_property_that_a_specialist_withdrew() {
    let server = start_with_published_property().await;
    import_feed(&server, CIAN_FEED).await;
    edit_property(&server, |property| {
        property.status = PropertyStatus::Published
    })
    .await;
    edit_property(&server, |property| {
        property.status = PropertyStatus::Withdrawn
    })
    .await;

    import_feed(&server, YANDEX_FEED).await;

    assert_eq!(
        fetch_property(&server).await.status,
        PropertyStatus::Withdrawn
    );
}

#[tokio::test]
async fn complex_that_receives_an_id_stays_the_same_property() {
    let server = TestServer::start().await;
    import_feed(&server, DOMCLICK_FEED).await;

    let report = import_feed(&server, &DOMCLICK_FEED.replacen("<id>0", "<id>801", 1)).await;

    assert_eq!(list_counts(&report)[0], (Changed, 1));
    assert_eq!(list_statuses(&server).await.len(), 2);
}

#[tokio::test]
async fn empty_feed_withdraws_nothing() {
    let server = start_with_published_property().await;

    let result = import_named_feed(&server, "<realty-feed></realty-feed>", "Ока").await;

    assert_eq!(result.unwrap_err(), Rejection::NoRecords);
    assert_eq!(
        fetch_property(&server).await.status,
        PropertyStatus::Published
    );
}

#[tokio::test]
async fn unnamed_file_continues_the_feed_that_has_its_complex() {
    let server = start_with_published_property().await;

    let report = import_named_feed(&server, YANDEX_FEED, "").await.unwrap();

    assert_eq!(report.feed_name.unwrap(), "Ока");
}

#[tokio::test]
async fn unnamed_file_that_shares_only_an_id_starts_a_new_feed() {
    let server = start_with_published_property().await;

    let report = import_named_feed(&server, &CIAN_FEED.replace("701", "501"), "")
        .await
        .unwrap();

    assert_eq!(report.feed_name.unwrap(), "Сосновый берег");
}

#[tokio::test]
async fn unnamed_file_that_matches_two_feeds_is_refused() {
    let server = start_with_published_property().await;
    import_named_feed(&server, YANDEX_FEED, "Копия")
        .await
        .unwrap();

    let result = import_named_feed(&server, YANDEX_FEED, "").await;

    assert_eq!(result.unwrap_err(), Rejection::FeedNameRequired);
}
