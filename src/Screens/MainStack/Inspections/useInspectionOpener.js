import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '@constants/routeNames';
import {getInspectionDraftKey} from '@domain/inspectionDraft';
import {hasDraft} from '@sync/drafts';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** `openInspection` resumes the draft if `isStarted`, and otherwise starts one. `assignmentId` is optional. */
export const useInspectionOpener = ({assetId, templateId, assignmentId}) => {
  const navigation = useNavigation();
  return {
    isStarted: useLocalQuery(
      hasDraft,
      getInspectionDraftKey(assetId, templateId),
    ),
    openInspection: () =>
      navigation.navigate(ROUTES.RUN_INSPECTION, {
        assetId,
        templateId,
        assignmentId,
      }),
  };
};
