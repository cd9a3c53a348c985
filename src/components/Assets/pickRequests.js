import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {ROUTES} from '@constants/routeNames';
import {useRestorableForm} from '@utils/Hooks/useRestorableState';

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
  // A screen has one picker, and its key is the same when `CaptureRecovery` reopens it.
  const pickRequestId = useRoute().key;
  useRestorableForm();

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
