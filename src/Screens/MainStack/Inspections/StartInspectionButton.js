import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {hasDraft} from '@sync/drafts';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {getInspectionDraftKey} from '@domain/inspectionDraft';

/** Starts an inspection, or resumes its draft. `assignmentId` is optional. */
const StartInspectionButton = ({assetId, templateId, assignmentId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isStarted = useLocalQuery(
    hasDraft,
    getInspectionDraftKey(assetId, templateId),
  );
  return (
    <ActionButton
      label={t(
        isStarted ? 'assetDetail.resumeCheck' : 'assetDetail.startCheck',
      )}
      onPress={() =>
        navigation.navigate(ROUTES.RUN_INSPECTION, {
          assetId,
          templateId,
          assignmentId,
        })
      }
    />
  );
};

export default StartInspectionButton;
