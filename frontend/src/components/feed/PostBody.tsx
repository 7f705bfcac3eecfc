import { formatCount, formatLinkPath, type Post, truncateText } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { EventSentence } from './EventSentence';
import { LinkedText } from './LinkedText';
import { describePostEvent } from './postEvents';
import { RankingChanges } from './RankingChanges';
import { usePlayerName } from '../../hooks/users';
import { useOpenLink } from '../../navigation/useOpenLink';
import { AppText } from '../AppText';
import { LinkCard } from '../links/LinkCard';
import { TextButton } from '../TextButton';

const COLLAPSED_TEXT_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 8;

interface PostBodyProps {
  post: Post;
  /** Shows the whole text, every link and every stored move. */
  isExpanded: boolean;
  onExpand: () => void;
}

function collapseText(text: string): string {
  return truncateText(text.split('\n', COLLAPSED_LINE_COUNT).join('\n'), COLLAPSED_TEXT_LENGTH);
}

function SelfResolutionNote({ adminId }: { adminId: string }): ReactElement {
  const adminName = usePlayerName(adminId);
  return (
    <AppText variant="caption" color="textMuted">
      {`${adminName} played in this match and, as the only organiser, settled its disputed score.`}
    </AppText>
  );
}

export function PostBody({
  post: { text, links, event },
  isExpanded,
  onExpand,
}: PostBodyProps): ReactElement {
  const openLink = useOpenLink();
  const sentence = event && <EventSentence parts={describePostEvent(event)} />;

  if (event?.type === 'ranking_updated') {
    const ladderLink = links.find((link) => link.type === 'ladder');
    return (
      <>
        {sentence}
        <RankingChanges
          event={event}
          isExpanded={isExpanded}
          onPress={() => ladderLink && openLink(ladderLink)}
        />
        {event.selfResolvedBy !== null && <SelfResolutionNote adminId={event.selfResolvedBy} />}
        {isExpanded && links.map((link) => <LinkCard key={formatLinkPath(link)} link={link} />)}
      </>
    );
  }

  const visibleText = isExpanded ? text : collapseText(text);
  const visibleLinks = isExpanded ? links : links.slice(0, 1);
  const omittedLinkCount = links.length - visibleLinks.length;
  return (
    <>
      {sentence}
      {text !== '' && <LinkedText text={visibleText} selectable={isExpanded} />}
      {visibleText !== text && <TextButton label="Read more" onPress={onExpand} />}
      {visibleLinks.map((link) => (
        <LinkCard key={formatLinkPath(link)} link={link} />
      ))}
      {omittedLinkCount > 0 && (
        <TextButton label={formatCount(omittedLinkCount, 'more link')} onPress={onExpand} />
      )}
    </>
  );
}
