import type { ReactElement } from 'react';

import type { TournamentFieldsProps } from './formValues';
import { FormTextField } from '../../../components/FormTextField';

export function NameField({ control }: TournamentFieldsProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="settings.name"
      label="Name"
      icon="trophy-outline"
      placeholder="Club Championship"
      autoCapitalize="words"
      returnKeyType="done"
    />
  );
}
