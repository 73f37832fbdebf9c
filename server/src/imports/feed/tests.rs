use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::grouping::Feed;
use crate::imports::{MAX_ROW_COUNT, Rejection, SkipReason};
use crate::validation::Coordinates;

const YANDEX: &str = include_str!("../../../tests/fixtures/imports/yandex.xml");
const CIAN: &str = include_str!("../../../tests/fixtures/imports/cian.xml");
const DOMCLICK: &str = include_str!("../../../tests/fixtures/imports/domclick.xml");

fn parse(text: &str) -> Feed {
    Feed::parse(text.as_bytes()).unwrap()
}

fn get_rejection(text: &str) -> Rejection {
    Feed::parse(text.as_bytes()).unwrap_err()
}

fn list_flats(feed: &Feed) -> Vec<String> {
    let mut lines = Vec::new();
    for complex in &feed.complexes {
        for (layout, flat) in &complex.cheapest_flats {
            lines.push(format!(
                "{}: {layout}, {}, {}",
                complex.name, flat.area_m2, flat.price_rub
            ));
        }
    }
    lines
}

#[test]
fn yandex_feed_yields_the_cheapest_flat_of_each_layout() {
    let expected = [
        "Яблоневый сад: Студия, 26, 3900000",
        "Яблоневый сад: 1-комнатная, 36.2, 5100000",
    ];
    assert_eq!(list_flats(&parse(YANDEX)), expected);
}

#[test]
fn yandex_feed_yields_the_details_of_the_complex() {
    let complex = &parse(YANDEX).complexes[0];
    assert_eq!(complex.developer_name, "Ока Девелопмент");
    assert_eq!(complex.address, "Тульская область, Тула, ул. Садовая, 5");
    assert_eq!(
        complex.coordinates,
        Some(Coordinates {
            lat: 54.19,
            lon: 37.61
        })
    );
    assert_eq!(complex.completion.unwrap().to_string(), "Q4 2028");
}

#[test]
fn cian_room_counts_9_and_7_are_a_studio_and_an_open_plan() {
    let expected = [
        "Сосновый берег: Студия, 24.4, 4800000",
        "Сосновый берег: Свободная планировка, 61, 10200000",
        "Речной квартал: 2-комнатная, 56.1, 9300000",
    ];
    assert_eq!(list_flats(&parse(CIAN)), expected);
}

#[test]
fn domclick_complexes_with_id_0_stay_separate() {
    let expected = [
        "ЖК «Парус»: Студия, 23.1, 6400000",
        "ЖК «Фрегат»: 3-комнатная, 78, 15900000",
    ];
    assert_eq!(list_flats(&parse(DOMCLICK)), expected);
}

#[test]
fn counts_booked_flats_and_apartments_as_skipped() {
    let expected = [(SkipReason::Booked, 1), (SkipReason::NotHousing, 1)];
    assert_eq!(parse(DOMCLICK).skipped_flat_counts, expected.into());
}

#[test]
fn complexes_with_one_name_and_different_ids_stay_separate() {
    assert_eq!(
        parse(&CIAN.replace("Речной квартал", "Сосновый берег"))
            .complexes
            .len(),
        2
    );
}

#[test]
fn flat_without_a_complex_id_joins_the_complex_of_its_name() {
    let feed = parse(&CIAN.replacen("<Id>701</Id>", "<Id/>", 1));
    let complex = &feed.complexes[0];
    assert_eq!(
        (complex.external_id.as_str(), complex.flat_count),
        ("701", 2)
    );
}

#[test]
fn skips_a_placeholder_price() {
    let feed = parse(&CIAN.replace("4800000", "1"));
    assert_eq!(
        feed.skipped_flat_counts,
        [(SkipReason::InvalidPrice, 1)].into()
    );
}

#[test]
fn reads_windows_1251() {
    let text = CIAN.replace("utf-8", "windows-1251");
    let feed = Feed::parse(&encoding_rs::WINDOWS_1251.encode(&text).0).unwrap();
    assert_eq!(feed.complexes[0].name, "Сосновый берег");
}

#[test]
fn reads_cdata_and_predefined_entities() {
    let feed = parse(&CIAN.replace("Речной квартал", "<![CDATA[Река]]> &amp; &#1087;арк"));
    assert_eq!(feed.complexes[1].name, "Река & парк");
}

#[test]
fn ignores_html_entities_in_unused_elements() {
    let description = "<Description>&nbsp;Дом & сад&hellip;</Description><Category>";
    assert_eq!(
        parse(&CIAN.replace("<Category>", description))
            .complexes
            .len(),
        2
    );
}

#[test]
fn does_not_expand_declared_entities() {
    let text = CIAN
        .replace("<feed>", "<!DOCTYPE feed [<!ENTITY name \"Имя\">]><feed>")
        .replace("Речной квартал", "&name;");
    assert!(matches!(
        get_rejection(&text),
        Rejection::MalformedXml {
            line_number: 14,
            ..
        }
    ));
}

#[test]
fn rejects_a_feed_without_listings() {
    assert_eq!(get_rejection("<feed/>"), Rejection::NoRecords);
}

#[test]
fn rejects_a_feed_whose_flats_are_all_skipped() {
    let expected = Rejection::NoFlatsForSale(SkipReason::ForeignCurrency);
    assert_eq!(get_rejection(&CIAN.replace("rur", "usd")), expected);
}

#[test]
fn rejects_another_kind_of_file() {
    for text in ["<html><body>404</body></html>", "Банк;Ставка"] {
        assert_eq!(get_rejection(text), Rejection::UnknownFeedFormat);
    }
}

#[test]
fn rejects_deep_nesting() {
    assert_eq!(
        get_rejection(&"<feed>".repeat(33)),
        Rejection::NestingTooDeep
    );
}

#[test]
fn rejects_more_listings_than_the_limit() {
    let text = format!("<feed>{}</feed>", "<object/>".repeat(MAX_ROW_COUNT + 1));
    assert_eq!(get_rejection(&text), Rejection::TooManyRows);
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 64, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn rejects_a_feed_truncated_at_any_offset(length in 0..DOMCLICK.trim_end().len()) {
        prop_assert!(Feed::parse(&DOMCLICK.as_bytes()[..length]).is_err());
    }
}
