import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ExpandableSection } from '../../components/ExpandableSection';
import { ListRow } from '../../components/ListRow';
import { PlayerAvatar } from '../../components/players/Avatar';
import { useLevelPrompt } from '../../components/ratings/useLevelPrompt';
import type { PendingRequest } from '../../hooks/agenda/types';
import { useRequestAction } from '../../hooks/agenda/useRequestAction';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { useTeamName } from '../../hooks/users';
import { useOpenLink } from '../../navigation/useOpenLink';
import { formatTimeLeft } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';

function PendingRequestRow({ request }: { request: PendingRequest }): ReactElement {
  const { actorId, predicate, detail, deadline, link, action } = request;
  const now = useNow();
  const isCompact = useIsCompact();
  const openLink = useOpenLink();
  const ensureLevel = useLevelPrompt();
  const actorName = useTeamName([actorId], { isShort: true });
  const { mutate: sendAnswer, isPending } = useRequestAction(action);

  function answerRequest(): void {
    if (action.ratedSport) ensureLevel(action.ratedSport, sendAnswer);
    else sendAnswer();
  }

  return (
    <ListRow
      leading={!isCompact && <PlayerAvatar userId={actorId} />}
      title={`${actorName} ${predicate}`}
      subtitle={joinDetails(detail, deadline !== null && formatTimeLeft(deadline, now))}
      onPress={() => openLink(link)}
      control={
        <Button
          isSmall
          label={action.label}
          variant={deadline === null ? 'tinted' : 'primary'}
          isBusy={isPending}
          onPress={answerRequest}
        />
      }
    />
  );
}

export function PendingRequestsSection({ requests }: { requests: PendingRequest[] }): ReactElement {
  return (
    <ExpandableSection
      label="Needs your answer"
      rows={requests.map((request) => (
        <PendingRequestRow key={request.id} request={request} />
      ))}
    />
  );
}
