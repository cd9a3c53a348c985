import {useTranslation} from 'react-i18next';
import AnnotationsCard from '@components/Annotations/AnnotationsCard';
import RecordNotices from '@components/Banners/RecordNotices';
import DetailRow from '@components/Cards/DetailRow';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import SectionCard from '@components/Cards/SectionCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {READING_FLAGS} from '@domain/meters';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import ShareRecordButton from '@screens/MainStack/Reports/ShareRecordButton';
import AnswerRow from './AnswerRow';
import ConditionRecordCard from './ConditionRecordCard';
import FlaggedReadingCard from './FlaggedReadingCard';
import InspectionSummaryCard from './InspectionSummaryCard';
import OpenedIssueBanner from './OpenedIssueBanner';
import OutcomeBadge from './OutcomeBadge';
import ReviewActions from './ReviewActions';
import {useInspection} from './useInspection';

const InspectionDetail = ({id}) => {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const usersById = useLookup('user').byId;
  const {details, error, refetch} = useInspection(id);
  if (!details) {
    return (
      <PendingScreen
        title={t('inspectionDetail.title')}
        error={error}
        onRetry={refetch}
      />
    );
  }

  const {inspection, asset, checklist, answeredItems} = details;
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={checklist.name}
          subtitle={t('inspectionDetail.version', {version: checklist.version})}
          actions={
            <ShareRecordButton entity="inspection" record={inspection} />
          }
        />
      }
      footer={
        isSupervisor &&
        inspection.needsReview && (
          <ReviewActions inspection={inspection} asset={asset} />
        )
      }>
      <ScrollContent>
        <RecordNotices record={inspection} />
        {inspection.issueId && (
          <OpenedIssueBanner issueId={inspection.issueId} />
        )}
        {inspection.flags?.some(flag => READING_FLAGS.includes(flag)) && (
          <FlaggedReadingCard inspection={inspection} asset={asset} />
        )}
        <LinkedAssetCard assetId={inspection.assetId} />
        <InspectionSummaryCard
          details={details}
          leadingRows={
            <DetailRow label={t('inspectionDetail.result')}>
              <OutcomeBadge inspection={inspection} />
            </DetailRow>
          }>
          <DetailRow
            label={t('inspectionDetail.checkedBy')}
            value={usersById[inspection.userId]?.name}
          />
          {inspection.reviewedBy && (
            <DetailRow
              label={t('inspectionReview.reviewedBy')}
              value={usersById[inspection.reviewedBy]?.name}
            />
          )}
        </InspectionSummaryCard>
        <SectionCard title={t('inspectionDetail.answers')}>
          {answeredItems.map(({item, answer}, index) => (
            <AnswerRow
              key={item.id}
              item={item}
              number={index + 1}
              answer={answer}
            />
          ))}
        </SectionCard>
        <ConditionRecordCard inspection={inspection} />
        <AnnotationsCard
          subjectField="inspectionId"
          subjectId={id}
          assetId={inspection.assetId}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default InspectionDetail;
