use std::cell::{Cell, RefCell};
use std::collections::BTreeMap;
use std::time::Duration;

use futures_util::{StreamExt, stream};
use reqwest::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use tokio::sync::watch;
use uuid::Uuid;

use crate::support::{ServerProcess, TestClient, TestDatabase, count_rows, create_request_body};

const SUBMIT_COUNT: usize = 1000;
const CONCURRENT_CLIENT_COUNT: usize = 20;
const ACKNOWLEDGED_COUNTS_AT_KILL: [usize; 3] = [200, 450, 700];
const RETRY_DELAY: Duration = Duration::from_millis(50);
const SETTINGS: [(&str, &str); 1] = [("WRITE_RATE_LIMIT_PER_ADDRESS", "100000")];

/// Returns the request's number, or `None` after a failure that the app would retry.
async fn try_submit(client: &RefCell<TestClient>, body: &Value) -> Option<i64> {
    let request = client
        .borrow()
        .build_request(Method::POST, "/help-requests")
        .json(body);
    let response = request
        .send()
        .await
        .ok()
        .filter(|response| response.status() != 503)?;
    assert!(
        response.status().is_success(),
        "status: {}",
        response.status()
    );
    response.json::<Value>().await.ok()?["number"].as_i64()
}

#[tokio::test]
async fn every_acknowledged_request_exists_once_after_the_server_is_killed() {
    let database = TestDatabase::create().await;
    let mut process = ServerProcess::start(&database, &SETTINGS).await;
    let client = RefCell::new(TestClient::new(&process.url, None));
    let (acknowledged, mut progress) = watch::channel(BTreeMap::<Uuid, i64>::new());
    let retry_count = Cell::new(0);

    let submit_with_retries = async |_| {
        let id = Uuid::new_v4();
        let body = create_request_body(json!({"id": id, "deviceId": Uuid::new_v4()}));
        loop {
            if let Some(number) = try_submit(&client, &body).await {
                return acknowledged.send_modify(|numbers| numbers.extend([(id, number)]));
            }
            retry_count.update(|count| count + 1);
            tokio::time::sleep(RETRY_DELAY).await;
        }
    };
    let submitting = stream::iter(0..SUBMIT_COUNT)
        .for_each_concurrent(CONCURRENT_CLIENT_COUNT, submit_with_retries);
    let restarting = async {
        for count in ACKNOWLEDGED_COUNTS_AT_KILL {
            progress
                .wait_for(|numbers| numbers.len() >= count)
                .await
                .unwrap();
            process.kill().await;
            process = ServerProcess::start(&database, &SETTINGS).await;
            client.replace(TestClient::new(&process.url, None));
        }
    };
    tokio::join!(submitting, restarting);

    let pool = PgPool::connect(&database.url).await.unwrap();
    let stored: Vec<(Uuid, i64)> =
        sqlx::query_as("SELECT id, number FROM help_requests ORDER BY id")
            .fetch_all(&pool)
            .await
            .unwrap();
    assert!(retry_count.get() > 0, "no kill interrupted a submit");
    assert_eq!(stored, Vec::from_iter(acknowledged.borrow().clone()));
    assert_eq!(stored.len(), 1000);
    assert_eq!(count_rows(&pool, "mail_outbox").await, 1000);
}
