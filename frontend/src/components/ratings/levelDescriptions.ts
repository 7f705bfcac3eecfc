import type { Sport } from '@crosscourt/domain';

/** One entry for each whole level, from 1 to 7. */
type LevelTexts = [string, string, string, string, string, string, string];

const LEVEL_NAMES: LevelTexts = [
  'Beginner',
  'Improver',
  'Intermediate',
  'Advanced',
  'Expert',
  'Elite',
  'Pro',
];

const NATIONAL_LEVEL = 'You train most days and compete in national events.';
const PROFESSIONAL_LEVEL = 'You play on a professional tour.';

const LEVEL_DESCRIPTIONS: Record<Sport, LevelTexts> = {
  tennis: [
    'You’re new to tennis and working on getting the ball in play.',
    'You can rally at a slow pace and get most second serves in.',
    'You keep a rally going at medium pace and are starting to aim your shots.',
    'You control depth and spin on both sides, and build points with a plan.',
    'You have a shot that wins points under pressure, and do well in open tournaments.',
    NATIONAL_LEVEL,
    PROFESSIONAL_LEVEL,
  ],
  padel: [
    'You’re new to padel and learning the serve and the scoring.',
    'You return most serves, and balls off the glass still catch you out.',
    'You play off the back glass, lob with purpose and move up with your partner.',
    'You hold the net with a reliable bandeja and defend the corners.',
    'You finish with víboras and smashes, and do well in open tournaments.',
    NATIONAL_LEVEL,
    PROFESSIONAL_LEVEL,
  ],
  pickleball: [
    'You’re new to pickleball and learning the serve and the kitchen rule.',
    'You keep short rallies going and know how to score.',
    'You serve and return deep, and are starting to dink and drop.',
    'You land your third-shot drop, reset fast balls and wait for the right attack.',
    'You rarely miss, vary pace at will and do well in open tournaments.',
    NATIONAL_LEVEL,
    PROFESSIONAL_LEVEL,
  ],
  beach_tennis: [
    'You’re new to beach tennis and getting used to volleying on sand.',
    'You get your serve in and keep an easy rally in the air.',
    'You place volleys and lobs, and cover your half of the court.',
    'You serve with intent, smash reliably and dig out drop shots.',
    'You attack and defend at full pace, and do well in open tournaments.',
    NATIONAL_LEVEL,
    PROFESSIONAL_LEVEL,
  ],
};

function getLevelText(texts: LevelTexts, level: number): string {
  return texts[Math.floor(level) - 1] ?? texts[0];
}

export function getLevelName(level: number): string {
  return getLevelText(LEVEL_NAMES, level);
}

export function getLevelDescription(sport: Sport, level: number): string {
  return getLevelText(LEVEL_DESCRIPTIONS[sport], level);
}
