import { getFirstName } from '@crosscourt/domain';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import type { SentencePart } from './postEvents';
import { getPlayerName, useUser } from '../../hooks/users';
import { useOpenLink } from '../../navigation/useOpenLink';
import { AppText } from '../AppText';

function PlayerName({ userId, isShort }: { userId: string; isShort: boolean }): ReactNode {
  const openLink = useOpenLink();
  const user = useUser(userId);
  const name = getPlayerName(user);

  if (isShort) return getFirstName(name);
  if (!user) return name;
  return (
    <AppText
      role="link"
      variant="bodyStrong"
      color="link"
      onPress={() => openLink({ type: 'profile', id: userId })}
    >
      {name}
    </AppText>
  );
}

interface EventSentenceProps {
  parts: SentencePart[];
  /** One line with first names. Otherwise each full name opens that player's profile. */
  isShort?: boolean;
}

export function EventSentence({ parts, isShort = false }: EventSentenceProps): ReactElement {
  function renderPart(part: SentencePart): ReactNode {
    if (typeof part === 'string') return part;

    return part.userIds.map((userId, index) => (
      <Fragment key={userId}>
        {index > 0 && ' and '}
        <PlayerName userId={userId} isShort={isShort} />
      </Fragment>
    ));
  }

  return (
    <AppText variant={isShort ? 'caption' : 'body'} numberOfLines={isShort ? 1 : undefined}>
      {parts.map(renderPart)}
    </AppText>
  );
}
