import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routeNames';
import {getInspectionDraftKey} from '@domain/inspectionDraft';
import {hasDraft} from '@sync/drafts';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** Returns the row action that starts an inspection, or resumes its draft. `assignmentId` is optional. */
export const useInspectionAction = ({assetId, templateId, assignmentId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isStarted = useLocalQuery(
    hasDraft,
    getInspectionDraftKey(assetId, templateId),
  );
  return {
    label: t(isStarted ? 'requirements.resume' : 'requirements.start'),
    onPress: () =>
      navigation.navigate(ROUTES.RUN_INSPECTION, {
        assetId,
        templateId,
        assignmentId,
      }),
  };
};
