import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Calls `onBack` in place of navigating when Android's back button is pressed, if `isEnabled`. */
export const useBackButton = (isEnabled, onBack) =>
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
