import { formatLinkPath } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { MessageMenuSheet } from './MessageMenuSheet';
import { ProposalCard } from './ProposalCard';
import { AppText } from '../../components/AppText';
import { LinkedText } from '../../components/feed/LinkedText';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { LinkCard } from '../../components/links/LinkCard';
import { useShowSheet } from '../../components/sheets/SheetHost';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ThreadMessage } from '../../hooks/messages';
import { useTeamName } from '../../hooks/users';
import { RADII } from '../../theme/layout';

const TAIL_RADIUS = 6;

/** A message's bubble, followed by its link cards or its proposal. */
export function MessageContent({ message, isOwn }: { message: ThreadMessage; isOwn: boolean }): ReactElement {
  const { id, senderId, text, links, proposal, isDeleted } = message;
  const styles = useStyles();
  const showSheet = useShowSheet();
  const senderName = useTeamName([senderId], { isShort: true });

  function showMenu(): void {
    showSheet(<MessageMenuSheet message={message} />);
  }

  if (isDeleted) {
    return (
      <Row gap={6} style={[styles.bubble, styles.deleted]}>
        <Icon name="ban-outline" size={15} color="textMuted" />
        <AppText variant="caption" color="textMuted">
          Message deleted
        </AppText>
      </Row>
    );
  }

  return (
    <>
      {text !== '' && (
        <Touchable
          aria-label={`${senderName}: ${text}`}
          accessibilityHint="Shows options for this message"
          onPress={showMenu}
          onLongPress={showMenu}
          style={[styles.bubble, isOwn ? styles.own : styles.received]}
        >
          <LinkedText text={text} color={isOwn ? 'onFill' : 'text'} />
        </Touchable>
      )}
      {(proposal !== null || links.length > 0) && (
        <Column gap={4} style={styles.cards}>
          {proposal && <ProposalCard proposalId={id} terms={proposal} />}
          {links.map((link) => (
            <LinkCard key={formatLinkPath(link)} link={link} />
          ))}
        </Column>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 10.5,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  own: { borderBottomRightRadius: TAIL_RADIUS, borderColor: colors.primary, backgroundColor: colors.primary },
  received: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  deleted: { borderColor: colors.borderStrong, borderStyle: 'dashed' },
  cards: { alignSelf: 'stretch' },
}));
