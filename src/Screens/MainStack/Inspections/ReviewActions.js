import {useTranslation} from 'react-i18next';
import {useReviewInspectionMutation} from '@api/inspectionsApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ActionButton from '@components/Buttons/ActionButton';
import {getInspectionOutcome} from '@domain/inspectionOutcome';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';

/**
 * Returns a function that sends the review.
 * @param {'mark' | 'accept' | 'reject'} decision
 */
const useReviewSubmission = (inspectionId, decision) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [reviewInspection] = useReviewInspectionMutation();
  return async () => {
    const {isRejected} = await reviewInspection({
      id: inspectionId,
      isRejected: decision === 'reject',
    }).unwrap();
    // The first review decides, so another Supervisor may already have rejected it.
    showSuccess(t(`inspectionReview.${isRejected ? 'reject' : decision}.done`));
  };
};

const MarkReviewedButton = ({inspection}) => {
  const {t} = useTranslation();
  const [markReviewed, isSaving] = useAsyncAction(
    useReviewSubmission(inspection.id, 'mark'),
  );
  return (
    <ActionButton
      icon="check"
      label={t('inspectionReview.mark.action')}
      isLoading={isSaving}
      onPress={markReviewed}
    />
  );
};

const DecisionButton = ({inspection, asset, decision}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const submitReview = useReviewSubmission(inspection.id, decision);
  const isRejection = decision === 'reject';
  return (
    <>
      <ActionButton
        variant={isRejection ? 'secondary' : 'primary'}
        label={t(`inspectionReview.${decision}.action`)}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive={isRejection}
        title={t(`inspectionReview.${decision}.title`)}
        message={t(`inspectionReview.${decision}.message`, {
          name: asset?.name,
          assetTag: asset?.assetTag,
        })}
        confirmLabel={t(`inspectionReview.${decision}.confirm`)}
        onConfirm={submitReview}
      />
    </>
  );
};

/** A Supervisor accepts or rejects an incomplete inspection, and marks any other as reviewed. */
const ReviewActions = ({inspection, asset}) =>
  getInspectionOutcome(inspection) === 'incomplete' ? (
    <>
      <DecisionButton inspection={inspection} asset={asset} decision="reject" />
      <DecisionButton inspection={inspection} asset={asset} decision="accept" />
    </>
  ) : (
    <MarkReviewedButton inspection={inspection} />
  );

export default ReviewActions;
