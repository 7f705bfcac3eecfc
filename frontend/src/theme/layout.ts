export const SPACING = { gutter: 20, gap: 12, cardPadding: 16 } as const;

export const RADII = { hero: 24, card: 20, button: 16, input: 14, chip: 12, tag: 9, sheet: 28 } as const;

export const TOUCH_TARGET = 44;

/** Bottom padding that lets the end of a list scroll clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 92;

export const SHADOWS = {
  control: '0 1px 3px #0f172a29',
  floating: '0 8px 20px #2563eb4d',
  toast: '0 8px 24px #0f172a40',
} as const;
