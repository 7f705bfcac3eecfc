import type { TextStyle } from 'react-native';

import { FONTS } from '../../theme/typography';

/** In pixels. */
export const SHARE_IMAGE_SIZE = { width: 1080, height: 1350 };

/** The card's lengths are given for this width, and scaled to the width that it is drawn at. */
export const SHARE_CARD_DESIGN_WIDTH = 360;

const DESIGN_HEIGHT = (SHARE_CARD_DESIGN_WIDTH * SHARE_IMAGE_SIZE.height) / SHARE_IMAGE_SIZE.width;
const MAX_LARGE_SET_COUNT = 3;

type StyleName =
  | 'card'
  | 'courtLines'
  | 'overline'
  | 'headline'
  | 'team'
  | 'playerName'
  | 'setScore'
  | 'footer'
  | 'brand'
  | 'tag'
  | 'tagLabel';

export type ShareCardStyles = Record<StyleName, TextStyle>;

export function createShareCardStyles(scale: number, setCount: number): ShareCardStyles {
  const hasLargeScores = setCount <= MAX_LARGE_SET_COUNT;

  function createFont(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
    return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  }

  return {
    card: {
      width: SHARE_CARD_DESIGN_WIDTH * scale,
      height: DESIGN_HEIGHT * scale,
      padding: 26 * scale,
      overflow: 'hidden',
    },
    courtLines: { top: -10 * scale, left: 30 * scale },
    overline: { ...createFont(FONTS.extraBold, 11, 16), letterSpacing: scale, textTransform: 'uppercase' },
    // Negative margins tighten the two lines; a smaller line height would clip the glyphs on a phone.
    headline: { ...createFont(FONTS.figure, 66, 80), marginVertical: -7 * scale, textTransform: 'uppercase' },
    team: { height: 76 * scale, gap: 8 * scale },
    playerName: createFont(FONTS.semiBold, 16, 22),
    setScore: hasLargeScores
      ? { ...createFont(FONTS.figure, 48, 58), width: 48 * scale }
      : { ...createFont(FONTS.figure, 32, 40), width: 33 * scale },
    footer: { marginTop: 12 * scale, gap: 8 * scale },
    brand: createFont(FONTS.extraBold, 17, 22),
    tag: { paddingHorizontal: 9 * scale, paddingVertical: 4 * scale, borderRadius: 9 * scale },
    tagLabel: { ...createFont(FONTS.extraBold, 11, 15), textTransform: 'uppercase' },
  };
}
