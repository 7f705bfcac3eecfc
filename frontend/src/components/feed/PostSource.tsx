import type { Post } from '@crosscourt/domain';
import type { PropsWithChildren, ReactElement } from 'react';

import { POST_EVENT_HEADINGS } from './postEvents';
import { useTeamName } from '../../hooks/users';
import { AppText } from '../AppText';
import { IconSquare } from '../IconSquare';
import { Column, Row } from '../Layout';
import { TeamAvatar } from '../players/TeamAvatar';

/** The author's photo and name, or a system post's icon and title. Children go below the name. */
export function PostSource({
  post: { authorId, event },
  children,
}: PropsWithChildren<{ post: Post }>): ReactElement {
  const authorIds = authorId === null ? [] : [authorId];
  const authorName = useTeamName(authorIds, { isViewerNamed: true });
  const heading = event && POST_EVENT_HEADINGS[event.type];

  return (
    <Row isFlexible>
      {heading ? <IconSquare icon={heading.icon} tone={heading.tone} /> : <TeamAvatar userIds={authorIds} />}
      <Column gap={1} isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {heading?.title ?? authorName}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}
