import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom safe area that the screen must leave clear. In a tab, the tab bar already does. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? 0 : insets.bottom;
}
