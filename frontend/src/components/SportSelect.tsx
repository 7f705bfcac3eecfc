import { type Sport, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { buildOptions, ChipSelect, type SelectProps } from './Chip';

export const SPORT_OPTIONS = buildOptions(SPORT_NAMES);

export function SportSelect(props: Omit<SelectProps<Sport>, 'options'>): ReactElement {
  return <ChipSelect options={SPORT_OPTIONS} {...props} />;
}
