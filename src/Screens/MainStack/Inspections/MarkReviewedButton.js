import {useTranslation} from 'react-i18next';
import {useReviewInspectionMutation} from '@api/inspectionsApi';
import ActionButton from '@components/Buttons/ActionButton';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';

const MarkReviewedButton = ({inspectionId}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [reviewInspection] = useReviewInspectionMutation();
  const [markReviewed, isSaving] = useAsyncAction(async () => {
    await reviewInspection(inspectionId).unwrap();
    showSuccess(t('inspectionReview.marked'));
  });
  return (
    <ActionButton
      icon="check"
      label={t('inspectionReview.mark')}
      isLoading={isSaving}
      onPress={markReviewed}
    />
  );
};

export default MarkReviewedButton;
