use crate::back_office::html::{EditorForm, select_texts};
use crate::support::{TestServer, TestSpecialist};

const PUBLICATION_FIELDS: &[(&str, &str)] = &[
    ("priceCategory", "comfort"),
    ("regionCode", "RU-TVE"),
    ("action", "publish"),
];

/// A property that a feed has created with the price 5,000,000.
struct FeedProperty {
    server: TestServer,
    specialist: TestSpecialist,
    api_path: String,
    editor_path: String,
}

impl FeedProperty {
    async fn import() -> Self {
        let server = TestServer::start().await;
        import_feed(&server, "Сосны", 5_000_000).await;
        let query = sqlx::query_scalar("SELECT id FROM properties");
        let id: String = query.fetch_one(&server.state.pool).await.unwrap();
        Self {
            specialist: server.sign_in_specialist().await,
            server,
            api_path: format!("/properties/{id}"),
            editor_path: format!("/back-office/properties/{id}/edit"),
        }
    }

    async fn publish_with(&self, fields: &[(&str, &str)]) {
        let fields = [PUBLICATION_FIELDS, fields].concat();
        assert_eq!(
            self.specialist
                .submit_editor(&self.editor_path, &fields)
                .await
                .status,
            303
        );
    }

    async fn post_action(&self, action: &str) {
        let path = format!("/back-office{}/{action}", self.api_path);
        assert_eq!(self.specialist.post_form(&path, &[]).await.status, 303);
    }

    async fn get_name_and_price(&self) -> String {
        let property = self.specialist.get(&self.api_path).await.json();
        format!(
            "{}: {}",
            property["name"].as_str().unwrap(),
            property["priceFrom"]
        )
    }
}

async fn import_feed(server: &TestServer, complex_name: &str, price_rub: i64) {
    let feed = format!(
        "<feed><feed_version>2</feed_version><object>
            <JKSchema><Name>{complex_name}</Name></JKSchema>
            <Coordinates><Lat>56.858712345678</Lat><Lng>35.917612345678</Lng></Coordinates>
            <FlatRoomsCount>1</FlatRoomsCount><TotalArea>38.125</TotalArea>
            <BargainTerms><Price>{price_rub}</Price></BargainTerms>
        </object></feed>"
    );
    server.write_file("feed.xml", feed.as_bytes());
    let output = server
        .run_binary(&["import", "feed", "--name", "Тверь", "feed.xml"])
        .await;
    assert!(output.is_success, "{}", output.stderr);
}

#[tokio::test]
async fn a_new_property_waits_for_its_missing_fields() {
    let property = FeedProperty::import().await;

    let page = property.specialist.get_page(&property.editor_path).await;

    assert_eq!(
        select_texts(&page, ".badge,.notice"),
        [
            "Ждёт заполнения",
            "Чтобы опубликовать новостройку, укажите: регион, класс жилья."
        ]
    );
}

#[tokio::test]
async fn a_later_import_updates_prices_and_keeps_an_edited_name() {
    let property = FeedProperty::import().await;
    property.publish_with(&[("name", "Бор")]).await;

    import_feed(&property.server, "Сосны", 6_000_000).await;

    assert_eq!(property.get_name_and_price().await, "Бор: 6000000");
}

#[tokio::test]
async fn a_form_opened_before_an_import_does_not_restore_old_prices() {
    let property = FeedProperty::import().await;
    let form = EditorForm::open(&property.specialist, &property.editor_path).await;
    import_feed(&property.server, "Сосны", 6_000_000).await;

    form.fill_in(PUBLICATION_FIELDS)
        .fill_in(&[("name", "Бор")])
        .submit(&property.specialist)
        .await;

    assert_eq!(property.get_name_and_price().await, "Бор: 6000000");
}

#[tokio::test]
async fn a_later_import_keeps_edited_prices() {
    let property = FeedProperty::import().await;
    property
        .publish_with(&[("name", "Бор"), ("flats.priceRub", "4 900 000")])
        .await;

    import_feed(&property.server, "Сосны", 6_000_000).await;

    assert_eq!(property.get_name_and_price().await, "Бор: 4900000");
}

#[tokio::test]
async fn a_reset_hands_only_that_field_back_to_the_feed() {
    let property = FeedProperty::import().await;
    property
        .publish_with(&[("name", "Бор"), ("flats.priceRub", "4 900 000")])
        .await;

    property.post_action("edited-fields/flats/reset").await;
    import_feed(&property.server, "Сосны", 6_000_000).await;

    assert_eq!(property.get_name_and_price().await, "Бор: 6000000");
}

#[tokio::test]
async fn an_import_does_not_republish_a_withdrawn_property() {
    let property = FeedProperty::import().await;
    property.publish_with(&[]).await;
    property.post_action("withdraw").await;

    import_feed(&property.server, "Сосны", 6_000_000).await;

    assert_eq!(
        property.specialist.get(&property.api_path).await.status,
        404
    );
}
