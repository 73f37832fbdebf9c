use std::sync::atomic::{AtomicUsize, Ordering};
use std::sync::{Arc, Mutex};

use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use military_mortgage_server::imports::daily_refresh::{
    LastRun, RefreshOutcome, Trigger, fetch_last_run, run_refresh,
};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use url::Url;

use super::fetch_texts;
use crate::support::fixtures::create_bank_offer;
use crate::support::{TestServer, wait_until};

/// An HTTP server that stands in for the source.
pub struct TestSource {
    pub url: Url,
    response: Mutex<(StatusCode, String)>,
    request_count: AtomicUsize,
    /// Responses wait while a test holds this lock.
    response_lock: tokio::sync::Mutex<()>,
}

impl TestSource {
    pub async fn start() -> Arc<Self> {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let body = json!({
            "bankOffers": [create_offer("a", 18.0), create_offer("b", 19.0)],
            "schemeParams": [{"year": 2026, "annualContributionRub": 411_185}],
        });
        let source = Arc::new(Self {
            url: format!("http://{}", listener.local_addr().unwrap())
                .parse()
                .unwrap(),
            response: Mutex::new((StatusCode::OK, body.to_string())),
            request_count: AtomicUsize::new(0),
            response_lock: tokio::sync::Mutex::new(()),
        });
        let router = Router::new().fallback(async |State(source): State<Arc<Self>>| {
            source.request_count.fetch_add(1, Ordering::SeqCst);
            let _guard = source.response_lock.lock().await;
            source.response.lock().unwrap().clone()
        });
        tokio::spawn(axum::serve(listener, router.with_state(source.clone())).into_future());
        source
    }

    fn set_response(&self, status: StatusCode, body: impl ToString) {
        *self.response.lock().unwrap() = (status, body.to_string());
    }

    fn get_request_count(&self) -> usize {
        self.request_count.load(Ordering::SeqCst)
    }
}

fn create_offer(id: &str, rate_pct: f64) -> Value {
    create_bank_offer(json!({"id": id, "bankName": format!("Банк {id}"), "ratePct": rate_pct}))
}

/// Runs the refresh at 00:05 on 1 March 2020 in Moscow.
async fn trigger_refresh(
    server: &TestServer,
    source: &TestSource,
    trigger: Trigger,
) -> RefreshOutcome {
    let now = "2020-03-01T00:05:00+03:00".parse().unwrap();
    run_refresh(&server.state.pool, &source.url, trigger, now)
        .await
        .unwrap()
}

async fn check_schedule(
    server: &TestServer,
    source: &TestSource,
    now: DateTime<Utc>,
) -> RefreshOutcome {
    run_refresh(&server.state.pool, &source.url, Trigger::Schedule, now)
        .await
        .unwrap()
}

async fn start_refreshed_server() -> (TestServer, Arc<TestSource>) {
    let (server, source) = (TestServer::start().await, TestSource::start().await);
    assert_eq!(
        trigger_refresh(&server, &source, Trigger::Schedule).await,
        RefreshOutcome::Succeeded
    );
    (server, source)
}

async fn list_rates(server: &TestServer) -> Vec<String> {
    fetch_texts(
        server,
        "SELECT id || ' ' || rate_pct FROM bank_offers ORDER BY id",
    )
    .await
}

async fn list_contributions(server: &TestServer) -> Vec<String> {
    fetch_texts(
        server,
        "SELECT year || ' ' || annual_contribution_rub FROM scheme_params",
    )
    .await
}

async fn get_last_run(server: &TestServer) -> Option<LastRun> {
    fetch_last_run(&server.state.pool).await.unwrap()
}

#[tokio::test]
async fn saves_offers_and_scheme_parameters() {
    let (server, _) = start_refreshed_server().await;

    assert_eq!(list_rates(&server).await, ["a 18", "b 19"]);
    assert_eq!(list_contributions(&server).await, ["2026 411185"]);
}

#[tokio::test]
async fn updates_and_removes_its_own_offers() {
    let (server, source) = start_refreshed_server().await;
    source.set_response(
        StatusCode::OK,
        json!({"bankOffers": [create_offer("a", 17.5)]}),
    );

    trigger_refresh(&server, &source, Trigger::Specialist).await;

    assert_eq!(list_rates(&server).await, ["a 17.5"]);
    let run = get_last_run(&server).await.unwrap();
    assert_eq!(
        (run.added_count, run.changed_count, run.withdrawn_count),
        (0, 1, 1)
    );
}

#[tokio::test]
async fn leaves_rows_that_it_did_not_create() {
    let (server, source) = (TestServer::start().await, TestSource::start().await);
    let content = json!({
        "bankOffers": [create_offer("a", 10.0), create_offer("manual", 11.0)],
        "schemeParams": [{"year": 2026, "annualContributionRub": 400_000}],
    });
    server.import_content(content).await;

    trigger_refresh(&server, &source, Trigger::Schedule).await;

    assert_eq!(list_rates(&server).await, ["a 10", "b 19", "manual 11"]);
    assert_eq!(list_contributions(&server).await, ["2026 400000"]);
}

#[tokio::test]
async fn does_not_duplicate_a_manual_offer_with_another_id() {
    let (server, source) = (TestServer::start().await, TestSource::start().await);
    let mut offer = create_offer("a", 10.0);
    offer["id"] = json!("manual");
    server.import_content(json!({"bankOffers": [offer]})).await;

    trigger_refresh(&server, &source, Trigger::Schedule).await;

    assert_eq!(list_rates(&server).await, ["b 19", "manual 10"]);
}

#[tokio::test]
async fn unusable_source_keeps_the_data_and_queues_one_mail() {
    let (server, source) = start_refreshed_server().await;
    let partly_invalid = json!({"bankOffers": [create_offer("a", 1.0), create_offer("b", 101.0)]});
    let cases = [
        (
            StatusCode::BAD_GATEWAY,
            String::new(),
            "ответил ошибкой 502",
        ),
        (
            StatusCode::OK,
            "<html>".to_owned(),
            "В данных источника ошибка",
        ),
        (
            StatusCode::OK,
            partly_invalid.to_string(),
            "ratePct: out_of_range",
        ),
        (StatusCode::OK, "{}".to_owned(), "нет ни одного предложения"),
        (StatusCode::OK, " ".repeat(1024 * 1024 + 1), "больше 1 МБ"),
    ];

    for (status, body, expected_cause) in cases {
        source.set_response(status, body);
        trigger_refresh(&server, &source, Trigger::Specialist).await;

        assert_eq!(list_rates(&server).await, ["a 18", "b 19"]);
        let bodies = fetch_texts(&server, "DELETE FROM mail_outbox RETURNING body").await;
        assert!(
            matches!(&bodies[..], [body] if body.contains(expected_cause)),
            "{bodies:?}"
        );
    }
}

#[tokio::test]
async fn failed_run_keeps_the_time_of_the_last_success() {
    let (server, source) = start_refreshed_server().await;
    let succeeded_at = get_last_run(&server).await.unwrap().started_at;
    source.set_response(StatusCode::NOT_FOUND, "");

    trigger_refresh(&server, &source, Trigger::Specialist).await;

    let run = get_last_run(&server).await.unwrap();
    assert_eq!(run.failure.unwrap(), "Источник ответил ошибкой 404.");
    assert_eq!(run.last_succeeded_at, Some(succeeded_at));
}

#[tokio::test]
async fn is_due_again_at_midnight_in_moscow() {
    let (server, source) = start_refreshed_server().await;

    for (now, expected_outcome) in [
        ("2020-03-01T23:59:59+03:00", RefreshOutcome::NotDue),
        ("2020-03-02T00:00:00+03:00", RefreshOutcome::Succeeded),
    ] {
        let outcome = check_schedule(&server, &source, now.parse().unwrap()).await;

        assert_eq!(outcome, expected_outcome);
    }
}

#[tokio::test]
async fn two_instances_run_it_once() {
    let source = TestSource::start().await;
    let response_guard = source.response_lock.lock().await;
    let first = TestServer::start_with(&[("OFFERS_SOURCE_URL", source.url.as_str())]).await;
    let second = first.start_second_instance(&[]).await;
    wait_until(async || source.get_request_count() == 1).await;

    let outcome_during_run = trigger_refresh(&second, &source, Trigger::Schedule).await;
    drop(response_guard);
    wait_until(async || get_last_run(&first).await.is_some()).await;
    let started_at = get_last_run(&first).await.unwrap().started_at;
    check_schedule(&second, &source, started_at).await;

    assert_eq!(outcome_during_run, RefreshOutcome::AlreadyRunning);
    assert_eq!(source.get_request_count(), 1);
}

#[tokio::test]
async fn instance_makes_up_for_a_missed_run_at_start() {
    let (server, source) = start_refreshed_server().await;
    source.set_response(
        StatusCode::OK,
        json!({"bankOffers": [create_offer("a", 17.5)]}),
    );

    let restarted = server
        .start_second_instance(&[("OFFERS_SOURCE_URL", source.url.as_str())])
        .await;

    wait_until(async || list_rates(&restarted).await == ["a 17.5"]).await;
}
