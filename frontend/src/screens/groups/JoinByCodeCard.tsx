import type { ReactElement } from 'react';

import { EnterCodeSheet } from '../../components/groups/EnterCodeSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useShowSheet } from '../../components/sheets/SheetHost';

export function JoinByCodeCard(): ReactElement {
  const showSheet = useShowSheet();

  return (
    <ListCard>
      <ListRow
        icon="ticket-outline"
        title="Join with a code"
        subtitle="Or paste an invite link"
        onPress={() => showSheet(<EnterCodeSheet />)}
      />
    </ListCard>
  );
}
