use military_mortgage_server::help_requests::{
    Actor, HelpRequestState, NewReply, add_reply, change_state,
};
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixtures::merge_fields;
use super::{TestClient, TestResponse, TestServer};

pub const PDF_CONTENT: &[u8] = b"%PDF-1.7\nattachment content";

/// Returns a valid `NewHelpRequest` with a new `id` and the fields of `overrides`.
pub fn create_request_body(overrides: Value) -> Value {
    let defaults = json!({
        "id": Uuid::new_v4(),
        "type": "lawyer",
        "name": "Алексей Петров",
        "phone": "79001234567",
        "text": "Можно ли использовать накопления после увольнения?",
    });
    merge_fields(defaults, overrides)
}

/// A stored help request and the device that owns it.
pub struct TestRequest {
    pub device: TestClient,
    pub id: Uuid,
    /// `/help-requests/{id}`
    pub path: String,
    /// `/back-office/requests/{number}`
    pub page_path: String,
}

impl TestRequest {
    pub async fn submit(device: TestClient, overrides: Value) -> Self {
        let response = device
            .post("/help-requests", &create_request_body(overrides))
            .await;
        assert_eq!(response.status, 201, "body: {}", response.text());
        let id = response.json()["id"].as_str().unwrap().parse().unwrap();
        Self {
            device,
            id,
            path: format!("/help-requests/{id}"),
            page_path: format!("/back-office/requests/{}", response.json()["number"]),
        }
    }

    /// Returns the request as its device lists it, or `null` if it is not listed.
    pub async fn fetch(&self) -> Value {
        let requests = self.device.get("/help-requests").await.json();
        let mut requests = requests.as_array().unwrap().iter();
        requests
            .find(|request| request["id"] == json!(self.id))
            .cloned()
            .unwrap_or_default()
    }

    pub async fn post_reply(&self, body: Value) -> TestResponse {
        self.device
            .post(&format!("{}/replies", self.path), &body)
            .await
    }

    pub async fn close(&self) -> TestResponse {
        self.device
            .post(&format!("{}/close", self.path), &json!({}))
            .await
    }

    pub async fn delete(&self) -> TestResponse {
        self.device.delete(&self.path).await
    }

    pub async fn upload_file(&self, attachment_id: Uuid, content: &[u8]) -> TestResponse {
        let path = format!("{}/attachments/{attachment_id}", self.path);
        TestResponse::fetch(
            self.device
                .build_request(Method::PUT, &path)
                .body(content.to_vec()),
        )
        .await
    }

    pub async fn download_file(&self, attachment_id: Uuid) -> TestResponse {
        self.device
            .get(&format!("{}/attachments/{attachment_id}", self.path))
            .await
    }

    /// Sends [`PDF_CONTENT`] as «Справка.pdf» and returns the attachment's ID.
    pub async fn send_file(&self) -> Uuid {
        let id = Uuid::new_v4();
        assert_eq!(self.upload_file(id, PDF_CONTENT).await.status, 204);
        let reply = json!({"attachments": [{"id": id, "fileName": "Справка.pdf"}]});
        assert_eq!(self.post_reply(reply).await.status, 201);
        id
    }
}

impl TestServer {
    /// Submits a lawyer question from a new device.
    pub async fn submit_request(&self) -> TestRequest {
        self.submit_request_with(json!({})).await
    }

    pub async fn submit_request_with(&self, overrides: Value) -> TestRequest {
        TestRequest::submit(self.create_device(), overrides).await
    }

    /// Has a specialist move a `sent` request through each of `states`.
    pub async fn advance_request(&self, request: &TestRequest, states: &[HelpRequestState]) {
        let specialist_id = self.sign_in_specialist().await.id;
        let mut state = HelpRequestState::Sent;
        for &next_state in states {
            change_state(
                &self.state.pool,
                specialist_id,
                request.id,
                state,
                next_state,
            )
            .await
            .unwrap();
            state = next_state;
        }
    }

    pub async fn answer_request(&self, request: &TestRequest, text: &str) {
        let actor = Actor::Specialist(self.sign_in_specialist().await.id);
        let reply = NewReply {
            id: None,
            text: text.to_owned(),
            attachments: Vec::new(),
        };
        add_reply(&self.state.pool, actor, request.id, reply)
            .await
            .unwrap();
    }
}
