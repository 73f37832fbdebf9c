//! Stored records, whose identifiers let generated requests reach the success paths.

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::fixtures::{
    create_bank_offer, create_lookup, create_news_item, create_png, create_property,
    create_scheme_params,
};
use crate::support::{TestClient, TestRequest, TestServer, create_request_body};

pub struct StoredRecords {
    pub device_id: Uuid,
    open_request_id: Uuid,
    closed_request_id: Uuid,
    attachment_id: Uuid,
    photo_id: String,
}

pub async fn import_public_content(server: &TestServer) {
    server.write_file("photo.png", create_png(8, 8));
    let content = json!({
        "properties": [create_property(json!({ "photos": ["photo.png"] }))],
        "news": [create_news_item(json!({ "imageUrl": "photo.png" }))],
        "bankOffers": [create_bank_offer(json!({}))],
        "schemeParams": [create_scheme_params(json!({}))],
        "lookups": [
            create_lookup(json!({ "kind": "agreement", "number": "12345678" })),
            create_lookup(json!({ "kind": "certificate", "number": "12345678" })),
        ],
    });
    server.import_content(content).await;
}

impl StoredRecords {
    /// Creates a device that has an open request with a file and a closed request.
    pub async fn create(server: &TestServer) -> Self {
        let open_request = server.submit_request().await;
        let attachment_id = open_request.send_file().await;
        let device = TestClient::new(&server.url, open_request.device.device_id);
        let property = device.get("/properties/park").await.json();
        let closed_request = TestRequest::submit(device, json!({ "propertyId": "park" })).await;
        closed_request.close().await;
        Self {
            device_id: open_request.device.device_id.unwrap(),
            open_request_id: open_request.id,
            closed_request_id: closed_request.id,
            attachment_id,
            photo_id: property["photos"][0]
                .as_str()
                .unwrap()
                .replace("/photos/", ""),
        }
    }

    /// Returns values that the server accepts for the parameter or field `name`.
    pub fn list_known_values(&self, name: &str, format: Option<&str>) -> Vec<Value> {
        match (name, format) {
            ("id", Some("uuid")) => {
                vec![json!(self.open_request_id), json!(self.closed_request_id)]
            }
            ("id", _) => vec![json!("park"), json!("steps"), json!(self.photo_id)],
            ("attachmentId", _) => vec![json!(self.attachment_id)],
            ("deviceId", _) => vec![json!(self.device_id)],
            ("propertyId", _) => vec![json!("park")],
            ("region", _) => vec![json!("RU-KDA")],
            ("number", _) => vec![json!("12345678")],
            ("name" | "phone" | "text", _) => vec![create_request_body(json!({}))[name].take()],
            _ => Vec::new(),
        }
    }
}
