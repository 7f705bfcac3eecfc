import { COACH_REVIEW_PROMPT } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { PlayerPickerSheet } from '../../components/players/PlayerPickerSheet';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { TextButton } from '../../components/TextButton';
import { useLocalNotes } from '../../hooks/notes';
import { useTeamName } from '../../hooks/users';

/** Lists the players whom the viewer has notes on first. */
function OpponentPickerSheet({ onSelect }: { onSelect: (opponentId: string) => void }): ReactElement {
  const notedPlayerIds = useLocalNotes().flatMap((note) => note.playerId ?? []);
  return <PlayerPickerSheet title="Who are you playing?" preferredIds={notedPlayerIds} onSelect={onSelect} />;
}

interface QuickPromptsProps {
  onReview: () => void;
  onPlan: (opponentId: string) => void;
}

export function QuickPrompts({ onReview, onPlan }: QuickPromptsProps): ReactElement {
  const showSheet = useShowSheet();

  return (
    <ChipRow>
      <Chip isTinted label={COACH_REVIEW_PROMPT} onPress={onReview} />
      <Chip
        isTinted
        label="Plan against …"
        onPress={() => showSheet(<OpponentPickerSheet onSelect={onPlan} />)}
      />
    </ChipRow>
  );
}

/** Says that the next typed question is sent with the notes on `opponentId`. */
export function TopicRow({ opponentId, onClear }: { opponentId: string; onClear: () => void }): ReactElement {
  const firstName = useTeamName([opponentId], { isShort: true });

  return (
    <Row gap={8}>
      <PlayerAvatar userId={opponentId} size={24} />
      <AppText variant="caption" color="textMuted" numberOfLines={1} isFlexible>
        {`Asking about ${firstName}`}
      </AppText>
      <TextButton label="New topic" onPress={onClear} />
    </Row>
  );
}

export function OfflineRow(): ReactElement {
  return (
    <Row accessible gap={8}>
      <Icon name="cloud-offline-outline" size={18} color="warning" />
      <AppText variant="captionStrong" color="warning" isFlexible>
        Coach needs a connection
      </AppText>
    </Row>
  );
}
