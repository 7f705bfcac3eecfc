import type { Sport } from '@crosscourt/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../../theme/icons';
import { AppText } from '../AppText';
import { CourtIllustration } from '../artwork/CourtIllustration';
import { Column } from '../Layout';

/** Children are the next actions. */
interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  sport?: Sport;
  /** Drawn over the court in place of the ball. */
  icon?: IconName;
}

export function EmptyState({
  title,
  message,
  sport = 'tennis',
  icon,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" justify="center" gap={18} style={styles.container}>
      <CourtIllustration sport={sport} icon={icon} />
      <Column gap={8} style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children ? (
        <Column gap={10} style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: 24 },
  text: { maxWidth: 290 },
  actions: { minWidth: 170 },
});
