import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';

/** Children are the actions at the end of the header. */
interface HeaderProps extends PropsWithChildren {
  title: string;
  leading?: ReactNode;
}

/** The header of a pushed screen, or of a modal one if `isModal` is set. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  isModal = false,
  children,
}: HeaderProps & { subtitle?: string; isModal?: boolean }): ReactElement {
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      {leading}
      <Column gap={0} isFlexible>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children ? <Row gap={8}>{children}</Row> : null}
    </Row>
  );
}

/** The header of a tab: an optional upper-case line over a heavy title. */
export function TabHeader({
  title,
  overline,
  leading,
  children,
}: HeaderProps & { overline?: string }): ReactElement {
  return (
    <Row style={styles.header}>
      {leading}
      <Column gap={0} isFlexible>
        {overline ? (
          <AppText variant="label" color="textMuted" numberOfLines={1}>
            {overline}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
          {title}
        </AppText>
      </Column>
      {children ? <Row gap={8}>{children}</Row> : null}
    </Row>
  );
}

/** Filters or tabs that stay in place between the header and the scrolling content. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  return <Column style={styles.toolbar}>{children}</Column>;
}

const styles = StyleSheet.create({
  header: { minHeight: 66, paddingHorizontal: SPACING.gutter, paddingTop: 8, paddingBottom: 10 },
  toolbar: { paddingHorizontal: SPACING.gutter, paddingTop: 2, paddingBottom: 10 },
});
