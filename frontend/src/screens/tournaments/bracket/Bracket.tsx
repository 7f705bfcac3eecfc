import { getPlayerFixtures, getTournamentRoundCount } from '@crosscourt/domain';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { FadeIn, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BracketFixture } from './BracketFixture';
import {
  calculateBracketMetrics,
  CLOSING_ROUND_COUNT,
  getBracketHeight,
  getPackedRoundIndex,
  isFixtureInViewport,
} from './bracketLayout';
import { RoundLabels } from './RoundLabels';
import { useBracketScroll } from './useBracketScroll';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { useContentStyle } from '../../../components/screen/useContentStyle';
import { useUserId } from '../../../context/AccountContext';
import { SPACING } from '../../../theme/layout';
import type { TournamentViewProps } from '../props';

const SCROLL_EVENT_INTERVAL_MS = 16;
const RELAYOUT_ANIMATION = FadeIn.duration(180);

/** The knock-out draw. It scrolls down through a round, and sideways one round at a time. */
export function Bracket({ tournament, header }: TournamentViewProps): ReactElement {
  const window = useWindowDimensions();
  const contentStyle = useContentStyle();
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<Animated.ScrollView>(null);
  const horizontalOffset = useSharedValue(0);
  const metrics = calculateBracketMetrics(getTournamentRoundCount(tournament), window);
  const { viewport, trackHorizontalOffset, ...scroll } = useBracketScroll(
    metrics,
    verticalRef,
    horizontalRef,
  );
  const ownFixture = getPlayerFixtures(tournament, useUserId()).at(-1);

  const trackHorizontalScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    horizontalOffset.set(contentOffset.x);
    scheduleOnRN(trackHorizontalOffset, contentOffset.x);
  });

  const bracketSize = {
    width: (metrics.roundCount - 1) * metrics.columnWidth + window.width,
    height: getBracketHeight(metrics, viewport.roundIndex),
  };
  return (
    <ScrollView
      ref={verticalRef}
      stickyHeaderIndices={[1]}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={scroll.trackVerticalScroll}
      contentContainerStyle={[contentStyle, styles.content]}
    >
      <Column onLayout={scroll.measureHeader} style={styles.header}>
        {header}
        {ownFixture && metrics.roundCount > CLOSING_ROUND_COUNT && (
          <Button
            isSmall
            variant="tinted"
            icon="locate"
            label="Find my match"
            onPress={() => scroll.scrollToFixture(ownFixture)}
          />
        )}
      </Column>
      <RoundLabels
        tournament={tournament}
        metrics={metrics}
        horizontalOffset={horizontalOffset}
        onSelect={scroll.scrollToRound}
      />
      <Animated.ScrollView
        ref={horizontalRef}
        horizontal
        disableIntervalMomentum
        decelerationRate="fast"
        snapToInterval={metrics.columnWidth}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={trackHorizontalScroll}
        onContentSizeChange={scroll.applyPendingOffset}
        contentContainerStyle={bracketSize}
      >
        <Animated.View
          key={getPackedRoundIndex(metrics, viewport.roundIndex)}
          entering={RELAYOUT_ANIMATION}
          style={bracketSize}
        >
          {tournament.fixtures
            .filter((fixture) => isFixtureInViewport(metrics, viewport, fixture))
            .map((fixture) => (
              <BracketFixture
                key={fixture.id}
                tournament={tournament}
                fixture={fixture}
                metrics={metrics}
                leftRoundIndex={viewport.roundIndex}
              />
            ))}
        </Animated.View>
      </Animated.ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  header: { paddingHorizontal: SPACING.gutter },
});
