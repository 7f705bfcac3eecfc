import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { createThemedStyles } from '../context/ThemeContext';
import { RADII, SHADOWS, SPACING } from '../theme/layout';

function ToastCard({ message, isError }: { message: string | undefined; isError: boolean }): ReactElement {
  const styles = useStyles();

  return (
    <Row gap={10} style={styles.card}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'danger' : 'success'}
      />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => (text1 ? <ToastCard message={text1} isError={false} /> : <Fragment />),
  error: ({ text1 }) => <ToastCard message={text1} isError />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = <Toast config={TOAST_CONFIG} topOffset={insets.top + 8} />;

  // iOS presents modal screens above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>
  ) : (
    toast
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.toast,
  },
  message: { flexShrink: 1 },
}));
