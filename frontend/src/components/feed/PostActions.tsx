import { formatCount, type Post } from '@crosscourt/domain';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePostReaction } from '../../hooks/feed';
import type { IconName } from '../../theme/icons';
import { TOUCH_TARGET } from '../../theme/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

interface CountButtonProps {
  icon: IconName;
  label: string;
  count: number;
  isSelected?: boolean;
  onPress: () => void;
}

function CountButton({ icon, label, count, isSelected, onPress }: CountButtonProps): ReactElement {
  const color = isSelected ? 'danger' : 'textMuted';

  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} />
      {count > 0 && (
        <AppText variant="captionStrong" color={color}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

export function PostActions({
  post,
  onPressComments,
}: {
  post: Post;
  onPressComments: () => void;
}): ReactElement {
  const { hasReacted, reactionCount, toggleReaction } = usePostReaction(post);

  return (
    <Row gap={10} style={styles.row}>
      <CountButton
        icon={hasReacted ? 'heart' : 'heart-outline'}
        label={`${hasReacted ? 'Unlike' : 'Like'}, ${formatCount(reactionCount, 'like')}`}
        count={reactionCount}
        isSelected={hasReacted}
        onPress={() => {
          void selectionAsync();
          toggleReaction();
        }}
      />
      <CountButton
        icon="chatbubble-outline"
        label={formatCount(post.commentCount, 'comment')}
        count={post.commentCount}
        onPress={onPressComments}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -8, marginBottom: -10 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
});
