export const SPORTS = ['tennis', 'padel', 'pickleball', 'beach_tennis'] as const;
export type Sport = (typeof SPORTS)[number];

export const SPORT_NAMES: Record<Sport, string> = {
  tennis: 'Tennis',
  padel: 'Padel',
  pickleball: 'Pickleball',
  beach_tennis: 'Beach tennis',
};

export const MATCH_FORMATS = ['singles', 'doubles'] as const;
export type MatchFormat = (typeof MATCH_FORMATS)[number];

export const MATCH_FORMAT_NAMES: Record<MatchFormat, string> = { singles: 'Singles', doubles: 'Doubles' };

export const TEAM_SIZES: Record<MatchFormat, number> = { singles: 1, doubles: 2 };
