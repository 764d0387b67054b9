import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While a screen is in some mode, Android's back button ends that and not the screen. */
export function useBackButton(inMode: boolean, endMode: () => void): void {
  const listening = useIsFocused() && inMode && Platform.OS === 'android';
  const end = useEffectEvent(endMode);
  useEffect(() => {
    if (!listening) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      end();
      return true;
    });
    return () => listener.remove();
  }, [listening]);
}
