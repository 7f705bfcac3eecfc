import type { ComponentProps, ReactElement } from 'react';

import { PlayerRow } from '../../components/players/PlayerRow';
import { useOpenLink } from '../../navigation/useOpenLink';

/** A `PlayerRow` that opens the player's profile. */
export function ContactRow(props: ComponentProps<typeof PlayerRow>): ReactElement {
  const openLink = useOpenLink();
  return <PlayerRow {...props} onPress={() => openLink({ type: 'profile', id: props.userId })} />;
}
