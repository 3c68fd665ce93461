import { getOrientation } from '@ginpei/exif-orientation';
import { Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';

const MAX_EDGE_PIXELS = 1024;
const JPEG_QUALITY_PERCENT = 85;

function scaleToFit(image: Image): Promise<Image> {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(image.width, image.height));
  const scaleEdge = (length: number): number => Math.max(1, Math.round(length * scale));
  return image.resizeAsync(scaleEdge(image.width), scaleEdge(image.height));
}

async function applyExifOrientation(image: Image, fileHeader: ArrayBuffer): Promise<Image> {
  // getOrientation rejects a format other than JPEG, and a header that ends within a segment.
  const orientation = await getOrientation(fileHeader).catch(() => undefined);
  const rotatedImage = orientation?.rotation
    ? await image.rotateAsync(orientation.rotation)
    : image;
  return orientation?.flipped ? rotatedImage.mirrorHorizontallyAsync() : rotatedImage;
}

/** JPEG has no alpha channel, and Android encodes a transparent pixel as black. */
async function flattenOntoWhite(image: Image): Promise<Image> {
  // The fill color of createBlankImage uses an API that Android 7 lacks.
  const whitePixel = await Images.loadFromRawPixelDataAsync({
    buffer: Uint8Array.of(255, 255, 255, 255).buffer,
    width: 1,
    height: 1,
    pixelFormat: 'RGBA',
  });
  const background = await whitePixel.resizeAsync(image.width, image.height);
  return background.renderIntoAsync(image, 0, 0, image.width, image.height);
}

/**
 * Writes `sourceImage` as an upright JPEG without metadata, and then frees its pixels.
 * `fileHeader` is the start of the file from which it was decoded.
 */
export async function writePhotoFile(
  sourceImage: Image,
  fileHeader: ArrayBuffer,
  outputPath: string,
): Promise<void> {
  try {
    const scaledImage = await scaleToFit(sourceImage);
    // UIImage applies the EXIF orientation itself. Android's BitmapFactory ignores it.
    const uprightImage =
      Platform.OS === 'android' ? await applyExifOrientation(scaledImage, fileHeader) : scaledImage;
    const opaqueImage = await flattenOntoWhite(uprightImage);
    await opaqueImage.saveToFileAsync(outputPath, 'jpg', JPEG_QUALITY_PERCENT);
  } finally {
    sourceImage.dispose();
  }
}
