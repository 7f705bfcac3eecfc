import type { ReactElement } from 'react';

import { SyncProblemNotice } from './SyncProblemNotice';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import type { HealthConnection } from '../../device/health/connectionStorage';
import type { HealthSource } from '../../device/health/types';
import {
  useConnectHealthSource,
  useDisconnectHealthSource,
  useSyncHealthSource,
} from '../../hooks/health/healthMutations';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/formatDates';

interface ConnectionControlsProps {
  source: HealthSource;
  connection: HealthConnection;
}

/** The state and actions of a source that this phone has. */
export function ConnectionControls({ source, connection }: ConnectionControlsProps): ReactElement {
  const { isConnected, lastSyncedAt, problem } = connection;
  const showSheet = useShowSheet();
  const now = useNow();
  const sync = useSyncHealthSource(source);
  const connect = useConnectHealthSource(source, sync.mutate);
  const disconnect = useDisconnectHealthSource(source);

  function confirmDisconnection(): void {
    showSheet(
      <ConfirmSheet
        title={`Disconnect ${source.name}?`}
        message="Crosscourt stops reading from it on this phone. What’s already on your activities stays."
        confirmLabel="Disconnect"
        onConfirm={() => disconnect.mutateAsync()}
      />,
    );
  }

  const connectLabel = problem ? 'Try again' : 'Connect';
  const lastSyncText =
    lastSyncedAt === null ? 'Not synced yet' : `Last sync: ${formatDayAndTime(lastSyncedAt, now)}`;

  return (
    <>
      <AppText color="textMuted">{isConnected ? lastSyncText : source.description}</AppText>
      {problem && <SyncProblemNotice source={source} problem={problem} />}
      <Row gap={8} canWrap>
        {isConnected && (
          <Button
            isFlexible
            variant="secondary"
            label="Disconnect"
            accessibilityLabel={`Disconnect: ${source.name}`}
            isDisabled={sync.isPending}
            onPress={confirmDisconnection}
          />
        )}
        {isConnected && problem !== 'denied' ? (
          <Button
            isFlexible
            variant={problem ? 'tinted' : 'primary'}
            icon="sync"
            label="Sync now"
            accessibilityLabel={`Sync now: ${source.name}`}
            isBusy={sync.isPending}
            onPress={sync.mutate}
          />
        ) : (
          <Button
            isFlexible
            variant={problem ? 'tinted' : 'primary'}
            label={connectLabel}
            accessibilityLabel={`${connectLabel}: ${source.name}`}
            isBusy={connect.isPending}
            onPress={connect.mutate}
          />
        )}
      </Row>
    </>
  );
}
