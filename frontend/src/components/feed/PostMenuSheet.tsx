import type { Post } from '@crosscourt/domain';
import type { ReactElement } from 'react';

import { useModerationActions } from './useModerationActions';
import { useGroupRole } from '../../hooks/groups';
import { useCommand } from '../../hooks/useCommand';
import { ShareSheet } from '../links/ShareSheet';
import { ActionSheet } from '../sheets/ActionSheet';
import { useShowSheet } from '../sheets/SheetHost';

export function PostMenuSheet({ post }: { post: Post }): ReactElement {
  const { id: postId, isPinned } = post;
  const showSheet = useShowSheet();
  const isAdmin = useGroupRole(post.groupId) === 'admin';
  const pinPost = useCommand('setPostPinned', { successMessage: 'Pinned to the top' });
  const unpinPost = useCommand('setPostPinned', { successMessage: 'Unpinned' });
  const deletePost = useCommand('deletePost', { successMessage: 'Post deleted' });
  const moderationActions = useModerationActions('post', post, () => deletePost.mutateAsync({ postId }));

  return (
    <ActionSheet
      title="Post options"
      actions={[
        isAdmin &&
          !isPinned && {
            title: 'Pin as announcement',
            subtitle: 'Replaces the pinned post and notifies members',
            icon: 'megaphone-outline',
            onPress: () => pinPost.mutate({ postId, isPinned: true }),
          },
        isAdmin &&
          isPinned && {
            title: 'Unpin',
            icon: 'megaphone-outline',
            onPress: () => unpinPost.mutate({ postId, isPinned: false }),
          },
        {
          title: 'Share post',
          icon: 'share-outline',
          onPress: () => showSheet(<ShareSheet link={{ type: 'post', id: postId }} title="A group post" />),
        },
        ...moderationActions,
      ]}
    />
  );
}
