import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {
  areCriticalItemsSkipped,
  computeResult,
  listAnsweredItems,
  listFailedItems,
} from '@domain/inspectionRules';

/** Says what submitting `draft` will do, unless it is a plain pass. */
const SubmissionNotice = ({asset, draft}) => {
  const {t} = useTranslation();
  const answeredItems = listAnsweredItems(draft);
  if (computeResult(answeredItems) === 'fail') {
    return (
      <Banner
        tone="danger"
        message={t('runInspection.willFail', {name: asset.name})}
      />
    );
  }
  if (areCriticalItemsSkipped(answeredItems)) {
    return (
      <Banner tone="warning" message={t('runInspection.willNeedReview')} />
    );
  }
  const count = listFailedItems(answeredItems).length;
  return count > 0 ? (
    <Banner tone="warning" message={t('runInspection.willReport', {count})} />
  ) : null;
};

export default SubmissionNotice;
