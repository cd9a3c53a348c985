import {useNavigation} from '@react-navigation/native';
import {useEffect, useId} from 'react';
import {ROUTES} from '@constants/routeNames';

// Navigation params must be serialisable, so they carry an id in place of the callback.
const callbacksByRequestId = new Map();

export const completePickRequest = (pickRequestId, assetId) =>
  callbacksByRequestId.get(pickRequestId)?.(assetId);

/**
 * Returns a function that opens Identify as a picker. `onPicked` receives the confirmed asset's id.
 * @param {boolean} [options.isForLoan] an asset that is blocked or on loan cannot be confirmed
 */
export const usePickByCamera = ({isForLoan, onPicked}) => {
  const navigation = useNavigation();
  const pickRequestId = useId();

  useEffect(() => {
    callbacksByRequestId.set(pickRequestId, onPicked);
    return () => {
      callbacksByRequestId.delete(pickRequestId);
    };
  }, [pickRequestId, onPicked]);

  return () =>
    navigation.navigate(ROUTES.IDENTIFY_ASSET, {pickRequestId, isForLoan});
};
