import { fakeDisk, resetFakeDisk } from '../../../test/support/fake-expo-file-system';
import { devicePhotoPicker } from './device-photo-picker';

const mockRequestPermission = jest.fn();
const mockLaunchPicker = jest.fn();

jest.mock('expo-file-system', () => require('../../../test/support/fake-expo-file-system'));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestMediaLibraryPermissionsAsync: () => mockRequestPermission(),
  launchImageLibraryAsync: (options: unknown) => mockLaunchPicker(options),
}));

beforeEach(() => {
  resetFakeDisk();
  mockRequestPermission.mockReset().mockResolvedValue({ granted: true, accessPrivileges: 'all' });
  mockLaunchPicker.mockReset().mockResolvedValue({ canceled: true, assets: null });
});

it('returns the chosen photos in order', async () => {
  mockLaunchPicker.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///b.png', mimeType: 'image/png' }, { uri: 'file:///a' }],
  });

  expect(await devicePhotoPicker.pickPhotos(30)).toEqual({
    status: 'picked',
    photos: [
      { uri: 'file:///b.png', mimeType: 'image/png' },
      { uri: 'file:///a', mimeType: null },
    ],
  });
});

it('limits the selection to images and to maxCount', async () => {
  await devicePhotoPicker.pickPhotos(7);

  expect(mockLaunchPicker).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'images', selectionLimit: 7 }),
  );
});

it('reports a cancelled picker', async () => {
  expect(await devicePhotoPicker.pickPhotos(30)).toEqual({ status: 'cancelled' });
});

it('reports a denial without opening the picker', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false, accessPrivileges: 'none' });

  expect(await devicePhotoPicker.pickPhotos(30)).toEqual({ status: 'denied' });
  expect(mockLaunchPicker).not.toHaveBeenCalled();
});

it('opens the picker with limited access', async () => {
  mockRequestPermission.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });

  await devicePhotoPicker.pickPhotos(30);

  expect(mockLaunchPicker).toHaveBeenCalledTimes(1);
});

it('clears only the picker’s copies from the cache', async () => {
  fakeDisk.bytesByUri.set('file:///Caches/ImagePicker/a.jpg', Uint8Array.of(1));
  fakeDisk.bytesByUri.set('file:///Caches/font.ttf', Uint8Array.of(2));

  await devicePhotoPicker.clearCache();

  expect([...fakeDisk.bytesByUri.keys()]).toEqual(['file:///Caches/font.ttf']);
});

it('clears a cache that does not exist yet', async () => {
  await expect(devicePhotoPicker.clearCache()).resolves.toBeUndefined();
});
