import { canDeleteFeedContent, type Post, type PostComment } from '@crosscourt/domain';

import { useFeedActor } from '../../hooks/feed';
import { ReportSheet } from '../moderation/ReportSheet';
import type { SheetAction } from '../sheets/ActionSheet';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { useShowSheet } from '../sheets/SheetHost';

const DELETION_MESSAGES = {
  post: 'It will be removed for everyone, with its comments.',
  comment: 'It will be removed for everyone.',
};

/** Returns the Report and Delete actions that the viewer has for a post or comment. */
export function useModerationActions(
  type: 'post' | 'comment',
  content: Post | PostComment,
  deleteContent: () => Promise<void>,
): (SheetAction | false)[] {
  const showSheet = useShowSheet();
  const actor = useFeedActor(content.groupId);
  const canReport = content.authorId !== null && content.authorId !== actor.userId;

  return [
    canReport && {
      title: `Report ${type}`,
      icon: 'flag-outline',
      tone: 'warning',
      onPress: () => showSheet(<ReportSheet target={{ type, id: content.id }} />),
    },
    canDeleteFeedContent(content, actor) && {
      title: `Delete ${type}`,
      icon: 'trash-outline',
      tone: 'danger',
      onPress: () =>
        showSheet(
          <ConfirmSheet
            title={`Delete this ${type}?`}
            message={DELETION_MESSAGES[type]}
            confirmLabel="Delete"
            onConfirm={deleteContent}
          />,
        ),
    },
  ];
}
