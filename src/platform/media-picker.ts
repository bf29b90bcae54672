import { SECOND_MS } from '@yonkoma/domain/common/instants';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import type { DeviceServices, LocalFile, PickedMedia } from './device-services';

const THUMBNAIL_QUALITY = 0.6;

function toPickedMedia(asset: ImagePicker.ImagePickerAsset): PickedMedia {
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    kind: asset.type === 'video' ? 'video' : 'image',
    fileName: asset.fileName ?? file.name,
    mimeType: asset.mimeType ?? file.type,
    sizeBytes: file.size,
    width: asset.width,
    height: asset.height,
    durationSeconds: asset.duration ? asset.duration / SECOND_MS : null,
  };
}

export const pickMedia: DeviceServices['pickMedia'] = async ({ kinds, selectionLimit }) => {
  // iOS would otherwise ask only after a video is picked. Android's photo picker needs no permission.
  if (Platform.OS === 'ios') {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) return { status: 'denied' };
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: kinds.map((kind) => (kind === 'image' ? 'images' : 'videos')),
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    // Converts HEIC to JPEG.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return { status: 'picked', files: (assets ?? []).map(toPickedMedia) };
};

export function createVideoThumbnail(videoUri: string): Promise<LocalFile | null> {
  return getThumbnailAsync(videoUri, { time: 0, quality: THUMBNAIL_QUALITY }).then(
    ({ uri }) => ({ uri, mimeType: 'image/jpeg' }),
    () => null,
  );
}
