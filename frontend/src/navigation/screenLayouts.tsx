import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../components/Button';
import { SheetHost } from '../components/sheets/SheetHost';
import { CrashFallback } from '../components/states/CrashFallback';
import { ScreenFocusContext } from '../context/ScreenFocusContext';

function ScreenCrashFallback(props: FallbackProps): ReactElement {
  const navigation = useNavigation();

  return (
    <CrashFallback {...props}>
      {navigation.canGoBack() && (
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      )}
    </CrashFallback>
  );
}

function ScreenScope({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenFocusContext value={useIsFocused()}>
      <ErrorBoundary FallbackComponent={ScreenCrashFallback}>{children}</ErrorBoundary>
    </ScreenFocusContext>
  );
}

/** A tab uses the sheet host of the stack screen around it, so that its sheets cover the tab bar. */
export function renderTabScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenScope>{children}</ScreenScope>;
}

/** Each stack screen hosts its own sheets, so that they also appear above a native modal. */
export function renderStackScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenScope>
      <SheetHost>{children}</SheetHost>
    </ScreenScope>
  );
}
