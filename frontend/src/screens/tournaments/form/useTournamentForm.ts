import { zodResolver } from '@hookform/resolvers/zod';
import { type FieldErrors, useForm } from 'react-hook-form';

import { type TournamentFieldsProps, tournamentFormSchema, type TournamentFormValues } from './formValues';
import { useDiscardGuard } from '../../../components/sheets/useDiscardGuard';
import { showToast } from '../../../utils/feedback';

interface TournamentForm extends TournamentFieldsProps {
  submitForm: (onValid: (values: TournamentFormValues) => void) => Promise<void>;
  allowLeaving: () => void;
}

/** An invalid name takes the focus and scrolls into view. The other fields cannot, so a toast repeats their error. */
function reportErrors({ settings, teams }: FieldErrors<TournamentFormValues>): void {
  const message = (settings?.format ?? settings?.endDate ?? teams)?.message;
  if (message) showToast('error', message);
}

export function useTournamentForm(defaultValues: TournamentFormValues): TournamentForm {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(tournamentFormSchema),
    defaultValues,
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  return { control, allowLeaving, submitForm: (onValid) => handleSubmit(onValid, reportErrors)() };
}
