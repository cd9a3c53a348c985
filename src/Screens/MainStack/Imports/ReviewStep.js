import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import DateOrderField from '@components/Forms/DateOrderField';
import DuplicateList from './DuplicateList';
import EncodingCard from './EncodingCard';
import FileCard from './FileCard';
import ImportCounts from './ImportCounts';
import {IMPORT_KINDS} from './importKinds';
import OmissionList from './OmissionList';
import PreviewList from './PreviewList';
import ProblemList from './ProblemList';
import ReviewAction from './ReviewAction';
import StepLayout from './StepLayout';
import {summariseReview} from './summariseReview';

const ReviewStep = ({flow}) => {
  const {t} = useTranslation();
  const {kind, result} = flow;
  const {OptionsSection} = IMPORT_KINDS[kind];
  const review = summariseReview(flow);

  return (
    <StepLayout
      flow={flow}
      footer={<ReviewAction flow={flow} review={review} />}>
      <FileCard flow={flow} />
      {result.assumedEncoding && <EncodingCard flow={flow} />}
      {result.ambiguousDate && (
        <Card>
          <Banner tone="warning" message={t('imports.dateOrderHint')} />
          <DateOrderField
            exampleDate={result.ambiguousDate}
            value={result.dateOrder}
            onChange={dateOrder => flow.updatePreview({dateOrder})}
          />
        </Card>
      )}
      {OptionsSection && <OptionsSection flow={flow} />}
      {review.problems.length > 0 && (
        <ProblemList flow={flow} review={review} />
      )}
      {result.duplicates?.length > 0 && <DuplicateList flow={flow} />}
      {review.isAccepted && (
        <>
          {review.noChangeReason ? (
            <Banner message={review.noChangeReason} />
          ) : (
            <ImportCounts result={result} />
          )}
          {result.unappliedCount > 0 && (
            <Banner
              tone="warning"
              title={t('imports.unappliedCount', {
                count: result.unappliedCount,
              })}
              message={t('imports.unappliedHint')}
            />
          )}
          {result.unenforcedExpiryCount > 0 && (
            <Banner
              tone="warning"
              title={t('imports.unenforcedExpiryCount', {
                count: result.unenforcedExpiryCount,
              })}
              message={t('imports.unenforcedExpiryHint')}
            />
          )}
          <OmissionList result={result} />
          {result.preview.length > 0 && <PreviewList flow={flow} />}
        </>
      )}
    </StepLayout>
  );
};

export default ReviewStep;
