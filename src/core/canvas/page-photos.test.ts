import { buildImage, buildPage, buildText } from '../../../test/support/canvas-builders';
import { isPhotoOnPages, removePhotoFromPages } from './page-photos';

const image = buildImage();
const text = buildText();
const pages = [buildPage(text), buildPage(image, text, buildImage({ photoId: image.photoId }))];

test('finds a photo on a later page', () => {
  expect(isPhotoOnPages(pages, image.photoId)).toBe(true);
});

test('removes every element that shows the photo', () => {
  expect(removePhotoFromPages(pages, image.photoId)[1]?.elements).toEqual([text]);
});

test('keeps the identity of a page without the photo', () => {
  expect(removePhotoFromPages(pages, image.photoId)[0]).toBe(pages[0]);
});
