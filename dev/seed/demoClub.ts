import type { Coordinates, Sport } from '@crosscourt/domain';

interface DemoPlayer {
  name: string;
  levels: Partial<Record<Sport, number>>;
}

/** Keyed by user id. The demo is told from Maya's point of view; Sofia organises the club. */
export const DEMO_PLAYERS = {
  maya: { name: 'Maya Chen', levels: { tennis: 3.5, padel: 2.5 } },
  sofia: { name: 'Sofia Marino', levels: { tennis: 4.5, padel: 4, pickleball: 3.5 } },
  diego: { name: 'Diego Ramos', levels: { tennis: 4, padel: 3.5, beach_tennis: 3 } },
  priya: { name: 'Priya Nair', levels: { tennis: 3.5, padel: 3, pickleball: 3.5 } },
  tom: { name: 'Tom Becker', levels: { tennis: 4, padel: 3, pickleball: 3.5 } },
  lena: { name: 'Lena Fischer', levels: { tennis: 4, padel: 3, pickleball: 3 } },
  omar: { name: 'Omar Haddad', levels: { tennis: 4, padel: 3, pickleball: 4 } },
  jonas: { name: 'Jonas Weber', levels: { tennis: 4.5, padel: 3.5, pickleball: 3 } },
  kenji: { name: 'Kenji Sato', levels: { tennis: 3.5, padel: 3, pickleball: 3.5 } },
  ana: { name: 'Ana Ferreira', levels: { tennis: 3, padel: 3.5, beach_tennis: 4.5 } },
  ben: { name: 'Ben Okafor', levels: { tennis: 3, padel: 2.5, pickleball: 3 } },
  ines: { name: 'Inès Laurent', levels: { tennis: 3, padel: 2.5, beach_tennis: 3 } },
  noah: { name: 'Noah Lindqvist', levels: { tennis: 2.5, padel: 2, pickleball: 2.5 } },
  zoe: { name: 'Zoë Adams', levels: { tennis: 2.5, padel: 2, beach_tennis: 2.5 } },
  max: { name: 'Maximiliana Featherstonehaugh-Villanueva', levels: { tennis: 3.5, padel: 3 } },
  ravi: { name: 'Ravi Patel', levels: { tennis: 3, padel: 2.5, pickleball: 4.5 } },
} satisfies Record<string, DemoPlayer>;

export type DemoPlayerId = keyof typeof DEMO_PLAYERS;

export const DEMO_PLAYER_IDS = Object.keys(DEMO_PLAYERS) as DemoPlayerId[];

/** Every demo player has been a member of this group for 200 days, with Sofia as its admin. */
export const DEMO_GROUP_ID = 'riverside';

export const DEMO_HOME_AREA: Coordinates & { label: string } = { label: 'Riverside', lat: 51.47, lng: -0.22 };
