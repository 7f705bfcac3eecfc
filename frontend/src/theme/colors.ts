import type { Sport } from '@crosscourt/domain';

/** Colours that are the same in both appearances. `onFill*` are for content on a sport or primary fill. */
const FIXED_COLORS = {
  primary: '#2563eb',
  accent: '#d4f04a',
  onAccent: '#0f172a',
  onFill: '#ffffff',
  onFillMuted: '#f1f5ff',
  onFillInset: '#0f172a47',
  dangerFill: '#dc2626',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceMuted: '#eef2f7',
  surfaceSelected: '#ffffff',
  border: '#e2e8f0',
  borderStrong: '#c3cddb',
  text: '#0f172a',
  textMuted: '#5b6b82',
  link: '#1d4ed8',
  linkTint: '#e8effe',
  success: '#047857',
  successTint: '#dcf7ec',
  warning: '#b45309',
  warningTint: '#fef3d7',
  danger: '#c81e1e',
  dangerTint: '#fde8e8',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#0f172a',
  surface: '#1e293b',
  surfaceMuted: '#2b3a50',
  surfaceSelected: '#0f172a',
  border: '#2b3a50',
  borderStrong: '#52637d',
  text: '#f8fafc',
  textMuted: '#a0aec2',
  link: '#7fb0ff',
  linkTint: '#1e3564',
  success: '#4ade9f',
  successTint: '#123c38',
  warning: '#fbbf24',
  warningTint: '#41351b',
  danger: '#fb8a8a',
  dangerTint: '#472330',
};

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  link: { foreground: 'link', background: 'linkTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  accent: { foreground: 'onAccent', background: 'accent' },
  onFill: { foreground: 'onFill', background: 'onFillInset' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPORT_COLORS: Record<Sport, string> = {
  tennis: '#2563eb',
  padel: '#0f766e',
  pickleball: '#7c3aed',
  beach_tennis: '#c2410c',
};

export const AVATAR_COLORS = [
  { foreground: '#047857', background: '#d1fae5' },
  { foreground: '#be185d', background: '#fce7f3' },
  { foreground: '#1d4ed8', background: '#dbeafe' },
  { foreground: '#6d28d9', background: '#ede9fe' },
  { foreground: '#9a3412', background: '#ffedd5' },
  { foreground: '#155e75', background: '#cffafe' },
] as const;

/** Gold, silver and bronze, for use under `onAccent` text. */
export const MEDAL_COLORS = ['#fcd34d', '#dbe2ec', '#fdc9a0'] as const;
