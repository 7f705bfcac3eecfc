import { type Sport, SPORTS } from '@crosscourt/domain';

import { DEMO_HOME_AREA, DEMO_PLAYER_IDS, DEMO_PLAYERS, type DemoPlayerId } from './demoClub';
import { DEMO_PASSWORD, getDemoEmail } from './logins';
import { getDayTime, runCommandAs, type SeedStep } from './steps';

function createSignUpStep(playerId: DemoPlayerId): SeedStep {
  const levels: Partial<Record<Sport, number>> = DEMO_PLAYERS[playerId].levels;
  const sportLevels = SPORTS.flatMap((sport) => (levels[sport] ? [{ sport, level: levels[sport] }] : []));

  return {
    time: getDayTime(-210, 9),
    async run(context) {
      await context.auth.createUser({
        uid: playerId,
        email: getDemoEmail(playerId),
        password: DEMO_PASSWORD,
        emailVerified: true,
      });
      await runCommandAs(context, playerId, 'saveProfile', {
        name: DEMO_PLAYERS[playerId].name,
        sportLevels,
      });
      await context.collections
        .getSettingsRef(playerId)
        .set({ homeArea: DEMO_HOME_AREA.label, homeLat: DEMO_HOME_AREA.lat, homeLng: DEMO_HOME_AREA.lng });
    },
  };
}

export function createPlayerSteps(): SeedStep[] {
  return DEMO_PLAYER_IDS.map(createSignUpStep);
}
