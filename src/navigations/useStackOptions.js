import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Returns a stack's `screenOptions`. With the device's reduced motion setting, screens fade and do not slide. */
export const useStackOptions = () => {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return {headerShown: false, animation: isMotionReduced ? 'fade' : 'default'};
};
