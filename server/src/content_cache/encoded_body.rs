//! A compressed JSON body with its entity tag.

use std::io;
use std::sync::OnceLock;

use axum::http::{HeaderMap, HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use axum_extra::headers::{ETag, HeaderMapExt, IfNoneMatch};
use bytes::Bytes;
use flate2::bufread::GzDecoder;

pub struct EncodedBody {
    gzip: Bytes,
    /// Decompressed for the first client that does not accept gzip. The app always does.
    json: OnceLock<Bytes>,
    json_length: usize,
    /// Derived from the JSON, so all instances agree on it; weak, since both encodings share it.
    etag: ETag,
}

impl EncodedBody {
    pub fn new(gzip: Vec<u8>, json_length: usize, etag: ETag) -> Self {
        Self {
            gzip: gzip.into_boxed_slice().into(),
            json: OnceLock::new(),
            json_length,
            etag,
        }
    }

    pub fn is_empty_array(&self) -> bool {
        self.json_length == "[]".len()
    }

    fn get_json(&self) -> &Bytes {
        self.json.get_or_init(|| {
            io::read_to_string(GzDecoder::new(&self.gzip[..]))
                .expect("the encoder wrote valid gzip")
                .into()
        })
    }

    pub fn create_response(&self, request_headers: &HeaderMap) -> Response {
        let is_unchanged = request_headers
            .typed_get::<IfNoneMatch>()
            .is_some_and(|condition| !condition.precondition_passes(&self.etag));
        let content_type = (
            header::CONTENT_TYPE,
            HeaderValue::from_static("application/json"),
        );

        let mut response = if is_unchanged {
            StatusCode::NOT_MODIFIED.into_response()
        } else if accepts_gzip(request_headers) {
            let encoding = (header::CONTENT_ENCODING, HeaderValue::from_static("gzip"));
            ([content_type, encoding], self.gzip.clone()).into_response()
        } else {
            ([content_type], self.get_json().clone()).into_response()
        };
        let headers = response.headers_mut();
        headers.typed_insert(self.etag.clone());
        headers.insert(header::CACHE_CONTROL, HeaderValue::from_static("no-cache"));
        headers.insert(header::VARY, HeaderValue::from_static("accept-encoding"));
        response
    }
}

fn accepts_gzip(headers: &HeaderMap) -> bool {
    headers
        .get_all(header::ACCEPT_ENCODING)
        .iter()
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .any(|entry| {
            let (coding, weight) = entry.split_once(';').unwrap_or((entry, "q=1"));
            let is_refused = weight.trim().trim_start_matches("q=").parse() == Ok(0.0);
            coding.trim().eq_ignore_ascii_case("gzip") && !is_refused
        })
}
