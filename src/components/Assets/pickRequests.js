import {useNavigation} from '@react-navigation/native';
import {useEffect, useId} from 'react';
import {ROUTES} from '@constants/routeNames';

// Navigation params must be serialisable, so they carry an id in place of the callback.
const callbacksByRequestId = new Map();

export const completePickRequest = (pickRequestId, value) =>
  callbacksByRequestId.get(pickRequestId)?.(value);

/**
 * Returns a function that opens the camera as a picker. `onPicked` receives the id of one asset.
 * @param {string[]} [options.assetIds] scans continuously; `onPicked` then receives this list after each change
 * @param {boolean} [options.isForLoan] and `maxCount`: see `AssetOptionList`
 */
export const usePickByCamera = ({onPicked, ...params}) => {
  const navigation = useNavigation();
  const pickRequestId = useId();

  useEffect(() => {
    callbacksByRequestId.set(pickRequestId, onPicked);
    return () => {
      callbacksByRequestId.delete(pickRequestId);
    };
  }, [pickRequestId, onPicked]);

  return () =>
    navigation.navigate(
      params.assetIds ? ROUTES.SCAN_ASSETS : ROUTES.IDENTIFY_ASSET,
      {...params, pickRequestId},
    );
};
