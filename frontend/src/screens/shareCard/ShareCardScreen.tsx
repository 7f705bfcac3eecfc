import {
  type Activity,
  getPlayerIds,
  getPlayerSide,
  getRatingDifference,
  isMatchActivity,
  type MatchActivity,
  SPORT_NAMES,
} from '@crosscourt/domain';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { MatchShareCard } from './MatchShareCard';
import { SHARE_IMAGE_SIZE } from './shareCardStyles';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Row } from '../../components/Layout';
import { LinkTargetBoundary } from '../../components/links/LinkTargetBoundary';
import { ShareSheet } from '../../components/links/ShareSheet';
import { ListCard } from '../../components/ListCard';
import { Footer } from '../../components/screen/Footer';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { EmptyState } from '../../components/states/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/states/Skeleton';
import { SwitchRow } from '../../components/SwitchRow';
import { useUserId } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useActivity } from '../../hooks/activities';
import { useIsOnline } from '../../hooks/useNetwork';
import { useUsers } from '../../hooks/users';
import type { RootScreenProps } from '../../navigation/routes';
import { RADII, SPACING } from '../../theme/layout';
import { showToast } from '../../utils/feedback';

const MAX_CARD_WIDTH = 480;

/** Returns a multiple of 4, so that the 4:5 card has a whole height and its image no blank edge. */
function getCardWidth(windowWidth: number): number {
  const availableWidth = Math.min(windowWidth - 2 * SPACING.gutter, MAX_CARD_WIDTH);
  return Math.floor(availableWidth / 4) * 4;
}

function ShareCardPreview({ activity }: { activity: MatchActivity }): ReactElement {
  const { id, sport, match } = activity;
  const { sharing } = useServices();
  const showSheet = useShowSheet();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const windowWidth = useWindowDimensions().width;
  const hasLoadedNames = !useUsers(getPlayerIds(match)).includes(undefined);
  const cardRef = useRef<View>(null);
  const [isRatingShown, setIsRatingShown] = useState(true);

  const shareImage = useMutation({
    mutationFn: (card: View) => sharing.shareViewImage(card, SHARE_IMAGE_SIZE),
    onError: () => showToast('error', 'The image couldn’t be shared. Please try again.'),
  });

  const ratingChange = match.ratingChanges[userId];
  const ratingDifference = ratingChange ? getRatingDifference(ratingChange) : 0;
  const hasRatingMoved = ratingDifference !== 0;

  return (
    <>
      <ScrollContent>
        <View style={{ alignSelf: 'center', borderRadius: RADII.hero, overflow: 'hidden' }}>
          <MatchShareCard
            ref={cardRef}
            activity={activity}
            side={getPlayerSide(match, userId) ?? match.winner}
            ratingDifference={hasRatingMoved && isRatingShown ? ratingDifference : null}
            width={getCardWidth(windowWidth)}
          />
        </View>
        {hasRatingMoved && (
          <ListCard>
            <SwitchRow
              icon="trending-up"
              title="Show my rating change"
              isOn={isRatingShown}
              onChange={setIsRatingShown}
            />
          </ListCard>
        )}
      </ScrollContent>
      <Footer>
        {!hasLoadedNames && !isOnline && (
          <FieldError message="The players’ names will load when you’re back online." />
        )}
        <Row gap={10}>
          <Button
            isFlexible
            label="Send or post"
            variant="secondary"
            onPress={() =>
              showSheet(<ShareSheet link={{ type: 'match', id }} title={`${SPORT_NAMES[sport]} match`} />)
            }
          />
          <Button
            isFlexible
            label="Share image"
            icon="share-outline"
            isDisabled={!hasLoadedNames}
            isBusy={shareImage.isPending}
            onPress={() => cardRef.current && shareImage.mutate(cardRef.current)}
          />
        </Row>
      </Footer>
    </>
  );
}

function renderActivity(activity: Activity): ReactElement {
  if (isMatchActivity(activity) && activity.status === 'confirmed')
    return <ShareCardPreview activity={activity} />;
  return (
    <EmptyState
      icon="time"
      sport={activity.sport}
      title="No card yet"
      message="A match can be shared once its score is confirmed."
    />
  );
}

export function ShareCardScreen({ route }: RootScreenProps<'ShareCard'>): ReactElement {
  const { activityId } = route.params;
  const activityQuery = useActivity(activityId);

  return (
    <Screen>
      <ScreenHeader isModal title="Share match" />
      <LinkTargetBoundary
        link={{ type: 'match', id: activityId }}
        query={activityQuery}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={420} radius={RADII.hero} />
          </Skeleton>
        }
      >
        {renderActivity}
      </LinkTargetBoundary>
    </Screen>
  );
}
