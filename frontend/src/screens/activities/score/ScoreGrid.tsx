import { getGuests, getTeam, type MatchLineup, type Side, type Sport } from '@crosscourt/domain';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Column, Row } from '../../../components/Layout';
import { TeamAvatar } from '../../../components/players/TeamAvatar';
import { TextButton } from '../../../components/TextButton';
import { useSideNames } from '../useSideNames';
import { ScoreCell } from './ScoreCell';
import { addSet, canAddSet, CELLS_PER_SET, type ScoreCells, updateScoreCell } from './scoreCells';
import { ScoreKeypad } from './ScoreKeypad';

const SIDES: Side[] = ['A', 'B'];
const CELL_GAP = 6;
const MAX_CELL_WIDTH = 46;
/** The screen's gutters, the card's padding and one avatar. */
const RESERVED_WIDTH = 108;

/** Children go below the grid, beside "Add set". */
interface ScoreGridProps extends PropsWithChildren {
  sport: Sport;
  lineup: MatchLineup;
  cells: ScoreCells;
  error: string | null | undefined;
  onChange: (cells: ScoreCells) => void;
}

/** Each key of the keypad fills the next empty cell, so a two-set score takes four touches. */
export function ScoreGrid({ sport, lineup, cells, error, onChange, children }: ScoreGridProps): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const sideNames = useSideNames(lineup);
  const [focusedIndex, setFocusedIndex] = useState<number | null>(null);

  const activeIndex = focusedIndex ?? cells.indexOf('');
  const setIndexes = Array.from({ length: cells.length / CELLS_PER_SET }, (_, setIndex) => setIndex);
  const cellWidth = Math.min(MAX_CELL_WIDTH, (windowWidth - RESERVED_WIDTH) / setIndexes.length - CELL_GAP);
  const setNoun = sport === 'pickleball' ? 'game' : 'set';

  function enterValue(value: string): void {
    Keyboard.dismiss();
    setFocusedIndex(null);
    onChange(updateScoreCell(cells, activeIndex, value));
  }

  function renderCell(setIndex: number, sideIndex: number, side: Side): ReactElement {
    const cellIndex = setIndex * CELLS_PER_SET + sideIndex;
    const text = cells[cellIndex] ?? '';
    const opposingText = cells[setIndex * CELLS_PER_SET + 1 - sideIndex] ?? '';

    return (
      <ScoreCell
        key={setIndex}
        label={`${sideNames[side]}, ${setNoun} ${setIndex + 1}`}
        text={text}
        width={cellWidth}
        isActive={cellIndex === activeIndex}
        isWinning={opposingText !== '' && Number(text) > Number(opposingText)}
        onChangeText={(newText) => onChange(updateScoreCell(cells, cellIndex, newText))}
        onFocus={() => setFocusedIndex(cellIndex)}
      />
    );
  }

  return (
    <Card>
      <Column gap={8}>
        <Row aria-hidden gap={CELL_GAP}>
          <AppText variant="label" color="textMuted" numberOfLines={1} isFlexible>{`${setNoun}s`}</AppText>
          {setIndexes.map((setIndex) => (
            <AppText
              key={setIndex}
              variant="label"
              color="textMuted"
              align="center"
              style={{ width: cellWidth }}
            >
              {setIndex + 1}
            </AppText>
          ))}
        </Row>
        {SIDES.map((side, sideIndex) => (
          <Row key={side} gap={CELL_GAP}>
            <Row gap={8} isFlexible style={{ overflow: 'hidden', paddingVertical: 2 }}>
              <TeamAvatar userIds={getTeam(lineup, side)} guests={getGuests(lineup, side)} size={34} />
              <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
                {sideNames[side]}
              </AppText>
            </Row>
            {setIndexes.map((setIndex) => renderCell(setIndex, sideIndex, side))}
          </Row>
        ))}
      </Column>
      <FieldError message={error} />
      {activeIndex !== -1 && <ScoreKeypad onPress={enterValue} />}
      <Row>
        <Row isFlexible>{children}</Row>
        {canAddSet(cells) && (
          <TextButton label={`+ Add ${setNoun}`} onPress={() => onChange(addSet(cells))} />
        )}
      </Row>
    </Card>
  );
}
