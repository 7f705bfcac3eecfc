import { type ReportForm, reportFormSchema, type ReportTarget } from '@crosscourt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useCommand } from '../../hooks/useCommand';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { FormTextField } from '../FormTextField';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { REPORT_REASON_ROWS, REPORT_TEXTS } from './reportTexts';
import { Sheet } from '../sheets/Sheet';
import { useCloseSheet } from '../sheets/SheetHost';

export function ReportSheet({ target }: { target: ReportTarget }): ReactElement {
  const { title, intro, reasons } = REPORT_TEXTS[target.type];
  const closeSheet = useCloseSheet();
  const [reportId] = useState(() => randomUUID());
  const sendReport = useCommand('sendReport', {
    successMessage: 'Report sent. Thank you.',
    onSuccess: closeSheet,
  });
  const { control, handleSubmit } = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: reasons.length === 0 ? 'other' : undefined, details: '' },
  });
  const {
    field: { value: selectedReason, onChange: selectReason },
    fieldState: reasonState,
  } = useController({ control, name: 'reason' });

  return (
    <Sheet title={title}>
      <AppText color="textMuted">{intro}</AppText>
      {reasons.length > 0 && (
        <ListCard>
          {reasons.map((reason) => (
            <ListRow
              key={reason}
              {...REPORT_REASON_ROWS[reason]}
              isChecked={reason === selectedReason}
              onPress={() => selectReason(reason)}
            />
          ))}
        </ListCard>
      )}
      <FieldError message={reasonState.error?.message} />
      <FormTextField
        multiline
        control={control}
        name="details"
        label={selectedReason === 'other' ? 'What happened?' : 'Details (optional)'}
      />
      <Button
        label="Send report"
        icon="flag-outline"
        isBusy={sendReport.isPending}
        onPress={handleSubmit((form) => sendReport.mutate({ ...form, reportId, target }))}
      />
    </Sheet>
  );
}
