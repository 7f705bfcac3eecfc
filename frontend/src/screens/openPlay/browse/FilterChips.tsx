import type { SessionLevelFilter } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { LevelFilterSheet } from './LevelFilterSheet';
import { buildOptions, Chip, ChipRow, type Option } from '../../../components/Chip';
import { getLevelRangeAround } from '../../../components/openPlay/LevelRangeSteppers';
import { formatLevelRange } from '../../../components/openPlay/sessionText';
import { ActionSheet } from '../../../components/sheets/ActionSheet';
import { DateTimeSheet } from '../../../components/sheets/DateTimeSheet';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { SPORT_OPTIONS } from '../../../components/SportSelect';
import { useViewer } from '../../../context/ViewerContext';
import {
  type DatePreset,
  DEFAULT_SESSION_FILTERS,
  type SessionFilters,
} from '../../../hooks/openPlayFilters';
import { useNow } from '../../../hooks/useNow';
import { useSettings } from '../../../hooks/users';
import { formatDay } from '../../../utils/formatDates';

const DISTANCES = [5, 10, 25, 50, 100];

const DATE_OPTIONS = buildOptions<DatePreset>({
  today: 'Today',
  tomorrow: 'Tomorrow',
  weekend: 'This weekend',
  week: 'Next 7 days',
  month: 'Next 30 days',
  any: 'Any date',
});

const LEVEL_OPTIONS: Option<SessionLevelFilter>[] = buildOptions({ any: 'Any level', own: 'My level' });

interface FilterChipsProps {
  filters: SessionFilters;
  onChange: (filters: SessionFilters) => void;
}

interface FilterChipProps<Name extends keyof SessionFilters> extends FilterChipsProps {
  name: Name;
  title: string;
  options: Option<SessionFilters[Name]>[];
  /** A last choice that opens `sheet`. `valueLabel` describes a value that is not among `options`. */
  custom?: { title: string; valueLabel: string; sheet: ReactElement };
}

function FilterChip<Name extends keyof SessionFilters>({
  name,
  title,
  options,
  custom,
  filters,
  onChange,
}: FilterChipProps<Name>): ReactElement {
  const showSheet = useShowSheet();
  const selectedOption = options.find(({ value }) => value === filters[name]);
  const label = selectedOption?.label ?? custom?.valueLabel ?? title;

  const actions = options.map((option) => ({
    title: option.label,
    isChecked: option === selectedOption,
    onPress: () => onChange({ ...filters, [name]: option.value }),
  }));
  if (custom)
    actions.push({ title: custom.title, isChecked: !selectedOption, onPress: () => showSheet(custom.sheet) });

  return (
    <Chip
      label={label}
      accessibilityLabel={`${title}: ${label}`}
      trailingIcon="chevron-down"
      isSelected={filters[name] !== DEFAULT_SESSION_FILTERS[name]}
      onPress={() => showSheet(<ActionSheet title={title} actions={actions} />)}
    />
  );
}

export function FilterChips({
  hasOrigin,
  ...filterProps
}: FilterChipsProps & { hasOrigin: boolean }): ReactElement {
  const now = useNow();
  const { sports, ratings } = useViewer();
  const { distanceUnit } = useSettings();
  const { filters, onChange } = filterProps;

  const distanceOptions = DISTANCES.map((value) => ({ value, label: `${value} ${distanceUnit}` }));
  const customDate = typeof filters.date === 'number' ? filters.date : now;
  const viewerRating = ratings[filters.sport ?? sports[0] ?? 'tennis']?.rating;
  const customRange = typeof filters.level === 'object' ? filters.level : getLevelRangeAround(viewerRating);

  const dateSheet = (
    <DateTimeSheet
      title="Which day?"
      mode="date"
      direction="future"
      initialValue={customDate}
      onSubmit={(date) => onChange({ ...filters, date })}
    />
  );
  const levelSheet = (
    <LevelFilterSheet initialRange={customRange} onSubmit={(level) => onChange({ ...filters, level })} />
  );

  return (
    <ChipRow>
      <FilterChip
        {...filterProps}
        name="sport"
        title="Sport"
        options={[{ value: null, label: 'All sports' }, ...SPORT_OPTIONS]}
      />
      <FilterChip
        {...filterProps}
        name="date"
        title="Date"
        options={DATE_OPTIONS}
        custom={{ title: 'Choose a day', valueLabel: formatDay(customDate, now), sheet: dateSheet }}
      />
      {hasOrigin && (
        <FilterChip
          {...filterProps}
          name="maxDistance"
          title="Distance"
          options={[...distanceOptions, { value: null, label: 'Any distance' }]}
        />
      )}
      <FilterChip
        {...filterProps}
        name="level"
        title="Level"
        options={LEVEL_OPTIONS}
        custom={{ title: 'Choose a range', valueLabel: formatLevelRange(customRange), sheet: levelSheet }}
      />
    </ChipRow>
  );
}
