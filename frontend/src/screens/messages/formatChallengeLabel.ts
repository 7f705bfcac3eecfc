import type { Challenge } from '@crosscourt/domain';
import { format } from 'date-fns/format';

import { joinDetails } from '../../utils/joinDetails';

/** "Winter ladder · play by 14 Jan", without the date once the challenge has closed. */
export function formatChallengeLabel({ ladderName, state, playBy }: Challenge): string {
  return joinDetails(
    ladderName,
    state === 'accepted' && playBy !== null && `play by ${format(playBy, 'd MMM')}`,
  );
}
