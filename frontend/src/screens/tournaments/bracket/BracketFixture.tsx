import { findNextFixture, getFixtureTeams, getPlayerSide } from '@crosscourt/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type BracketMetrics, COLUMN_GAP, getFixtureCenterY, getPackedRoundIndex } from './bracketLayout';
import { IconSquare } from '../../../components/IconSquare';
import { useShowSheet } from '../../../components/sheets/SheetHost';
import { Touchable } from '../../../components/Touchable';
import { useUserId } from '../../../context/AccountContext';
import { createThemedStyles, useTheme } from '../../../context/ThemeContext';
import { RADII, SPACING } from '../../../theme/layout';
import { FixtureSheet } from '../fixtures/FixtureSheet';
import { FixtureSides } from '../fixtures/FixtureSides';
import { useFixtureDescription } from '../fixtures/useFixtureDescription';
import type { FixtureProps } from '../props';

const TROPHY_SIZE = 52;
const BADGE_SIZE = 24;

interface ConnectorProps {
  left: number;
  startY: number;
  endY: number;
  isViewerPath: boolean;
}

/** The line from a fixture's card to the card that its winner moves to. */
function Connector({ left, startY, endY, isViewerPath }: ConnectorProps): ReactElement {
  const { colors } = useTheme();
  const thickness = isViewerPath ? 3 : 1.5;
  const lineStyle = {
    position: 'absolute',
    marginTop: -thickness / 2,
    zIndex: isViewerPath ? 1 : 0,
    backgroundColor: isViewerPath ? colors.link : colors.borderStrong,
  } as const;
  const horizontalSize = { width: COLUMN_GAP / 2, height: thickness };
  const verticalSize = { width: thickness, height: Math.abs(endY - startY) + thickness };
  const middleX = left + COLUMN_GAP / 2;

  return (
    <>
      <View style={[lineStyle, horizontalSize, { left, top: startY }]} />
      <View
        style={[lineStyle, verticalSize, { left: middleX - thickness / 2, top: Math.min(startY, endY) }]}
      />
      <View style={[lineStyle, horizontalSize, { left: middleX, top: endY }]} />
    </>
  );
}

interface BracketFixtureProps extends FixtureProps {
  metrics: BracketMetrics;
  leftRoundIndex: number;
}

/** One card of the bracket and the line that leaves it. The final's line ends at the trophy. */
export function BracketFixture({
  tournament,
  fixture,
  metrics,
  leftRoundIndex,
}: BracketFixtureProps): ReactElement {
  const { result, activityId } = fixture;
  const { cardWidth: width, cardHeight: height, columnWidth } = metrics;
  const styles = useStyles();
  const showSheet = useShowSheet();
  const description = useFixtureDescription(tournament, fixture);
  const viewerSide = getPlayerSide(getFixtureTeams(tournament, fixture), useUserId());

  const nextFixture = findNextFixture(tournament, fixture);
  const left = SPACING.gutter + fixture.roundIndex * columnWidth;
  const centerY = getFixtureCenterY(metrics, leftRoundIndex, fixture);
  const nextCenterY = getFixtureCenterY(metrics, leftRoundIndex, nextFixture ?? fixture);
  // A round before the packed one is seen only during a swipe, and does not line up with it.
  const isAligned = fixture.roundIndex >= getPackedRoundIndex(metrics, leftRoundIndex);

  return (
    <>
      {isAligned && (
        <Connector
          left={left + width}
          startY={centerY}
          endY={nextCenterY}
          isViewerPath={result?.winner === viewerSide}
        />
      )}
      <Touchable
        aria-label={description}
        onPress={() => showSheet(<FixtureSheet tournament={tournament} fixture={fixture} />)}
        style={[
          styles.card,
          viewerSide !== null && !result && styles.currentCard,
          { left, top: centerY - height / 2, width, height },
        ]}
      >
        <FixtureSides isDense tournament={tournament} fixture={fixture} />
      </Touchable>
      {activityId !== null && !result && (
        <View style={[styles.marker, { left: left + width - BADGE_SIZE - 8, top: centerY - BADGE_SIZE / 2 }]}>
          <IconSquare icon="hourglass" tone="warning" size={BADGE_SIZE} />
        </View>
      )}
      {!nextFixture && (
        <View style={[styles.marker, { left: left + columnWidth, top: centerY - TROPHY_SIZE / 2 }]}>
          <IconSquare icon="trophy" tone={result ? 'accent' : 'neutral'} size={TROPHY_SIZE} />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  currentCard: { borderWidth: 2, borderColor: colors.link },
  marker: { position: 'absolute', pointerEvents: 'none' },
}));
