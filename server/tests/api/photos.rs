use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, GenericImageView, ImageEncoder, RgbImage};
use military_mortgage_server::error::ProblemCode;
use military_mortgage_server::files::{MAX_PHOTO_BYTES, check_photo, store_photo};

use crate::support::fixtures::{create_png, encode_png};
use crate::support::{TestResponse, TestServer};

/// Stores `source` and requests its path followed by `path_suffix`.
async fn fetch_stored_photo(source: Vec<u8>, path_suffix: &str) -> TestResponse {
    let server = TestServer::start().await;
    let id = store_photo(&server.state.pool, &server.state.file_store, source.into())
        .await
        .unwrap();
    server
        .create_client()
        .get(&format!("/photos/{id}{path_suffix}"))
        .await
}

fn decode_image(response: &TestResponse) -> DynamicImage {
    assert_eq!(response.header("content-type"), "image/jpeg");
    image::load_from_memory(&response.body).unwrap()
}

async fn get_refusal_code(source: Vec<u8>) -> ProblemCode {
    check_photo(source.into()).await.unwrap_err().get_code()
}

#[tokio::test]
async fn shrinks_a_photo_for_the_gallery() {
    let response = fetch_stored_photo(create_png(4096, 64), "").await;

    assert_eq!(decode_image(&response).dimensions(), (2048, 32));
}

#[tokio::test]
async fn shrinks_a_photo_for_a_card() {
    let response = fetch_stored_photo(create_png(1260, 60), "/card").await;

    assert_eq!(decode_image(&response).dimensions(), (840, 40));
}

#[tokio::test]
async fn does_not_enlarge_a_small_photo() {
    let response = fetch_stored_photo(create_png(30, 20), "/card").await;

    assert_eq!(decode_image(&response).dimensions(), (30, 20));
}

#[tokio::test]
async fn applies_the_exif_orientation() {
    // A big-endian TIFF directory with one entry: orientation 6, rotated by 90 degrees.
    let exif = b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    let mut source = Vec::new();
    let mut encoder = JpegEncoder::new(&mut source);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    RgbImage::new(30, 20).write_with_encoder(encoder).unwrap();

    let response = fetch_stored_photo(source, "").await;

    assert_eq!(decode_image(&response).dimensions(), (20, 30));
}

#[tokio::test]
async fn turns_transparency_white() {
    let response = fetch_stored_photo(encode_png(&DynamicImage::new_rgba8(8, 8)), "").await;

    assert_eq!(decode_image(&response).get_pixel(0, 0).0, [255; 4]);
}

#[tokio::test]
async fn marks_a_photo_as_immutable() {
    let response = fetch_stored_photo(create_png(30, 20), "").await;

    assert_eq!(
        response.header("cache-control"),
        "public, max-age=31536000, immutable"
    );
}

#[tokio::test]
async fn an_unknown_photo_is_not_found() {
    let server = TestServer::start().await;

    for path in [
        "/photos/0123456789abcdef",
        "/photos/..%2F..%2Fattachments/card",
    ] {
        server
            .create_client()
            .get(path)
            .await
            .assert_problem(404, "not_found");
    }
}

#[tokio::test]
async fn refuses_a_file_that_is_not_an_image() {
    let code = get_refusal_code(b"%PDF-1.7".to_vec()).await;

    assert_eq!(code, ProblemCode::UnsupportedMediaType);
}

#[tokio::test]
async fn refuses_a_file_past_the_size_limit() {
    let code = get_refusal_code(vec![0; MAX_PHOTO_BYTES + 1]).await;

    assert_eq!(code, ProblemCode::PayloadTooLarge);
}

#[tokio::test]
async fn refuses_an_image_past_the_side_limit() {
    let code = get_refusal_code(create_png(12_001, 1)).await;

    assert_eq!(code, ProblemCode::PayloadTooLarge);
}

#[tokio::test]
async fn refuses_a_small_file_that_declares_too_many_pixels() {
    let mut source = Vec::new();
    RgbImage::new(8, 8)
        .write_with_encoder(JpegEncoder::new(&mut source))
        .unwrap();
    let frame_offset = source
        .windows(2)
        .position(|marker| marker == [0xFF, 0xC0])
        .unwrap();
    let height_and_width = 11_000_u16.to_be_bytes().repeat(2);
    source[frame_offset + 5..][..4].copy_from_slice(&height_and_width);

    assert_eq!(get_refusal_code(source).await, ProblemCode::PayloadTooLarge);
}
