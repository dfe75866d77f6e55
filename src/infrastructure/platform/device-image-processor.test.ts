import { StorageFullError } from '@/core/errors';

import { fakeDisk, resetFakeDisk } from '../../../test/support/fake-expo-file-system';
import { deviceImageProcessor } from './device-image-processor';

const OUTPUT_URI = 'file:///Caches/ImageManipulator/output';
const ENCODED_BYTES = Uint8Array.of(7, 8, 9);
const HEIC_PHOTO = { uri: 'file:///Caches/ImagePicker/a.heic', mimeType: 'image/heic' };

const image = { width: 2048, height: 1536, saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: jest.fn(), release: jest.fn() };
const mockManipulate = jest.fn();

jest.mock('expo-file-system', () => require('../../../test/support/fake-expo-file-system'));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (...args: unknown[]) => mockManipulate(...args) },
}));

beforeEach(() => {
  resetFakeDisk();
  jest.clearAllMocks();
  mockManipulate.mockReturnValue(context);
  context.renderAsync.mockResolvedValue(image);
  image.saveAsync.mockImplementation(async () => {
    fakeDisk.bytesByUri.set(OUTPUT_URI, ENCODED_BYTES);
    return { uri: OUTPUT_URI, width: image.width, height: image.height };
  });
});

it('returns the photo re-encoded as JPEG', async () => {
  const result = await deviceImageProcessor.processImage(HEIC_PHOTO, 2048);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(result).toEqual({ bytes: ENCODED_BYTES, format: 'jpeg', width: 2048, height: 1536 });
});

it('limits both edges while decoding', async () => {
  await deviceImageProcessor.processImage(HEIC_PHOTO, 2048);

  expect(mockManipulate).toHaveBeenCalledWith(HEIC_PHOTO.uri, { maxWidth: 2048, maxHeight: 2048 });
});

it('keeps a PNG as PNG, so that transparency survives', async () => {
  const pngPhoto = { uri: 'file:///a.png', mimeType: 'image/png' };

  const result = await deviceImageProcessor.processImage(pngPhoto, 2048);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
  expect(result.format).toBe('png');
});

it('leaves no plaintext copy in the cache', async () => {
  await deviceImageProcessor.processImage(HEIC_PHOTO, 2048);

  expect(fakeDisk.bytesByUri.size).toBe(0);
});

it('deletes the cache copy when it cannot be read', async () => {
  fakeDisk.readError = new Error('I/O error');

  await expect(deviceImageProcessor.processImage(HEIC_PHOTO, 2048)).rejects.toThrow('I/O error');

  expect(fakeDisk.bytesByUri.size).toBe(0);
});

it('releases the context of an unreadable photo', async () => {
  context.renderAsync.mockRejectedValue(new Error('Could not decode'));

  await expect(deviceImageProcessor.processImage(HEIC_PHOTO, 2048)).rejects.toThrow('decode');

  expect(context.release).toHaveBeenCalledTimes(1);
});

it('releases the bitmap when encoding fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('Writing image data failed'));

  await expect(deviceImageProcessor.processImage(HEIC_PHOTO, 2048)).rejects.toThrow('Writing');

  expect(image.release).toHaveBeenCalledTimes(1);
});

it('reports a full disk as StorageFullError', async () => {
  image.saveAsync.mockRejectedValue(new Error('Writing image data failed'));
  fakeDisk.availableByteCount = 0;

  await expect(deviceImageProcessor.processImage(HEIC_PHOTO, 2048)).rejects.toThrow(
    StorageFullError,
  );
});

it('clears the copies that an interrupted import left', async () => {
  fakeDisk.bytesByUri.set(OUTPUT_URI, ENCODED_BYTES);

  await deviceImageProcessor.clearCache();

  expect(fakeDisk.bytesByUri.size).toBe(0);
});
