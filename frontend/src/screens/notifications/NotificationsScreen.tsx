import { type AppNotification, formatNotificationText, getNotificationDefinition } from '@crosscourt/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconSquare } from '../../components/IconSquare';
import { Column } from '../../components/Layout';
import { PlayerAvatar } from '../../components/players/Avatar';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../context/ThemeContext';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotifications,
} from '../../hooks/notifications';
import { useNow } from '../../hooks/useNow';
import { useTeamName } from '../../hooks/users';
import type { RootScreenProps } from '../../navigation/routes';
import { useOpenLink } from '../../navigation/useOpenLink';
import { SPACING } from '../../theme/layout';
import { formatTimeAgo } from '../../utils/formatDates';
import { joinDetails } from '../../utils/joinDetails';
import { NOTIFICATION_CATEGORY_STYLES } from '../../utils/notificationCategories';

function NotificationRow({ notification }: { notification: AppNotification }): ReactElement {
  const { kind, actorId, link, isRead, createdAt } = notification;
  const styles = useStyles();
  const now = useNow();
  const openLink = useOpenLink();
  const markRead = useMarkNotificationRead();
  const text = formatNotificationText(notification, useTeamName(actorId === null ? [] : [actorId]));
  const {
    name: categoryName,
    icon,
    tone,
  } = NOTIFICATION_CATEGORY_STYLES[getNotificationDefinition(kind).category];

  function openNotification(): void {
    if (!isRead) markRead.mutate(notification);
    if (link) openLink(link);
  }

  return (
    <Touchable
      aria-label={clsx(!isRead && 'Unread:', text, formatTimeAgo(createdAt, now))}
      onPress={openNotification}
      style={[styles.row, !isRead && styles.unread]}
    >
      {actorId === null ? <IconSquare icon={icon} tone={tone} /> : <PlayerAvatar userId={actorId} />}
      <Column gap={2} isFlexible>
        <AppText variant={isRead ? 'body' : 'bodyStrong'}>{text}</AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(categoryName, formatTimeAgo(createdAt, now))}
        </AppText>
      </Column>
      {!isRead && <Icon name="ellipse" size={10} color="link" />}
    </Touchable>
  );
}

export function NotificationsScreen({ navigation }: RootScreenProps<'Notifications'>): ReactElement {
  const notificationsQuery = useNotifications();
  const hasUnread = Boolean(useUnreadNotifications()?.length);
  const markAllRead = useMarkAllNotificationsRead();

  return (
    <Screen>
      <ScreenHeader title="Notifications">
        {hasUnread && (
          <IconButton
            icon="checkmark-done"
            label="Mark all read"
            isDisabled={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )}
      </ScreenHeader>
      <PagedList
        isGrouped
        query={notificationsQuery}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="notifications"
            title="Nothing new"
            message="Challenges, scores to confirm and invitations will show up here."
          >
            <Button label="Find a game" onPress={() => navigation.popTo('Tabs', { screen: 'Play' })} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
  },
  unread: { backgroundColor: colors.linkTint },
}));
