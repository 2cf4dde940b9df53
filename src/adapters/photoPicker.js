import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

const MAX_SIZE_PX = 1600;
const JPEG_QUALITY = 0.85;
const MAX_UNCONVERTED_PNG_BYTES = 1024 * 1024;
export const IOS_DISMISSAL_DURATION_MS = 800;

// JPEG conversion can turn transparency black, which hides a logo's or a document's dark text.
// Such files are small, and the server puts them on white.
function isSmallPng({ mimeType, fileSize }) {
  return mimeType === 'image/png' && fileSize <= MAX_UNCONVERTED_PNG_BYTES;
}

async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  // The decoded size accounts for the EXIF orientation, and the picker may report a size of 0.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > MAX_SIZE_PX) {
    context.resize({ [original.width >= original.height ? 'width' : 'height']: MAX_SIZE_PX });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return result.uri;
}

// On iOS the picker resolves before its closing animation, and reports no end of it. A Modal under
// it that closes during the animation stays presented and blocks every touch.
async function waitForDismissal() {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
  }
}

/** Resolves to null if the user refuses a permission. */
async function launchCamera(options) {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return null;
  try {
    return await ImagePicker.launchCameraAsync(options);
  } catch (error) {
    // Before Android 10, the launch also asks for the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  }
}

/**
 * Opens the camera or the system photo picker, which needs no permission.
 * @param {{source: 'camera' | 'library', limit?: number, isSquare?: boolean}} options
 * @returns {Promise<{isDenied: boolean, uris: string[]}>} Temporary files: JPEGs of at most
 *   1,600 px, or small PNGs.
 */
export async function pickPhotos({ source, limit = 1, isSquare = false }) {
  const options = {
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    allowsEditing: isSquare,
    aspect: [1, 1],
  };
  const result =
    source === 'camera'
      ? await launchCamera(options)
      : await ImagePicker.launchImageLibraryAsync(options);
  if (result === null) return { isDenied: true, uris: [] };
  const dismissal = waitForDismissal();

  // One at a time, because a decoded camera photo takes 50 MB or more.
  const uris = [];
  for (const asset of (result.assets ?? []).slice(0, limit)) {
    uris.push(isSmallPng(asset) ? asset.uri : await convertToJpeg(asset.uri));
  }
  await dismissal;
  return { isDenied: false, uris };
}
