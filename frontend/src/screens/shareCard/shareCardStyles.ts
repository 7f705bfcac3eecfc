import { calculateSum, type SetScore } from '@crosscourt/domain';
import type { TextStyle } from 'react-native';

import { FONTS } from '../../theme/typography';

/** In pixels. */
export const SHARE_IMAGE_SIZE = { width: 1080, height: 1350 };

/** The card's lengths are given for this width, and scaled to the width that it is drawn at. */
export const SHARE_CARD_DESIGN_WIDTH = 360;

const DESIGN_HEIGHT = (SHARE_CARD_DESIGN_WIDTH * SHARE_IMAGE_SIZE.height) / SHARE_IMAGE_SIZE.width;
const MAX_SCORE_FONT_SIZE = 48;
const MAX_SCORE_WIDTH = 156;
const DIGIT_WIDTH_EM = 0.48;
const SET_GAP_EM = 0.42;

type StyleName =
  | 'card'
  | 'courtLines'
  | 'overline'
  | 'headline'
  | 'team'
  | 'playerName'
  | 'longPlayerName'
  | 'footer'
  | 'brand'
  | 'tag'
  | 'tagLabel';

export interface ShareCardStyles extends Record<StyleName, TextStyle> {
  /** One style for each set. */
  setScores: TextStyle[];
}

export function createShareCardStyles(scale: number, sets: SetScore[]): ShareCardStyles {
  const setWidthsEm = sets.map(({ a, b }) => String(Math.max(a, b)).length * DIGIT_WIDTH_EM + SET_GAP_EM);
  const scoreFontSize = Math.min(MAX_SCORE_FONT_SIZE, MAX_SCORE_WIDTH / calculateSum(setWidthsEm));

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
    longPlayerName: createFont(FONTS.semiBold, 13, 17),
    setScores: setWidthsEm.map((widthEm) => ({
      ...createFont(FONTS.figure, scoreFontSize, scoreFontSize * 1.2),
      width: widthEm * scoreFontSize * scale,
    })),
    footer: { marginTop: 12 * scale, gap: 8 * scale },
    brand: createFont(FONTS.extraBold, 17, 22),
    tag: { paddingHorizontal: 9 * scale, paddingVertical: 4 * scale, borderRadius: 9 * scale },
    tagLabel: { ...createFont(FONTS.extraBold, 11, 15), textTransform: 'uppercase' },
  };
}
