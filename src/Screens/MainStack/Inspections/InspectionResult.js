import {useTranslation} from 'react-i18next';
import ResultBadge from '@components/Badges/ResultBadge';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import Thumbnail from '@components/Media/Thumbnail';
import EmptyState from '@components/States/EmptyState';
import PendingScreen from '@components/States/PendingScreen';
import {ROUTES} from '@constants/routeNames';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {isInspectionBlocking, isItemFailed} from '@utils/inspectionRules';
import {describeOutcome} from './describeOutcome';
import InspectionSummaryCard from './InspectionSummaryCard';
import {useInspection} from './useInspection';

const OutcomeCard = ({details}) => {
  const outcome = describeOutcome(details);
  useAnnouncement(outcome.title);
  return <EmptyState {...outcome} />;
};

const InspectionResult = ({route, navigation}) => {
  const {t} = useTranslation();
  const {details} = useInspection(route.params.id);
  if (!details) {
    return <PendingScreen title={t('inspectionResult.title')} />;
  }

  const {inspection, asset, answeredItems} = details;
  const failures = answeredItems.filter(({item, answer}) =>
    isItemFailed(item, answer.value),
  );

  const reportFailures = () =>
    navigation.navigate(ROUTES.REPORT_ISSUE, {
      assetId: inspection.assetId,
      description: failures
        .map(({item, answer}) => `${answer.note} (${item.label})`)
        .join('\n'),
      photoKeys: failures.flatMap(({answer}) => answer.photoKeys),
    });

  return (
    <ScreenLayout
      header={
        <ScreenHeader leading="close" title={t('inspectionResult.title')} />
      }
      footer={
        <>
          {asset && (
            <ActionButton
              variant="secondary"
              label={t('inspectionResult.viewAsset')}
              onPress={() =>
                navigation.popTo(ROUTES.ASSET_DETAIL, {id: asset.id})
              }
            />
          )}
          <ActionButton
            label={t('common.done')}
            onPress={navigation.popToTop}
          />
        </>
      }>
      <ScrollContent>
        <OutcomeCard details={details} />
        {failures.length > 0 && !isInspectionBlocking(inspection) && (
          <Banner
            tone="warning"
            message={t('inspectionResult.minorFailures', {
              count: failures.length,
            })}
            action={{
              label: t('assetDetail.reportIssue'),
              onPress: reportFailures,
            }}
          />
        )}
        <InspectionSummaryCard
          details={details}
          leadingRows={failures.map(({item, answer}) => (
            <ListRow
              key={item.id}
              leading={<Thumbnail mediaKey={answer.photoKeys[0]} />}
              title={item.label}
              subtitle={answer.note}
              badge={<ResultBadge result="fail" />}
            />
          ))}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default InspectionResult;
