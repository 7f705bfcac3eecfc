import { formatCount, type Group, SPORT_NAMES } from '@crosscourt/domain';
import type { ReactElement, ReactNode } from 'react';

import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';

export function formatGroupSport(sport: Group['sport']): string {
  return sport === null ? 'All sports' : SPORT_NAMES[sport];
}

interface GroupHeroProps {
  group: Pick<Group, 'name' | 'sport' | 'isListed' | 'memberCount'>;
  tagLabel?: string;
  /** Replaces the icon before the member count. */
  avatars?: ReactNode;
  onPress?: () => void;
}

export function GroupHero({ group, tagLabel, avatars, onPress }: GroupHeroProps): ReactElement {
  return (
    <HeroCard sport={group.sport ?? 'tennis'} onPress={onPress}>
      <Column gap={4}>
        <Row>
          <AppText variant="label" color="onFillMuted" isFlexible>
            {joinDetails(formatGroupSport(group.sport), !group.isListed && 'Invite-only')}
          </AppText>
          {tagLabel ? <Tag tone="accent" label={tagLabel.toUpperCase()} /> : null}
        </Row>
        <AppText variant="heroTitle" color="onFill" numberOfLines={3}>
          {group.name}
        </AppText>
      </Column>
      <Row gap={8}>
        {avatars ?? <Icon name="people" size={18} color="onFillMuted" />}
        <AppText color="onFillMuted" isFlexible>
          {formatCount(group.memberCount, 'member')}
        </AppText>
        {onPress && <Icon name="chevron-forward" color="onFill" />}
      </Row>
    </HeroCard>
  );
}
