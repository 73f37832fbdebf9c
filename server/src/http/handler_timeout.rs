//! Bounds the time that an API handler waits for the database or the file store.

use std::time::Duration;

use axum::body::{Body, HttpBody};
use axum::extract::Request;
use axum::middleware::Next;
use axum::response::Response;
use http_body_util::BodyExt;
use tokio_util::sync::CancellationToken;

use crate::error::{Error, Result};

/// Well under the app's 15-second timeout, so that a hanging connection is answered with 503.
pub const HANDLER_TIMEOUT: Duration = Duration::from_secs(8);

/// The timer starts once the handler has read or dropped the request body, so a slow upload does
/// not count against it.
pub async fn limit_handler_time(mut request: Request, next: Next) -> Result<Response> {
    let body_dropped = (!request.body().is_end_stream()).then(|| watch_drop(request.body_mut()));
    let timer = async {
        if let Some(body_dropped) = body_dropped {
            body_dropped.cancelled().await;
        }
        tokio::time::sleep(HANDLER_TIMEOUT).await;
    };

    tokio::select! {
        biased;
        response = next.run(request) => Ok(response),
        () = timer => {
            tracing::error!("the handler exceeded {HANDLER_TIMEOUT:?}");
            Err(Error::ServiceUnavailable)
        }
    }
}

/// Returns a token that is cancelled when `body` is dropped.
fn watch_drop(body: &mut Body) -> CancellationToken {
    let token = CancellationToken::new();
    let guard = token.clone().drop_guard();
    *body = Body::new(std::mem::take(body).map_frame(move |frame| {
        let _owned_by_body = &guard;
        frame
    }));
    token
}
