import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ConfirmImportButton from './ConfirmImportButton';

/** The review step's button. An import is confirmed only with the options that its preview shows. */
const ReviewAction = ({flow, review}) => {
  const {t} = useTranslation();

  if (review.isAccepted && !flow.isResultStale) {
    return <ConfirmImportButton flow={flow} review={review} />;
  }
  if (review.problems.length > 0 && !flow.isResultStale) {
    return (
      <ActionButton
        icon="file-upload-outline"
        label={t('imports.chooseCorrectedFile')}
        onPress={flow.chooseFile}
      />
    );
  }
  const reasonKey = review.isOptionMissing
    ? 'imports.questionUnanswered'
    : 'imports.duplicates.undecided';
  return (
    <ActionButton
      label={t('imports.updatePreview')}
      disabledReason={!flow.isResultStale && t(reasonKey)}
      onPress={() => flow.updatePreview()}
    />
  );
};

export default ReviewAction;
