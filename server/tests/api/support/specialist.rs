use std::ops::Deref;

use military_mortgage_server::back_office::access::accounts;
use reqwest::{Method, multipart};
use uuid::Uuid;

use super::{TestClient, TestResponse, TestServer};

pub const SPECIALIST_PASSWORD: &str = "пароль для тестов";

/// A client with a back-office session.
pub struct TestSpecialist {
    pub id: Uuid,
    pub login: String,
    client: TestClient,
}

impl TestServer {
    /// Creates an account and signs in to it.
    pub async fn sign_in_specialist(&self) -> TestSpecialist {
        self.sign_in_named_specialist("Ирина Соколова").await
    }

    pub async fn sign_in_named_specialist(&self, name: &str) -> TestSpecialist {
        let login = format!("specialist-{}", Uuid::new_v4());
        let id = accounts::create_account(&self.state.pool, &login, name, SPECIALIST_PASSWORD)
            .await
            .unwrap();
        let client = self.create_client();
        assert_eq!(
            client.sign_in(&login, SPECIALIST_PASSWORD).await.status,
            303
        );
        TestSpecialist { id, login, client }
    }
}

impl Deref for TestSpecialist {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

impl TestClient {
    pub async fn sign_in(&self, login: &str, password: &str) -> TestResponse {
        self.post_form(
            "/back-office/sign-in",
            &[("login", login), ("password", password)],
        )
        .await
    }

    pub async fn is_signed_in(&self) -> bool {
        self.get("/back-office").await.header("location") == "/back-office/requests"
    }

    /// Returns the HTML of a page whose status is 200.
    pub async fn get_page(&self, path: &str) -> String {
        let response = self.get(path).await;
        assert_eq!(response.status, 200, "GET {path}");
        response.text().to_owned()
    }

    /// Returns the HTML of the page that `response` redirects to.
    pub async fn follow_redirect(&self, response: &TestResponse) -> String {
        assert_eq!(response.status, 303, "body: {}", response.text());
        self.get_page(response.header("location")).await
    }

    pub async fn post_form(&self, path: &str, fields: &[(&str, &str)]) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).form(fields)).await
    }

    pub async fn post_multipart(&self, path: &str, form: multipart::Form) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).multipart(form)).await
    }
}
