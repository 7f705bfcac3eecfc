import { disputeReasonSchema, getValidationMessage, type MatchActivity } from '@crosscourt/domain';
import { type ReactElement, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useCloseSheet } from '../../../components/sheets/SheetHost';
import { TextField } from '../../../components/TextField';
import { useCommand } from '../../../hooks/useCommand';

export function DisputeSheet({
  activity: { id: activityId, revision, ladderId },
}: {
  activity: MatchActivity;
}): ReactElement {
  const closeSheet = useCloseSheet();
  const [reason, setReason] = useState('');
  const disputeMatch = useCommand('disputeMatch', {
    successMessage: 'Score disputed',
    onSuccess: closeSheet,
  });

  const consequence =
    ladderId === null
      ? 'If you don’t agree within 7 days, the match is void.'
      : 'If you don’t agree, an organiser decides.';
  return (
    <Sheet title="Dispute this score?">
      <AppText color="textMuted">{`It won’t confirm itself, and whoever logged it can correct it. ${consequence}`}</AppText>
      <TextField
        multiline
        label="What’s wrong? (optional)"
        placeholder="The second set was 7–5"
        value={reason}
        onChangeText={setReason}
        error={getValidationMessage(disputeReasonSchema, reason)}
      />
      <Button
        label="Dispute score"
        variant="danger"
        isBusy={disputeMatch.isPending}
        onPress={() => disputeMatch.mutate({ activityId, revision, reason })}
      />
    </Sheet>
  );
}
