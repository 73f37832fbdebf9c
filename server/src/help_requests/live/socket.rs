//! The protocol of one socket.

use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, WebSocketUpgrade, close_code};
use axum::response::Response;
use serde::{Deserialize, Serialize};
use serde_json::json;
use tokio::sync::OwnedSemaphorePermit;
use tokio::time::{Instant, interval_at, timeout};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::Subscriptions;
use crate::error::{Error, Result};
use crate::state::AppState;

/// Also the size of the buffers, whose default of 128 KiB would dominate an idle socket's memory.
const MAX_MESSAGE_BYTES: usize = 1024;
/// Under the 60 seconds after which proxies drop a silent connection.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);
const SUBSCRIBE_TIMEOUT: Duration = Duration::from_secs(15);
const SEND_TIMEOUT: Duration = Duration::from_secs(5);

/// The client's first message. The device ID is not in the URL, because proxies log URLs.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscribeMessage {
    device_id: Uuid,
}

/// A message from the server.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
enum LiveEvent {
    Refetch,
    Heartbeat,
}

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_live_socket))
}

/// Opens a WebSocket. The client sends `{"deviceId": "…"}` first. The server sends `refetch` once
/// subscribed and whenever the device's requests may have changed, and `heartbeat` every 25 s.
#[utoipa::path(get, path = "/live", responses((status = SWITCHING_PROTOCOLS, body = LiveEvent)))]
async fn open_live_socket(
    State(state): State<AppState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> Result<Response> {
    let upgrade = upgrade
        .map_err(|_| Error::BadRequest)?
        .read_buffer_size(MAX_MESSAGE_BYTES)
        .write_buffer_size(0)
        .max_write_buffer_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .max_message_size(MAX_MESSAGE_BYTES);
    let permit = state.capacity.reserve_socket()?;
    let tasks = state.tasks.clone();
    Ok(upgrade.on_upgrade(move |socket| tasks.track_future(serve_socket(state, socket, permit))))
}

async fn serve_socket(state: AppState, mut socket: WebSocket, _permit: OwnedSemaphorePermit) {
    let code = tokio::select! {
        code = send_events(&state.subscriptions, &mut socket) => code,
        () = state.shutdown.cancelled() => close_code::AWAY,
    };
    try_send(
        &mut socket,
        Message::Close(Some(CloseFrame {
            code,
            reason: "".into(),
        })),
    )
    .await;
}

/// Runs until the client disconnects or violates the protocol, and returns the close code.
async fn send_events(subscriptions: &Subscriptions, socket: &mut WebSocket) -> CloseCode {
    let Ok(Some(device_id)) = timeout(SUBSCRIBE_TIMEOUT, receive_device_id(socket)).await else {
        return close_code::POLICY;
    };
    let subscription = subscriptions.subscribe(device_id);
    let mut heartbeats = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);

    let mut event = LiveEvent::Refetch;
    while try_send(socket, Message::text(json!(event).to_string())).await {
        event = tokio::select! {
            () = subscription.wait_for_change() => LiveEvent::Refetch,
            _ = heartbeats.tick() => LiveEvent::Heartbeat,
            () = wait_for_disconnect(socket) => break,
        };
    }
    close_code::NORMAL
}

async fn receive_device_id(socket: &mut WebSocket) -> Option<Uuid> {
    loop {
        if let Message::Text(text) = socket.recv().await?.ok()? {
            let message: SubscribeMessage = serde_json::from_str(&text).ok()?;
            return Some(message.device_id);
        }
    }
}

/// Reading also answers the client's pings.
async fn wait_for_disconnect(socket: &mut WebSocket) {
    while let Some(Ok(_)) = socket.recv().await {}
}

/// Returns whether `message` was written.
async fn try_send(socket: &mut WebSocket, message: Message) -> bool {
    matches!(
        timeout(SEND_TIMEOUT, socket.send(message)).await,
        Ok(Ok(()))
    )
}
