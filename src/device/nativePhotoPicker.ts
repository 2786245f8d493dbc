import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PickedPhoto } from './device';
import { toUploadFile } from './nativeUpload';

const MAX_WIDTH_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Uses the system picker, which needs no permission. Converts to JPEG: the server reads no HEIC. */
export async function pickPhoto(shape: 'square' | 'original'): Promise<PickedPhoto | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: shape === 'square',
    aspect: [1, 1],
  });
  const asset = assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_WIDTH_PIXELS) context.resize({ width: MAX_WIDTH_PIXELS });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, file: toUploadFile(uri, 'photo.jpg', 'image/jpeg') };
}
