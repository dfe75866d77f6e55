import type { Photo } from '@/core/entries/entry-types';

const MAX_TILE_COUNT = 6;
const MIN_SINGLE_ASPECT_RATIO = 0.8;
const MAX_SINGLE_ASPECT_RATIO = 2;

interface MosaicTile {
  readonly photo: Photo;
  readonly photoIndex: number;
  /** On the last tile, the number of photos that have no tile; otherwise 0. */
  readonly hiddenCount: number;
}

interface MosaicRow {
  readonly aspectRatio: number;
  readonly columns: readonly { widthShare: number; tiles: readonly MosaicTile[] }[];
}

function createEqualRow(tiles: readonly MosaicTile[], aspectRatio: number): MosaicRow {
  return { aspectRatio, columns: tiles.map((tile) => ({ widthShare: 1, tiles: [tile] })) };
}

/** One large tile beside two stacked ones. */
function createLeadRow(tiles: readonly MosaicTile[]): MosaicRow {
  return {
    aspectRatio: 1.9,
    columns: [
      { widthShare: 2, tiles: tiles.slice(0, 1) },
      { widthShare: 1, tiles: tiles.slice(1, 3) },
    ],
  };
}

function getSingleAspectRatio({ width, height }: Photo): number {
  return Math.min(Math.max(width / height, MIN_SINGLE_ASPECT_RATIO), MAX_SINGLE_ASPECT_RATIO);
}

export function getMosaicRows(photos: readonly Photo[]): MosaicRow[] {
  const tiles = photos.slice(0, MAX_TILE_COUNT).map((photo, photoIndex) => ({
    photo,
    photoIndex,
    hiddenCount: photoIndex === MAX_TILE_COUNT - 1 ? photos.length - MAX_TILE_COUNT : 0,
  }));

  switch (tiles.length) {
    case 0:
    case 1:
      return tiles.map((tile) => createEqualRow([tile], getSingleAspectRatio(tile.photo)));
    case 2:
      return [createEqualRow(tiles, 1.9)];
    case 3:
      return [createLeadRow(tiles)];
    case 4:
      return [createEqualRow(tiles.slice(0, 2), 2.6), createEqualRow(tiles.slice(2), 2.6)];
    default:
      return [createLeadRow(tiles), createEqualRow(tiles.slice(3), 3.2)];
  }
}
