import { File, mockDisk, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';

import { mediaFiles, uploadFile } from './files';
import { createVideoThumbnail, pickMedia } from './media-picker';
import { shareFile, shareTextFile } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../test/fakes/fake-file-system'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PICKED_URI = 'cache/picked.mp4';

beforeEach(() => {
  jest.resetAllMocks();
  mockDisk.clear();
  mockDisk.set(PICKED_URI, 'video bytes');
  Paths.document = 'documents';
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

describe('the media picker', () => {
  const pick = () => pickMedia({ kinds: ['image', 'video'], selectionLimit: 4 });

  test('needs the library permission on iOS only', async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    expect((await pick()).status).toBe(Platform.OS === 'ios' ? 'denied' : 'picked');
  });

  test('asks for a compatible format in place of HEIC', async () => {
    await pick();
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
    );
  });

  test("reports the file's size on disk and its duration in seconds", async () => {
    const assets = [{ uri: PICKED_URI, type: 'video', duration: 1_500 }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
    expect((await pick()).files).toMatchObject([
      { kind: 'video', fileName: 'picked.mp4', sizeBytes: 11, durationSeconds: 1.5 },
    ]);
  });

  test('gives no thumbnail for a video that cannot be decoded', async () => {
    getThumbnailAsync.mockRejectedValue(new Error('no frame'));
    expect(await createVideoThumbnail(PICKED_URI)).toBeNull();
  });
});

describe('demo media', () => {
  test("outlives the picker's cache file", async () => {
    await mediaFiles.save(PICKED_URI, 'clip.mp4');
    mockDisk.delete(PICKED_URI);
    expect(mockDisk.get(mediaFiles.getUri('clip.mp4'))).toBe('video bytes');
  });

  test('is found in the new container after an app update', () => {
    Paths.document = 'new-container';
    expect(mediaFiles.getUri('clip.mp4')).toBe('new-container/demo-media/clip.mp4');
  });

  test('is edited at the given position', async () => {
    await mediaFiles.save(PICKED_URI, 'clip.mp4');
    await mediaFiles.edit('clip.mp4', async (file) => file.write(6, await file.read(2, 3)));
    expect(mockDisk.get(mediaFiles.getUri('clip.mp4'))).toBe('video deoes');
  });

  test("holds the encoder's output of a photo, and not the picker's file", async () => {
    const size = { width: 64, height: 128 };
    const saveAsync = async () => {
      mockDisk.set('cache/encoded.jpg', 'pixels');
      return { ...size, uri: 'cache/encoded.jpg' };
    };
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
      release: jest.fn(),
    });
    await mediaFiles.saveImage(PICKED_URI, 'photo.jpeg', { mimeType: 'image/jpeg' });
    expect(mockDisk.get(mediaFiles.getUri('photo.jpeg'))).toBe('pixels');
  });

  test('can be removed twice', async () => {
    await mediaFiles.save(PICKED_URI, 'clip.mp4');
    await mediaFiles.remove('clip.mp4');
    await mediaFiles.remove('clip.mp4');
    expect(mockDisk.has(mediaFiles.getUri('clip.mp4'))).toBe(false);
  });
});

test('an upload runs as a native multipart task with the token, and reports progress', async () => {
  const onProgress = jest.fn();
  const headers = { Authorization: 'Bearer token' };
  File.prototype.createUploadTask = (_url, options) => ({
    async uploadAsync() {
      expect(options).toMatchObject({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers,
      });
      options.onProgress({ bytesSent: 1, totalBytes: 4 });
      return { status: 413, body: '{}' };
    },
  });
  const file = { uri: PICKED_URI, mimeType: 'video/mp4' };
  const reply = await uploadFile({ url: 'https://api.example.com', headers, file, onProgress });
  expect(reply.status).toBe(413);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

describe('sharing', () => {
  test('downloads a remote file with its headers and shares the local copy', async () => {
    const headers = { Authorization: 'Bearer token' };
    File.downloadFileAsync = jest.fn();
    await shareFile({
      uri: 'https://api.example.com/a',
      headers,
      fileName: 'a.jpg',
      mimeType: 'image/jpeg',
    });
    expect(File.downloadFileAsync).toHaveBeenCalledWith(
      'https://api.example.com/a',
      expect.any(File),
      { headers },
    );
    expect(shareAsync).toHaveBeenCalledWith('cache/shared/a.jpg', { mimeType: 'image/jpeg' });
  });

  test("keeps a user's file name inside the share directory", async () => {
    await shareTextFile({ text: 'a,b', fileName: '../冬 launch.csv', mimeType: 'text/csv' });
    expect(mockDisk.get('cache/shared/.._冬_launch.csv')).toBe('a,b');
  });
});
