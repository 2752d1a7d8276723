export const sizes = {
  gutter: 20,
  touchTarget: 44,
  button: 54,
  row: 56,
  bar: 8,
  /** The gradient where content scrolls under a fixed bar. */
  scrollFade: 12,
} as const;

export const radii = {
  small: 12,
  control: 16,
  card: 20,
  heroCard: 24,
  sheet: 28,
  full: 999,
} as const;

export const shadows = {
  control: '0 1px 4px rgba(18, 24, 23, 0.12)',
  card: '0 10px 24px rgba(18, 24, 23, 0.08)',
} as const;
