import { formatCount, SECOND_MS } from '@crosscourt/domain';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useUploadItems } from '../../hooks/uploads';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useNetwork';
import type { UploadItem } from '../../offline/uploadItems';
import { TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** An upload that finishes sooner shows no banner, so that an ordinary save does not shift the screen. */
const SLOW_UPLOAD_DELAY_MS = 4 * SECOND_MS;

function formatItemCount(items: UploadItem[]): string {
  if (items.every(({ operation }) => operation.type === 'saveNote')) return formatCount(items.length, 'note');
  if (items.every(({ operation }) => operation.type === 'saveActivity'))
    return formatCount(items.length, 'activity', 'activities');
  return formatCount(items.length, 'change');
}

function formatStatus(items: UploadItem[], isOnline: boolean): string {
  const rejectedItems = items.filter((item) => item.rejection);
  if (rejectedItems.length > 0) return `${formatItemCount(rejectedItems)} couldn’t be uploaded`;
  return joinDetails(
    !isOnline && 'Offline',
    items.length > 0 ? `${formatItemCount(items)} waiting to upload` : 'showing saved data',
  );
}

export function UploadBanner(): ReactElement | null {
  const navigation = useNavigation();
  const route = useRoute();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const items = useUploadItems();
  const hasItems = items.length > 0;
  const isSlow = useDebouncedValue(hasItems, SLOW_UPLOAD_DELAY_MS) && hasItems;
  const hasRejection = items.some((item) => item.rejection);

  if (isOnline && !isSlow && !hasRejection) return null;

  const { foreground, background } = TONES[hasRejection ? 'danger' : 'warning'];
  const canOpenUploads = hasItems && route.name !== 'Uploads';
  return (
    <Touchable
      aria-live="polite"
      disabled={!canOpenUploads}
      hitSlop={4}
      onPress={() => navigation.navigate('Uploads')}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'} size={18} color={foreground} />
      <AppText variant="captionStrong" color={foreground} isFlexible>
        {formatStatus(items, isOnline)}
      </AppText>
      {canOpenUploads && <Icon name="chevron-forward" size={16} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 8,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.input,
  },
});
