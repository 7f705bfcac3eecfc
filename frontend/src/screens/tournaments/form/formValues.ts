import {
  getTournamentDate,
  type Instant,
  type Sport,
  type Tournament,
  TOURNAMENT_ENTRY_LIMITS,
  tournamentSettingsSchema,
  tournamentTeamsSchema,
} from '@crosscourt/domain';
import { addDays } from 'date-fns/addDays';
import { nextSaturday } from 'date-fns/nextSaturday';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { tournamentErrorMessages } from '../../../utils/errorMessages/tournaments';

export const tournamentFormSchema = z
  .object({ settings: tournamentSettingsSchema, teams: tournamentTeamsSchema })
  .superRefine(({ settings: { format }, teams }, context) => {
    if (teams.length <= TOURNAMENT_ENTRY_LIMITS[format]) return;
    context.addIssue({
      code: 'custom',
      path: ['settings', 'format'],
      message: tournamentErrorMessages[`tournament_full_${format}`],
    });
  });

export type TournamentFormValues = z.output<typeof tournamentFormSchema>;

export interface TournamentFieldsProps {
  control: Control<TournamentFormValues>;
}

/** A new tournament starts as a knock-out on the next weekend. */
export function buildNewTournamentValues(sport: Sport, now: Instant): TournamentFormValues {
  const saturday = nextSaturday(now);

  return {
    settings: {
      name: '',
      sport,
      startDate: getTournamentDate(saturday.getTime()),
      endDate: getTournamentDate(addDays(saturday, 1).getTime()),
      format: 'single_elimination',
      matchFormat: 'singles',
    },
    teams: [],
  };
}

export function buildExistingTournamentValues(tournament: Tournament): TournamentFormValues {
  const { name, sport, startDate, endDate, format, matchFormat, entries } = tournament;
  return {
    settings: { name, sport, startDate, endDate, format, matchFormat },
    teams: entries.map(({ playerIds }) => playerIds),
  };
}
