import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** An A4 page at this height has 220 pixels per inch, enough to read small print. */
const MAX_SIDE_PIXELS = 2560;
const JPEG_QUALITY = 0.8;

/**
 * Writes the pixels of the photo at `uri` to a new JPEG in the cache and returns its URI.
 * The new file has none of the original's metadata, so it does not reveal a location.
 */
export async function reencodePhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size has the orientation applied; the size that a picker reports may not.
  let image = await context.renderAsync();
  const scale = MAX_SIDE_PIXELS / Math.max(image.width, image.height);
  if (scale < 1) {
    context.resize({ width: Math.round(image.width * scale) });
    const original = image;
    image = await context.renderAsync();
    original.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each bitmap takes tens of megabytes until it is released.
  image.release();
  context.release();
  return result.uri;
}
