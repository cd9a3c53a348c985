import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AnnotationsCard from '@components/Annotations/AnnotationsCard';
import Banner from '@components/Banners/Banner';
import RecordNotices from '@components/Banners/RecordNotices';
import DetailRow from '@components/Cards/DetailRow';
import LinkedAssetCard from '@components/Cards/LinkedAssetCard';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {describeCondition} from '@components/Condition/conditionScores';
import FormSection from '@components/Forms/FormSection';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PhotoGrid from '@components/Media/PhotoGrid';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import ShareRecordButton from '@screens/MainStack/Reports/ShareRecordButton';
import AnswerRow from './AnswerRow';
import InspectionSummaryCard from './InspectionSummaryCard';
import MarkReviewedButton from './MarkReviewedButton';
import OutcomeBadge from './OutcomeBadge';
import {useInspection} from './useInspection';

const InspectionDetail = ({id}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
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

  const {inspection, checklist, answeredItems} = details;
  const {aiScore, notes} = inspection.aiCondition;
  const issueAction = {
    label: t('inspectionDetail.viewIssue'),
    onPress: () =>
      navigation.navigate(
        ROUTES.ISSUE_DETAIL,
        {id: inspection.issueId},
        {pop: true},
      ),
  };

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
        inspection.needsReview && <MarkReviewedButton inspectionId={id} />
      }>
      <ScrollContent>
        <RecordNotices record={inspection} />
        {inspection.issueId && (
          <Banner
            tone="danger"
            icon="cancel"
            message={t('inspectionDetail.openedIssue')}
            action={issueAction}
          />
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
          <DetailRow
            label={t('condition.aiSuggestion')}
            value={
              aiScore
                ? describeCondition(aiScore)
                : t('condition.aiUnavailable')
            }
          />
          {Boolean(aiScore && notes) && <TextRow text={notes} />}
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
        {inspection.photoKeys.length > 0 && (
          <FormSection title={t('inspectionDetail.conditionPhotos')}>
            <PhotoGrid mediaKeys={inspection.photoKeys} />
          </FormSection>
        )}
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
