use serde_json::json;

use crate::back_office::html::{EditorForm, select_texts};
use crate::back_office::photos::upload_photo;
use crate::support::fixtures::create_property;
use crate::support::{TestServer, TestSpecialist};

const NEW_PATH: &str = "/back-office/properties/new";
const EDIT_PATH: &str = "/back-office/properties/park/edit";

async fn start_with_property() -> (TestServer, TestSpecialist) {
    let server = TestServer::start().await;
    server
        .import_content(json!({ "properties": [create_property(json!({}))] }))
        .await;
    let specialist = server.sign_in_specialist().await;
    (server, specialist)
}

fn create_flat_fields<'a>(rows: &[[&'a str; 3]]) -> Vec<(&'a str, &'a str)> {
    rows.iter()
        .flat_map(|row| {
            ["flats.type", "flats.areaM2", "flats.priceRub"]
                .into_iter()
                .zip(*row)
        })
        .collect()
}

#[tokio::test]
async fn publishes_a_property_from_values_as_people_type_them() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let mut fields = create_flat_fields(&[
        ["1-комнатная", "38,5 м²", "5 500 000,40 ₽"],
        ["", " ", ""],
        ["Студия", "26", "4850000"],
    ]);
    fields.extend([
        ("name", " ЖК «Сосны» "),
        ("regionCode", "RU-TVE"),
        ("coordinates", "56,8587 35,9176"),
        ("priceCategory", "comfort"),
        ("discountPct", "0,5"),
        ("cashbackRub", "50 000 руб."),
        ("completion.quarter", "Q3"),
        ("completion.year", "2028"),
        ("action", "publish"),
    ]);

    specialist.submit_editor(NEW_PATH, &fields).await;

    let property = &specialist.get("/properties").await.json()[0];
    assert_eq!(
        *property,
        json!({
            "id": property["id"],
            "name": "ЖК «Сосны»",
            "developerName": "",
            "regionCode": "RU-TVE",
            "address": "",
            "lat": 56.8587,
            "lon": 35.9176,
            "priceFrom": 4_850_000,
            "priceCategory": "comfort",
            "discountPct": 0.5,
            "cashbackRub": 50_000,
            "completion": "Q3 2028",
            "photos": [],
            "flats": [
                { "type": "1-комнатная", "areaM2": 38.5, "priceRub": 5_500_000 },
                { "type": "Студия", "areaM2": 26.0, "priceRub": 4_850_000 },
            ],
            "developerNote": "",
            "updatedAt": property["updatedAt"],
        })
    );
}

#[tokio::test]
async fn a_draft_needs_only_a_name_and_a_price() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = specialist
        .submit_editor(NEW_PATH, &[("name", "Сосны"), ("priceFrom", "4 000 000")])
        .await;

    let page = specialist.follow_redirect(&response).await;
    assert_eq!(
        select_texts(&page, ".notice"),
        ["Чтобы опубликовать новостройку, укажите: регион, класс жилья, координаты."]
    );
}

#[tokio::test]
async fn publication_requires_a_category_a_region_and_coordinates() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = specialist
        .submit_editor(
            NEW_PATH,
            &[
                ("name", "Сосны"),
                ("priceFrom", "4 000 000"),
                ("action", "publish"),
            ],
        )
        .await;

    assert_eq!(
        response.list_form_errors(),
        [
            "priceCategory: Заполните это поле",
            "regionCode: Заполните это поле",
            "coordinates: Заполните это поле"
        ]
    );
}

#[tokio::test]
async fn shows_the_errors_of_a_flat_in_its_row() {
    let (_server, specialist) = start_with_property().await;
    let fields = create_flat_fields(&[["", "", ""], ["Студия", "26", "4850000"], ["", "0,5", ""]]);

    let response = specialist.submit_editor(EDIT_PATH, &fields).await;

    assert_eq!(
        EditorForm::parse(EDIT_PATH, response.text()).get_values("flats.areaM2"),
        ["26", "0,5"]
    );
    assert_eq!(
        response.list_form_errors(),
        [
            "flats[1].type: Заполните это поле",
            "flats[1].areaM2: Введите значение от 1 до 10 000",
            "flats[1].priceRub: Заполните это поле",
        ]
    );
}

#[tokio::test]
async fn refuses_more_than_fifty_flats() {
    let (_server, specialist) = start_with_property().await;

    let response = specialist
        .submit_editor(
            EDIT_PATH,
            &create_flat_fields(&[["Студия", "26", "4850000"]; 51]),
        )
        .await;

    assert_eq!(
        response.list_form_errors(),
        ["flats[50].type: Можно указать не больше 50 квартир"]
    );
}

#[tokio::test]
async fn a_completion_year_needs_four_digits_and_a_quarter() {
    let (_server, specialist) = start_with_property().await;

    let response = specialist
        .submit_editor(
            EDIT_PATH,
            &[("completion.quarter", ""), ("completion.year", "28")],
        )
        .await;

    assert_eq!(
        response.list_form_errors(),
        [
            "completion.quarter: Выберите квартал",
            "completion.year: Введите значение от 2000 до 2100"
        ]
    );
}

#[tokio::test]
async fn saves_distinct_photos_in_the_order_of_the_form() {
    let (_server, specialist) = start_with_property().await;
    let (first_id, second_id) = (
        upload_photo(&specialist, 30).await,
        upload_photo(&specialist, 40).await,
    );

    specialist
        .submit_editor(
            EDIT_PATH,
            &[
                ("photos", &second_id),
                ("photos", &first_id),
                ("photos", &second_id),
            ],
        )
        .await;

    assert_eq!(
        specialist.get("/properties/park").await.json()["photos"],
        json!([
            format!("/photos/{second_id}"),
            format!("/photos/{first_id}")
        ])
    );
}

#[tokio::test]
async fn a_corrected_form_saves_the_photos_of_the_refused_one() {
    let (_server, specialist) = start_with_property().await;
    let photo_id = upload_photo(&specialist, 30).await;
    let refusal = specialist
        .submit_editor(EDIT_PATH, &[("name", ""), ("photos", &photo_id)])
        .await;

    EditorForm::parse(EDIT_PATH, refusal.text())
        .fill_in(&[("name", "Сосны")])
        .submit(&specialist)
        .await;

    assert_eq!(
        specialist.get("/properties/park").await.json()["photos"],
        json!([format!("/photos/{photo_id}")])
    );
}

#[tokio::test]
async fn a_withdrawn_property_stays_hidden_after_a_save() {
    let (_server, specialist) = start_with_property().await;
    specialist
        .post_form("/back-office/properties/park/withdraw", &[])
        .await;

    specialist
        .submit_editor(EDIT_PATH, &[("name", "Сосны")])
        .await;

    assert_eq!(specialist.get("/properties/park").await.status, 404);
}

#[tokio::test]
async fn a_withdrawn_property_can_be_published_again() {
    let (_server, specialist) = start_with_property().await;
    specialist
        .post_form("/back-office/properties/park/withdraw", &[])
        .await;

    specialist
        .submit_editor(EDIT_PATH, &[("action", "publish")])
        .await;

    assert_eq!(specialist.get("/properties/park").await.status, 200);
}

#[tokio::test]
async fn a_help_request_still_names_a_withdrawn_property() {
    let (server, specialist) = start_with_property().await;
    let device = server.create_device();
    let request = json!({
        "type": "mortgage",
        "name": "Алексей",
        "phone": "79000000000",
        "text": "",
        "propertyId": "park",
    });
    device.post("/help-requests", &request).await;

    specialist
        .post_form("/back-office/properties/park/withdraw", &[])
        .await;

    assert_eq!(
        device.get("/help-requests").await.json()[0]["propertyName"],
        "ЖК «Липовый парк»"
    );
}
