use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder, redirect};
use serde_json::Value;
use uuid::Uuid;

/// One actor: it keeps its own cookies and follows no redirects.
pub struct TestClient {
    pub device_id: Option<Uuid>,
    base_url: String,
    http_client: reqwest::Client,
}

/// A response whose body has been read.
#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestClient {
    pub fn new(base_url: &str, device_id: Option<Uuid>) -> Self {
        let http_client = reqwest::Client::builder()
            .no_proxy()
            // Loading the system's root certificates is slow, and the tests use no TLS.
            .tls_certs_only([])
            .cookie_store(true)
            .redirect(redirect::Policy::none())
            .build()
            .unwrap();
        Self {
            device_id,
            base_url: base_url.to_owned(),
            http_client,
        }
    }

    /// Starts a request for [`TestResponse::fetch`].
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        match self.device_id {
            Some(device_id) => request.header("x-device-id", device_id.to_string()),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn get_with_header(&self, path: &str, name: &str, value: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::GET, path).header(name, value)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::fetch(self.build_request(Method::DELETE, path)).await
    }
}

impl TestResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap(),
        }
    }

    pub fn text(&self) -> &str {
        str::from_utf8(&self.body).unwrap()
    }

    #[track_caller]
    pub fn json(&self) -> Value {
        serde_json::from_str(self.text()).unwrap()
    }

    /// Returns `field` of each element of the JSON array in the body.
    #[track_caller]
    pub fn list_field(&self, field: &str) -> Vec<Value> {
        assert_eq!(self.status, 200, "body: {}", self.text());
        let records: Vec<Value> = serde_json::from_str(self.text()).unwrap();
        records.iter().map(|record| record[field].clone()).collect()
    }

    #[track_caller]
    pub fn header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn assert_problem(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status, expected_status, "body: {}", self.text());
        assert_eq!(self.header("content-type"), "application/problem+json");
        assert_eq!(self.json()["code"], expected_code);
    }
}
