use crate::support::TestServer;

const LOOKUP_PATH: &str = "/lookups/agreement/123456";
const ONE_PER_DEVICE: (&str, &str) = ("LOOKUP_RATE_LIMIT_PER_DEVICE", "1");
const ONE_PER_ADDRESS: (&str, &str) = ("LOOKUP_RATE_LIMIT_PER_ADDRESS", "1");

/// Sends one lookup for each `X-Forwarded-For` value, each from a new device, and returns whether
/// the two counted as one address.
async fn is_same_address(trusted_proxies: &str, [first, second]: [&str; 2]) -> bool {
    let server =
        TestServer::start_with(&[ONE_PER_ADDRESS, ("TRUSTED_PROXIES", trusted_proxies)]).await;
    let fetch_status = async |value| {
        server
            .create_device()
            .get_with_header(LOOKUP_PATH, "x-forwarded-for", value)
            .await
            .status
    };
    assert_eq!(fetch_status(first).await, 404);
    fetch_status(second).await == 429
}

#[tokio::test]
async fn tells_a_limited_device_when_to_retry() {
    let server = TestServer::start_with(&[ONE_PER_DEVICE]).await;
    let device = server.create_device();
    device.get(LOOKUP_PATH).await;

    let response = device.get(LOOKUP_PATH).await;

    response.assert_problem(429, "rate_limited");
    assert!(matches!(response.header("retry-after").parse(), Ok(1..=60)));
}

#[tokio::test]
async fn counts_each_device_separately() {
    let server = TestServer::start_with(&[ONE_PER_DEVICE]).await;
    server.create_device().get(LOOKUP_PATH).await;

    assert_eq!(server.create_device().get(LOOKUP_PATH).await.status, 404);
}

#[tokio::test]
async fn counts_calls_without_a_device_id_as_one_device() {
    let server = TestServer::start_with(&[ONE_PER_DEVICE]).await;
    server.create_client().get(LOOKUP_PATH).await;

    assert_eq!(server.create_client().get(LOOKUP_PATH).await.status, 429);
}

#[tokio::test]
async fn ignores_addresses_forwarded_by_an_untrusted_peer() {
    assert!(is_same_address("10.0.0.0/8", ["192.0.2.1", "192.0.2.2"]).await);
}

#[tokio::test]
async fn separates_addresses_forwarded_by_a_trusted_proxy() {
    assert!(!is_same_address("127.0.0.1", ["192.0.2.1", "192.0.2.2"]).await);
}

#[tokio::test]
async fn follows_a_chain_of_trusted_proxies() {
    let headers = ["192.0.2.1, 10.0.0.1", "192.0.2.2, 10.0.0.1"];

    assert!(!is_same_address("127.0.0.1, 10.0.0.0/8", headers).await);
}

#[tokio::test]
async fn ignores_entries_that_the_client_prepended() {
    let headers = ["198.51.100.1, 192.0.2.1", "198.51.100.2, 192.0.2.1"];

    assert!(is_same_address("127.0.0.1", headers).await);
}

#[tokio::test]
async fn counts_an_ipv6_network_as_one_address() {
    assert!(is_same_address("127.0.0.1", ["2001:db8::1", "2001:db8::2"]).await);
}
