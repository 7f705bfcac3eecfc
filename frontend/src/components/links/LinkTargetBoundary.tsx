import { type AppLink, formatCount, type JoinableGroup } from '@crosscourt/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { JoinLinkedGroupButton } from './JoinLinkedGroupButton';
import { describeDeletedTarget, describeRestrictedTarget, getLinkTargetNoun } from './linkDescriptions';
import { useLinkTarget } from '../../hooks/links';
import type { QueryState } from '../../hooks/useLiveQuery';
import { Button } from '../Button';
import { ScrollContent } from '../screen/ScrollContent';
import { EmptyState } from '../states/EmptyState';
import { QueryPlaceholder } from '../states/QueryBoundary';

interface LinkTargetBoundaryProps<Data> {
  link: AppLink;
  query: QueryState<Data | null>;
  skeleton: ReactElement;
  children: (data: Data) => ReactNode;
}

function describeAccess(link: AppLink, group: JoinableGroup | null): string {
  if (!group) return describeRestrictedTarget(link);
  return `Join ${group.name} (${formatCount(group.memberCount, 'member')}) to see this ${getLinkTargetNoun(link)}.`;
}

/** A `QueryBoundary` for a screen that a link can open, adding "No longer available" and "Members only". */
export function LinkTargetBoundary<Data>({
  link,
  query,
  skeleton,
  children,
}: LinkTargetBoundaryProps<Data>): ReactNode {
  const navigation = useNavigation();
  const target = useLinkTarget(link, query);
  if (target.status === 'available') return children(target.data);

  const backButton = <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />;
  return (
    <ScrollContent>
      {target.status === 'unknown' && <QueryPlaceholder query={target.query} skeleton={skeleton} />}
      {target.status === 'deleted' && (
        <EmptyState icon="unlink" title="No longer available" message={describeDeletedTarget(link)}>
          {backButton}
        </EmptyState>
      )}
      {target.status === 'members_only' && (
        <EmptyState
          icon="lock-closed"
          sport={target.joinableGroup?.sport ?? undefined}
          title="Members only"
          message={describeAccess(link, target.joinableGroup)}
        >
          {target.joinableGroup && (
            <JoinLinkedGroupButton group={target.joinableGroup} onJoined={query.refetch} />
          )}
          {backButton}
        </EmptyState>
      )}
    </ScrollContent>
  );
}
