use serde_json::json;

use crate::support::TestServer;

#[tokio::test]
async fn saves_normalized_details() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;
    let fields = [
        ("name", " Ассоциация "),
        ("hotlinePhone", "8 (800) 000-00-00"),
        ("privacyText", "Один\r\nДва"),
    ];

    specialist
        .submit_editor("/back-office/association", &fields)
        .await;

    assert_eq!(
        specialist.get("/association").await.json(),
        json!({
            "name": "Ассоциация",
            "hotlinePhone": "78000000000",
            "privacyText": "Один\nДва",
            "contactEmail": null,
        })
    );
}

#[tokio::test]
async fn shows_each_error_by_its_field() {
    let server = TestServer::start().await;
    let specialist = server.sign_in_specialist().await;

    let response = specialist
        .submit_editor(
            "/back-office/association",
            &[("hotlinePhone", "8 800"), ("contactEmail", "почта")],
        )
        .await;

    assert_eq!(
        response.list_form_errors(),
        [
            "hotlinePhone: Проверьте, как записано значение",
            "contactEmail: Проверьте, как записано значение"
        ]
    );
}
