import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ScreenFocusContext } from '../context/ScreenFocusContext';

/** Makes Android's back button call `onBack` instead of leaving the screen. The latest mounted caller wins. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const isFocused = useContext(ScreenFocusContext);
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || !isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isFocused, isEnabled]);
}
