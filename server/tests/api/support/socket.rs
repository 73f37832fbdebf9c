use futures_util::{SinkExt, StreamExt};
use serde_json::json;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{TestClient, WAIT_TIMEOUT};

/// A client of `GET /live`.
pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn connect(server_url: &str) -> Self {
        Self::try_connect(server_url).await.unwrap()
    }

    /// The error is the HTTP status of a refused upgrade.
    pub async fn try_connect(server_url: &str) -> Result<Self, u16> {
        let url = format!("{}/live", server_url.replace("http://", "ws://"));
        match connect_async(url).await {
            Ok((stream, _)) => Ok(Self(stream)),
            Err(Error::Http(response)) => Err(response.status().as_u16()),
            Err(error) => panic!("cannot connect: {error}"),
        }
    }

    /// Connects, sends the device ID and consumes the `refetch` that confirms the subscription.
    pub async fn subscribe(server_url: &str, device: &TestClient) -> Self {
        let mut socket = Self::connect(server_url).await;
        socket
            .send_text(&json!({"deviceId": device.device_id}).to_string())
            .await;
        socket.assert_refetch().await;
        socket
    }

    pub async fn send_text(&mut self, text: &str) {
        self.0.send(Message::text(text)).await.unwrap();
    }

    pub async fn assert_refetch(&mut self) {
        assert_eq!(
            self.receive_message().await,
            Message::text(r#"{"type":"refetch"}"#)
        );
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive_message().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    /// Skips heartbeats.
    async fn receive_message(&mut self) -> Message {
        let receiving = async {
            loop {
                let message = self.0.next().await.unwrap().unwrap();
                if message != Message::text(r#"{"type":"heartbeat"}"#) {
                    return message;
                }
            }
        };
        timeout(WAIT_TIMEOUT, receiving)
            .await
            .expect("no message arrived before the timeout")
    }
}
