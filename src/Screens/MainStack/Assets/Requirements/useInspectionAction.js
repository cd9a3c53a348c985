import {useTranslation} from 'react-i18next';
import {useInspectionOpener} from '@screens/MainStack/Inspections/useInspectionOpener';

/** Returns the row action that starts an inspection, or resumes its draft. See `useInspectionOpener`. */
export const useInspectionAction = routeParams => {
  const {t} = useTranslation();
  const {isStarted, openInspection} = useInspectionOpener(routeParams);
  return {
    label: t(isStarted ? 'requirements.resume' : 'requirements.start'),
    onPress: openInspection,
  };
};
