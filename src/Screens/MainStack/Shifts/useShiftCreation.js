import {useNavigation} from '@react-navigation/native';
import {SHIFT_ROUTES} from './routeNames';

/** Returns a function that opens the form for a new shift on the rota's selected day, site and person. */
export const useShiftCreation = ({selectedDay, filters}) => {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(SHIFT_ROUTES.SHIFT_FORM, {
      shift: {day: selectedDay, siteId: filters.siteId, userId: filters.userId},
    });
};
