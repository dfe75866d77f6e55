export const PATTERN_GRID_SIZE = 3;
export const PATTERN_DOT_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8] as const;

// A straight move such as 0 to 5 passes 0.45 cells from dots 1 and 4, and must select neither.
const HIT_RADIUS_CELLS = 0.32;

/** Dot indexes in drawing order. Index 0 is the top left dot and 8 the bottom right. */
export type Pattern = readonly number[];

/** A position measured in cells from the grid's top left corner. */
export interface GridPoint {
  readonly x: number;
  readonly y: number;
}

export function encodePattern(pattern: Pattern): string {
  return pattern.join('-');
}

export function getDotCenter(dotIndex: number): GridPoint {
  'worklet';
  return {
    x: (dotIndex % PATTERN_GRID_SIZE) + 0.5,
    y: Math.floor(dotIndex / PATTERN_GRID_SIZE) + 0.5,
  };
}

/** Returns the index of the dot exactly between two dots, or null if there is none. */
function getCrossedDotIndex(startDotIndex: number, endDotIndex: number): number | null {
  'worklet';
  const start = getDotCenter(startDotIndex);
  const end = getDotCenter(endDotIndex);
  const hasMidpointDot = (end.x - start.x) % 2 === 0 && (end.y - start.y) % 2 === 0;
  return hasMidpointDot ? (startDotIndex + endDotIndex) / 2 : null;
}

/** Appends `dotIndex` after any unused dot that the move crosses. A used dot changes nothing. */
export function appendDot(pattern: Pattern, dotIndex: number): Pattern {
  'worklet';
  if (pattern.includes(dotIndex)) return pattern;
  const lastDotIndex = pattern[pattern.length - 1];
  const crossedDotIndex =
    lastDotIndex === undefined ? null : getCrossedDotIndex(lastDotIndex, dotIndex);
  if (crossedDotIndex === null || pattern.includes(crossedDotIndex)) return [...pattern, dotIndex];
  return [...pattern, crossedDotIndex, dotIndex];
}

/** Returns how far along the segment (0 to 1) it touches the dot, or null if it misses the dot. */
function getHitFraction(dotIndex: number, start: GridPoint, end: GridPoint): number | null {
  'worklet';
  const center = getDotCenter(dotIndex);
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (center.x - start.x) * deltaX + (center.y - start.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  const distance = Math.hypot(
    start.x + fraction * deltaX - center.x,
    start.y + fraction * deltaY - center.y,
  );
  return distance <= HIT_RADIUS_CELLS ? fraction : null;
}

/**
 * Appends every dot that the segment between two touch samples passes over, in order.
 * A fast swipe can jump over a dot between samples. Returns `pattern` itself if no dot is new.
 */
export function appendDotsOnSegment(pattern: Pattern, start: GridPoint, end: GridPoint): Pattern {
  'worklet';
  const hits: { dotIndex: number; fraction: number }[] = [];
  for (const dotIndex of PATTERN_DOT_INDEXES) {
    const fraction = getHitFraction(dotIndex, start, end);
    if (fraction !== null) hits.push({ dotIndex, fraction });
  }
  hits.sort((first, second) => first.fraction - second.fraction);

  let extendedPattern = pattern;
  for (const hit of hits) extendedPattern = appendDot(extendedPattern, hit.dotIndex);
  return extendedPattern;
}

/** Whether the grid can produce `encodedPattern`: no repeated dot and no skipped unused dot. */
export function isDrawablePattern(encodedPattern: string): boolean {
  if (!/^[0-8](-[0-8])*$/.test(encodedPattern)) return false;
  const drawnPattern = encodedPattern.split('-').map(Number).reduce<Pattern>(appendDot, []);
  return encodePattern(drawnPattern) === encodedPattern;
}
