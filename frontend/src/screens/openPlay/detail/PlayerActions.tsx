import { formatLinkUrl, isSessionUpcoming, type OpenSession, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useLogSessionMatch } from './useLogSessionMatch';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { useUserId } from '../../../context/AccountContext';
import { useServices } from '../../../context/ServicesContext';
import { useAddToCalendar } from '../../../hooks/useAddToCalendar';
import { useCommand } from '../../../hooks/useCommand';
import { useNow } from '../../../hooks/useNow';

/** What a player on the roster can do before the start, besides the actions in the footer. */
export function PlayerActions({ session }: { session: OpenSession }): ReactElement | null {
  const { id, sport, start, place, creatorId, players, waitlist } = session;
  const { linkBaseUrl } = useServices();
  const userId = useUserId();
  const now = useNow();
  const showSheet = useShowSheet();
  const addToCalendar = useAddToCalendar();
  const logMatch = useLogSessionMatch(session);
  const leaveSession = useCommand('leaveSession', { successMessage: 'You’ve left the session' });
  if (!players.includes(userId) || !isSessionUpcoming(session, now)) return null;

  function openCalendar(): void {
    const notes = formatLinkUrl({ type: 'session', id }, linkBaseUrl);
    addToCalendar({ title: `${SPORT_NAMES[sport]} session`, start, location: place, notes });
  }

  function confirmLeaving(): void {
    const slotOutcome =
      waitlist.length > 0 ? 'goes to the first player on the waitlist' : 'opens up for someone else';
    showSheet(
      <ConfirmSheet
        title="Leave this session?"
        message={`Your spot ${slotOutcome}, and you leave the session’s chat.`}
        confirmLabel="Leave"
        cancelLabel="Stay"
        onConfirm={() => leaveSession.mutateAsync({ sessionId: id })}
      />,
    );
  }

  return (
    <ListCard>
      <ListRow icon="calendar-outline" title="Add to calendar" onPress={openCalendar} />
      <ListRow icon="create-outline" title="Log a match" onPress={logMatch} />
      {userId !== creatorId && (
        <ListRow icon="exit-outline" tone="danger" title="Leave session" onPress={confirmLeaving} />
      )}
    </ListCard>
  );
}
