import type { SessionLevelRange, Sport } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { LevelRangeSheet } from './LevelRangeSheet';
import { Chip, ChipRow, ChipSelect, type Option } from '../../components/Chip';
import { ANY_LEVEL_RANGE, getLevelRangeAround } from '../../components/openPlay/LevelRangeSteppers';
import { formatLevelRange } from '../../components/openPlay/sessionText';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { SPORT_OPTIONS } from '../../components/SportSelect';
import { useViewer } from '../../context/ViewerContext';
import type { PlayerFilter } from '../../hooks/playerSearch';

const SPORT_FILTER_OPTIONS: Option<Sport | null>[] = [{ value: null, label: 'All sports' }, ...SPORT_OPTIONS];

interface PlayerFilterChipsProps {
  filter: PlayerFilter | null;
  onChange: (filter: PlayerFilter | null) => void;
}

function isSameLevelRange(first: SessionLevelRange, second: SessionLevelRange): boolean {
  return first.minLevel === second.minLevel && first.maxLevel === second.maxLevel;
}

/** A level belongs to a sport, so choosing one under "All sports" also selects the viewer's main sport. */
export function PlayerFilterChips({ filter, onChange }: PlayerFilterChipsProps): ReactElement {
  const showSheet = useShowSheet();
  const { sports, ratings } = useViewer();
  const levelFilter = filter ?? { ...ANY_LEVEL_RANGE, sport: sports[0] ?? 'tennis' };
  const { sport } = levelFilter;
  const hasRange = !isSameLevelRange(levelFilter, ANY_LEVEL_RANGE);
  const ownRange = ratings[sport] && getLevelRangeAround(ratings[sport].rating);
  const isOwnRange = ownRange !== undefined && isSameLevelRange(levelFilter, ownRange);

  return (
    <>
      <ChipSelect
        options={SPORT_FILTER_OPTIONS}
        value={filter?.sport ?? null}
        onChange={(selectedSport) => onChange(selectedSport && { ...levelFilter, sport: selectedSport })}
      />
      <ChipRow>
        <Chip
          label={hasRange ? `Level ${formatLevelRange(levelFilter)}` : 'Any level'}
          trailingIcon="chevron-down"
          isSelected={hasRange}
          onPress={() => showSheet(<LevelRangeSheet initialFilter={levelFilter} onSubmit={onChange} />)}
        />
        {ownRange && (
          <Chip
            label="My level"
            isSelected={isOwnRange}
            onPress={() => onChange({ ...(isOwnRange ? ANY_LEVEL_RANGE : ownRange), sport })}
          />
        )}
      </ChipRow>
    </>
  );
}
