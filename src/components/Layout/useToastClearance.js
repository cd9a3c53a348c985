import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useToast} from '@providers/ToastProvider';

/** Keeps toasts above a footer while its screen is focused. Returns the footer's `onLayout` handler. */
export const useToastClearance = () => {
  const {setFooterHeight} = useToast();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );
  return event => setHeight(event.nativeEvent.layout.height);
};
