import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerControllerQualityType,
  VideoExportPreset,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PendingUpload } from '../../api/attachments';
import { compressPhoto } from './compression';
import { readByteCount } from './localFiles';

export interface PickedFile extends PendingUpload {
  uri: string;
  mimeType?: string;
}

export const MAX_PICKED_FILE_COUNT = 10;

/**
 * Keeps a clip from the camera within the upload limit. `videoQuality` applies only on iOS, and an
 * Android camera records full HD at about 2 MB a second.
 */
const MAX_CAMERA_VIDEO_SECONDS = Platform.OS === 'android' ? 10 : 60;

async function convertAsset(asset: ImagePickerAsset): Promise<PickedFile> {
  const kind = asset.type === 'video' ? 'video' : 'image';
  const { uri, width, height, mimeType } = asset;
  const fileName = asset.fileName ?? kind;
  return { kind, uri, fileName, mimeType, width, height, byteCount: await readByteCount(uri) };
}

/** The system's picker runs outside the app, so it needs no permission. */
export async function pickFromLibrary(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_PICKED_FILE_COUNT,
    // Not every browser plays the HEVC that an iPhone records.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return Promise.all((assets ?? []).map(convertAsset));
}

export async function captureWithCamera(
  mediaType: 'images' | 'videos',
): Promise<PickedFile[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return 'denied';
  const { assets } = await launchCameraAsync({
    mediaTypes: [mediaType],
    videoMaxDuration: MAX_CAMERA_VIDEO_SECONDS,
    videoQuality: UIImagePickerControllerQualityType.Medium,
  });
  return Promise.all((assets ?? []).map(convertAsset));
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ uri, name }) => ({
      kind: 'file' as const,
      uri,
      fileName: name,
      byteCount: await readByteCount(uri),
    })),
  );
}

export async function pickProfilePhoto(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  return assets?.[0] ? compressPhoto(await convertAsset(assets[0])) : null;
}
