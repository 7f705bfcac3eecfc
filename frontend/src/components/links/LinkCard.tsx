import type { AppLink, Tournament } from '@crosscourt/domain';
import type { ComponentType, ReactElement } from 'react';

import { JoinLinkedGroupButton } from './JoinLinkedGroupButton';
import { describeDeletedTarget, describeRestrictedTarget, getLinkTargetNoun } from './linkDescriptions';
import {
  GroupTargetCard,
  LadderTargetCard,
  MatchTargetCard,
  PostTargetCard,
  ProfileTargetCard,
  RowCard,
  SessionTargetCard,
  type TargetCardProps,
} from './targetCards';
import { getActivitySpec } from '../../api/activities';
import { getPostSpec } from '../../api/feed';
import { getGroupSpec } from '../../api/groups';
import { getLadderSpec } from '../../api/ladders';
import { getSessionSpec } from '../../api/openPlay';
import type { DocumentSpec } from '../../api/querySpecs';
import { getTournamentSpec } from '../../api/tournaments';
import { getUserSpec } from '../../api/users';
import { useLinkTarget } from '../../hooks/links';
import { type QueryState, useLiveDocument } from '../../hooks/useLiveQuery';
import { useIsOnline } from '../../hooks/useNetwork';
import { useOpenLink } from '../../navigation/useOpenLink';
import { ListSkeleton } from '../states/Skeleton';
import { TextButton } from '../TextButton';
import { TournamentCard } from '../tournaments/TournamentCard';

function LinkCardPlaceholder({ link, query }: { link: AppLink; query: QueryState<never> }): ReactElement {
  const isOnline = useIsOnline();
  const title = `Shared ${getLinkTargetNoun(link)}`;

  if (!isOnline) {
    return (
      <RowCard
        icon="cloud-offline-outline"
        tone="neutral"
        title={title}
        subtitle="Loads when you’re back online"
      />
    );
  }
  if (!query.error) return <ListSkeleton rowCount={1} />;
  return (
    <RowCard
      icon="alert-circle-outline"
      tone="neutral"
      title={title}
      subtitle="That didn’t load"
      control={<TextButton label="Retry" onPress={query.refetch} />}
    />
  );
}

interface DocumentLinkCardProps<Target> {
  link: AppLink;
  spec: DocumentSpec<Target>;
  TargetCard: ComponentType<TargetCardProps<Target>>;
}

function DocumentLinkCard<Target>({ link, spec, TargetCard }: DocumentLinkCardProps<Target>): ReactElement {
  const openLink = useOpenLink();
  const query = useLiveDocument(spec);
  const target = useLinkTarget(link, query);

  switch (target.status) {
    case 'available':
      return <TargetCard target={target.data} onPress={() => openLink(link)} />;
    case 'unknown':
      return <LinkCardPlaceholder link={link} query={target.query} />;
    case 'deleted':
      return (
        <RowCard
          icon="unlink"
          tone="neutral"
          title="No longer available"
          subtitle={describeDeletedTarget(link)}
        />
      );
    case 'members_only':
      return (
        <RowCard
          icon="lock-closed-outline"
          tone="neutral"
          title="Members only"
          subtitle={target.joinableGroup?.name ?? describeRestrictedTarget(link)}
          control={
            target.joinableGroup && (
              <JoinLinkedGroupButton isSmall group={target.joinableGroup} onJoined={query.refetch} />
            )
          }
        />
      );
  }
}

function TournamentTargetCard({ target: tournament }: TargetCardProps<Tournament>): ReactElement {
  return <TournamentCard tournament={tournament} />;
}

/** Reads nothing, because looking up an outdated code counts towards the viewer's wrong guesses. */
function InviteLinkCard({ link }: { link: AppLink }): ReactElement {
  const openLink = useOpenLink();
  return (
    <RowCard
      icon="mail-open-outline"
      title="Invitation"
      subtitle="See who it’s from"
      onPress={() => openLink(link)}
    />
  );
}

/** A live preview of the target of `link`, which opens it inside the app. */
export function LinkCard({ link }: { link: AppLink }): ReactElement {
  switch (link.type) {
    case 'group':
      return <DocumentLinkCard link={link} spec={getGroupSpec(link.id)} TargetCard={GroupTargetCard} />;
    case 'ladder':
      return <DocumentLinkCard link={link} spec={getLadderSpec(link.id)} TargetCard={LadderTargetCard} />;
    case 'tournament':
      return (
        <DocumentLinkCard link={link} spec={getTournamentSpec(link.id)} TargetCard={TournamentTargetCard} />
      );
    case 'match':
      return <DocumentLinkCard link={link} spec={getActivitySpec(link.id)} TargetCard={MatchTargetCard} />;
    case 'profile':
      return <DocumentLinkCard link={link} spec={getUserSpec(link.id)} TargetCard={ProfileTargetCard} />;
    case 'session':
      return <DocumentLinkCard link={link} spec={getSessionSpec(link.id)} TargetCard={SessionTargetCard} />;
    case 'post':
      return <DocumentLinkCard link={link} spec={getPostSpec(link.id)} TargetCard={PostTargetCard} />;
    case 'invite':
      return <InviteLinkCard link={link} />;
    case 'thread':
      return (
        <RowCard
          icon="lock-closed-outline"
          tone="neutral"
          title="Members only"
          subtitle="Chats can’t be shared."
        />
      );
  }
}
