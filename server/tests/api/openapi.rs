use military_mortgage_server::router::create_openapi;

#[test]
fn committed_document_is_current() {
    let generated = create_openapi().to_pretty_json().unwrap();

    assert!(
        include_str!("../../openapi.json").trim_end() == generated,
        "server/openapi.json is stale; run `npm run generate:api`"
    );
}
