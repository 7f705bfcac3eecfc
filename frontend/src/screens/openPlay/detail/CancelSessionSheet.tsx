import type { CommandRequest, OpenSession } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetHost';
import { useCommand } from '../../../hooks/useCommand';
import { formatDate } from '../../../utils/formatDates';

export function CancelSessionSheet({ session }: { session: OpenSession }): ReactElement {
  const closeSheet = useCloseSheet();
  const [scope, setScope] = useState<CommandRequest<'cancelSession'>['scope']>('this_date');
  const isSingleDate = scope === 'this_date';
  const cancelSession = useCommand('cancelSession', {
    successMessage: isSingleDate ? 'Session cancelled' : 'Sessions cancelled',
    onSuccess: closeSheet,
  });
  const dateText = formatDate(session.start);

  return (
    <Sheet title="Cancel this session?">
      <AppText color="textMuted">
        Everyone who has joined or been invited will be told. You can’t undo this.
      </AppText>
      {session.seriesId !== null && (
        <ListCard>
          <ListRow
            icon="calendar-outline"
            title="Only this date"
            subtitle={dateText}
            isChecked={isSingleDate}
            onPress={() => setScope('this_date')}
          />
          <ListRow
            icon="repeat"
            title="This and later dates"
            subtitle={`From ${dateText} onwards`}
            isChecked={!isSingleDate}
            onPress={() => setScope('this_and_later')}
          />
        </ListCard>
      )}
      <Button
        label={isSingleDate ? 'Cancel session' : 'Cancel sessions'}
        variant="danger"
        isBusy={cancelSession.isPending}
        onPress={() => cancelSession.mutate({ sessionId: session.id, scope })}
      />
      <Button label="Keep it" variant="secondary" onPress={closeSheet} />
    </Sheet>
  );
}
