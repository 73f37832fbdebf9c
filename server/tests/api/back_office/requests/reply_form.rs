use reqwest::multipart::{Form, Part};
use serde_json::json;

use crate::support::{
    PDF_CONTENT, TestRequest, TestResponse, TestServer, TestSpecialist, count_rows,
};

const TEXT: &str = "Образец рапорта во вложении";
const PDF_FILE: (&str, &[u8]) = ("Рапорт.pdf", PDF_CONTENT);

struct ReplyForm {
    server: TestServer,
    specialist: TestSpecialist,
    request: TestRequest,
}

impl ReplyForm {
    async fn open() -> Self {
        let server = TestServer::start().await;
        Self {
            specialist: server.sign_in_specialist().await,
            request: server.submit_request().await,
            server,
        }
    }

    async fn submit(&self, text: &str, files: &[(&str, &[u8])]) -> TestResponse {
        self.submit_with_id("first", text, files).await
    }

    async fn submit_with_id(
        &self,
        form_id: &str,
        text: &str,
        files: &[(&str, &[u8])],
    ) -> TestResponse {
        let mut form = Form::new()
            .text("formId", form_id.to_owned())
            .text("text", text.to_owned());
        for (name, content) in files {
            form = form.part(
                "files",
                Part::bytes(content.to_vec()).file_name(name.to_string()),
            );
        }
        self.specialist
            .post_multipart(&format!("{}/replies", self.request.page_path), form)
            .await
    }

    async fn count_replies(&self) -> i64 {
        count_rows(&self.server.state.pool, "replies").await
    }

    /// Asserts that nothing was stored, and that the page keeps [`TEXT`] and names the cause.
    async fn assert_refused(
        &self,
        response: TestResponse,
        expected_status: u16,
        expected_message: &str,
    ) {
        assert_eq!(response.status, expected_status);
        assert!(response.text().contains(&format!("{TEXT}</textarea>")));
        assert!(response.text().contains(expected_message));
        assert_eq!(self.count_replies().await, 0);
    }
}

#[tokio::test]
async fn reply_and_its_file_reach_the_device() {
    let form = ReplyForm::open().await;

    form.submit(TEXT, &[PDF_FILE]).await;

    let reply = &form.request.fetch().await["replies"][0];
    let attachment = &reply["attachments"][0];
    assert_eq!(
        [&reply["author"], &reply["text"], &attachment["fileName"]],
        ["specialist", TEXT, "Рапорт.pdf"]
    );
    let attachment_id = attachment["id"].as_str().unwrap().parse().unwrap();
    assert_eq!(
        form.request.download_file(attachment_id).await.body,
        PDF_CONTENT
    );
}

#[tokio::test]
async fn empty_file_input_adds_no_attachment() {
    let form = ReplyForm::open().await;

    form.submit(TEXT, &[("", b"")]).await;

    assert_eq!(
        form.request.fetch().await["replies"][0]["attachments"],
        json!([])
    );
}

#[tokio::test]
async fn quotation_marks_in_a_file_name_are_unescaped() {
    let form = ReplyForm::open().await;

    form.submit(TEXT, &[("ЖК %22Сосны%22 5%.pdf", PDF_CONTENT)])
        .await;

    let attachment = &form.request.fetch().await["replies"][0]["attachments"][0];
    assert_eq!(attachment["fileName"], "ЖК \"Сосны\" 5%.pdf");
}

#[tokio::test]
async fn line_breaks_are_stored_as_line_feeds() {
    let form = ReplyForm::open().await;

    form.submit("Первая строка\r\nВторая строка", &[]).await;

    assert_eq!(
        form.request.fetch().await["replies"][0]["text"],
        "Первая строка\nВторая строка"
    );
}

#[tokio::test]
async fn double_submit_stores_one_reply() {
    let form = ReplyForm::open().await;

    let (first, second) = tokio::join!(
        form.submit(TEXT, &[PDF_FILE]),
        form.submit(TEXT, &[PDF_FILE])
    );

    assert_eq!([first.status, second.status], [303, 303]);
    assert_eq!(form.count_replies().await, 1);
}

#[tokio::test]
async fn form_edited_after_going_back_stores_a_new_reply() {
    let form = ReplyForm::open().await;
    form.submit(TEXT, &[]).await;

    form.submit(TEXT, &[PDF_FILE]).await;
    form.submit("Исправленный ответ", &[]).await;

    assert_eq!(form.count_replies().await, 3);
}

#[tokio::test]
async fn same_text_from_a_new_form_stores_a_new_reply() {
    let form = ReplyForm::open().await;
    form.submit_with_id("first", TEXT, &[]).await;

    form.submit_with_id("second", TEXT, &[]).await;

    assert_eq!(form.count_replies().await, 2);
}

#[tokio::test]
async fn empty_reply_is_refused() {
    let form = ReplyForm::open().await;

    let response = form.submit(" ", &[]).await;

    assert!(
        response
            .text()
            .contains("Напишите ответ или прикрепите файл")
    );
}

#[tokio::test]
async fn oversized_text_is_refused() {
    let form = ReplyForm::open().await;

    let response = form.submit(&TEXT.repeat(400), &[]).await;

    form.assert_refused(response, 422, "Ответ длиннее 10 000 знаков")
        .await;
}

#[tokio::test]
async fn unsupported_file_is_refused_by_name() {
    let form = ReplyForm::open().await;

    let response = form
        .submit(TEXT, &[PDF_FILE, ("Рапорт.txt", b"text")])
        .await;

    form.assert_refused(response, 415, "Файл «Рапорт.txt» не подходит")
        .await;
}

#[tokio::test]
async fn oversized_file_is_refused_by_name() {
    let form = ReplyForm::open().await;

    let response = form
        .submit(TEXT, &[("Скан.pdf", &PDF_CONTENT.repeat(500_000))])
        .await;

    form.assert_refused(response, 413, "Файл «Скан.pdf» больше 10 МБ")
        .await;
}

#[tokio::test]
async fn more_than_ten_files_are_refused() {
    let form = ReplyForm::open().await;

    let response = form.submit(TEXT, &[PDF_FILE; 12]).await;

    form.assert_refused(response, 422, "Можно прикрепить до 10 файлов")
        .await;
}

#[tokio::test]
async fn reply_to_a_request_that_has_just_ended_is_refused() {
    let form = ReplyForm::open().await;
    form.request.close().await;

    let response = form.submit(TEXT, &[]).await;

    form.assert_refused(response, 409, "Заявитель закрыл обращение")
        .await;
}

#[tokio::test]
async fn reply_with_a_file_is_refused_during_a_file_store_outage() {
    let form = ReplyForm::open().await;
    form.server.get_attachment_store().start_outage();

    let response = form.submit(TEXT, &[PDF_FILE]).await;

    form.assert_refused(response, 503, "Хранилище файлов недоступно")
        .await;
}
