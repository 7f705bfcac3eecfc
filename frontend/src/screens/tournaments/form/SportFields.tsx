import { MATCH_FORMAT_NAMES, type MatchFormat } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { TournamentFieldsProps } from './formValues';
import { buildOptions } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { SportSelect } from '../../../components/SportSelect';

const MATCH_FORMAT_OPTIONS = buildOptions(MATCH_FORMAT_NAMES);

export function SportFields({ control }: TournamentFieldsProps): ReactElement {
  const showSheet = useShowSheet();
  const { value: sport, onChange: setSport } = useController({ control, name: 'settings.sport' }).field;
  const { value: teams, onChange: setTeams } = useController({ control, name: 'teams' }).field;
  const { value: matchFormat, onChange: setMatchFormat } = useController({
    control,
    name: 'settings.matchFormat',
  }).field;

  function changeMatchFormat(nextFormat: MatchFormat): void {
    if (teams.length === 0 || nextFormat === matchFormat) return setMatchFormat(nextFormat);

    showSheet(
      <ConfirmSheet
        title={`Switch to ${nextFormat}?`}
        message="The entrants you added are cleared."
        confirmLabel="Switch and clear"
        onConfirm={() => {
          setTeams([]);
          setMatchFormat(nextFormat);
        }}
      />,
    );
  }

  return (
    <Section label="Sport">
      <SportSelect value={sport} onChange={setSport} />
      <SegmentedControl options={MATCH_FORMAT_OPTIONS} value={matchFormat} onChange={changeMatchFormat} />
    </Section>
  );
}
