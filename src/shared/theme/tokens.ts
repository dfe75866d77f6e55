export const SPACING = { xs: 4, sm: 8, md: 12, lg: 20, xl: 28, xxl: 40 } as const;

export const SCREEN_PADDING = SPACING.lg;

export const RADII = {
  page: 4,
  image: 10,
  control: 12,
  card: 14,
  dialog: 16,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

export const MOTION_DURATION_MS = 240;
