import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import SuggestionCard from './SuggestionCard';

/** `assessment` is the result of `useConditionAssessment`. */
const AssessmentPanel = ({assessment, condition, onRetake}) => {
  const {t} = useTranslation();
  const {status, retryRequest} = assessment;

  switch (status) {
    case 'noPhoto':
      return (
        <Banner
          icon="creation-outline"
          title={t('condition.assessment.noPhotoTitle')}
          message={t('condition.assessment.noPhoto')}
        />
      );
    case 'rejected':
      return (
        <Banner
          isAnnounced
          tone="warning"
          icon="camera-retake-outline"
          title={t('condition.assessment.rejectedTitle', {
            count: condition.photoKeys.length,
            number: condition.refusedPhotoIndex + 1,
          })}
          message={t(`errors.${condition.refusalReason}`)}
          action={{label: t('condition.assessment.retake'), onPress: onRetake}}
        />
      );
    case 'offline':
      return (
        <Banner
          icon="cloud-off-outline"
          title={t('condition.aiUnavailable')}
          message={t('condition.assessment.offline')}
        />
      );
    case 'failed':
      return (
        <Banner
          isAnnounced
          title={t('condition.aiUnavailable')}
          message={t('condition.assessment.failed')}
          action={{label: t('common.retry'), onPress: retryRequest}}
        />
      );
    default:
      return (
        <SuggestionCard
          condition={condition}
          isPending={status === 'pending'}
        />
      );
  }
};

export default AssessmentPanel;
