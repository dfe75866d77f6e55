/** Product limits. Every `*Length` counts Unicode code points. */
export const LIMITS = {
  titleLength: 120,
  bodyLength: 200_000,
  tagLength: 30,
  tagsPerEntry: 20,
  categoryNameLength: 40,
  photosPerEntry: 30,
  photoLongEdgePixels: 2048,
  pagesPerEntry: 20,
  elementsPerPage: 300,
  pointsPerElement: 2000,
  canvasTextLength: 2000,
  undoStepsPerPage: 50,
  minPasswordLength: 6,
  maxPasswordLength: 64,
  minPatternDotCount: 4,
} as const;
