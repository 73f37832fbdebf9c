//! Decoding a photo and encoding the sizes that the app shows.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::imageops::{self, FilterType};
use image::{DynamicImage, ImageDecoder, ImageReader, ImageResult, Limits, Rgba, RgbaImage};

const MAX_SOURCE_SIDE_PIXELS: u32 = 12_000;
/// Admits a 50-megapixel camera photo.
const MAX_DECODED_BYTES: u64 = 160 * 1024 * 1024;
const FULL_SIDE_PIXELS: u32 = 2048;
const FULL_JPEG_QUALITY: u8 = 85;
const CARD_SIDE_PIXELS: u32 = 840;
const CARD_JPEG_QUALITY: u8 = 68;

/// JPEG files without metadata, so a camera's location tags are never published.
pub struct Renditions {
    pub full: Vec<u8>,
    pub card: Vec<u8>,
}

pub fn create_renditions(source: &[u8]) -> ImageResult<Renditions> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SOURCE_SIDE_PIXELS);
    limits.max_image_height = Some(MAX_SOURCE_SIDE_PIXELS);
    limits.max_alloc = Some(MAX_DECODED_BYTES);

    let mut reader = ImageReader::new(Cursor::new(source)).with_guessed_format()?;
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // A decoder's own limits do not cover the output buffer.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;

    let mut image = shrink_image(DynamicImage::from_decoder(decoder)?, FULL_SIDE_PIXELS);
    image.apply_orientation(orientation);
    let image = flatten_transparency(image);
    Ok(Renditions {
        full: encode_jpeg(&image, FULL_JPEG_QUALITY)?,
        card: encode_jpeg(&shrink_image(image, CARD_SIDE_PIXELS), CARD_JPEG_QUALITY)?,
    })
}

fn shrink_image(image: DynamicImage, max_side: u32) -> DynamicImage {
    match image.width().max(image.height()) {
        side if side <= max_side => image,
        side if side < 2 * max_side => image.resize(max_side, max_side, FilterType::CatmullRom),
        // Area averaging looks as good at this ratio and needs no floating-point buffer.
        _ => image.thumbnail(max_side, max_side),
    }
}

/// Puts a transparent image on white; dropping the alpha channel would turn it black.
fn flatten_transparency(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image;
    }
    let mut background = RgbaImage::from_pixel(image.width(), image.height(), Rgba([u8::MAX; 4]));
    imageops::overlay(&mut background, &image, 0, 0);
    background.into()
}

fn encode_jpeg(image: &DynamicImage, quality: u8) -> ImageResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    image
        .to_rgb8()
        .write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, quality))?;
    Ok(jpeg)
}
