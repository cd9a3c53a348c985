import {useNavigation, usePreventRemoveContext} from '@react-navigation/native';

/**
 * Returns `finishFlow()`, for the Done button of a result screen. It goes back to the nearest
 * screen that has unsaved input, such as an interrupted inspection, or else to the tabs.
 */
export const useFinishFlow = () => {
  const navigation = useNavigation();
  const {preventedRoutes} = usePreventRemoveContext();

  return () => {
    const coveredRoutes = navigation.getState().routes.slice(0, -1);
    const guardedIndex = coveredRoutes.findLastIndex(
      ({key}) => preventedRoutes[key]?.preventRemove,
    );
    if (guardedIndex === -1) {
      navigation.popToTop();
    } else {
      navigation.pop(coveredRoutes.length - guardedIndex);
    }
  };
};
