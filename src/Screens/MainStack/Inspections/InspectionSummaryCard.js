import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ResultBadge from '@components/Badges/ResultBadge';
import DetailRow from '@components/Cards/DetailRow';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import {describeCondition} from '@components/Condition/conditionScores';
import Thumbnail from '@components/Media/Thumbnail';
import {ROUTES} from '@constants/routeNames';
import {formatDateTime} from '@utils/dates';
import {
  isItemAssessed,
  isItemFailed,
  listFailedItems,
  NOT_APPLICABLE,
} from '@domain/inspectionRules';

const countOutcomes = answeredItems => {
  const countItems = predicate =>
    answeredItems.filter(({item, answer}) => predicate(item, answer.value))
      .length;
  const failed = countItems(isItemFailed);
  return {
    passed: countItems(isItemAssessed) - failed,
    failed,
    notApplicable: countItems((_item, value) => value === NOT_APPLICABLE),
  };
};

/** Opens the issue of a non-critical item, once the server has said which that is. */
const FailedItemRow = ({item, answer, itemIssues = []}) => {
  const navigation = useNavigation();
  const issueId = itemIssues.find(({itemId}) => itemId === item.id)?.issueId;
  const openIssue = () =>
    navigation.navigate(ROUTES.ISSUE_DETAIL, {id: issueId}, {pop: true});
  return (
    <ListRow
      leading={<Thumbnail mediaKey={answer.photoKeys[0]} />}
      title={item.label}
      subtitle={answer.note}
      badge={<ResultBadge result="fail" />}
      onPress={issueId && openIssue}
    />
  );
};

/** `leadingRows` and `children` are further rows before and after the summary. */
const InspectionSummaryCard = ({
  details: {inspection, site, answeredItems},
  leadingRows,
  children,
}) => {
  const {t} = useTranslation();
  const itemSummary = Object.entries(countOutcomes(answeredItems))
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => t(`inspectionSummary.${outcome}`, {count}))
    .join(', ');

  return (
    <SectionCard>
      {leadingRows}
      {listFailedItems(answeredItems).map(({item, answer}) => (
        <FailedItemRow
          key={item.id}
          item={item}
          answer={answer}
          itemIssues={inspection.itemIssues}
        />
      ))}
      {itemSummary !== '' && (
        <DetailRow label={t('inspectionSummary.items')} value={itemSummary} />
      )}
      <DetailRow
        label={t('condition.label')}
        value={describeCondition(inspection.aiCondition.score)}
      />
      <DetailRow
        label={t('inspectionSummary.location')}
        value={t(
          inspection.locationVerified
            ? 'inspectionSummary.verified'
            : 'inspectionSummary.unverified',
          {site: site?.name},
        )}
        valueColor={inspection.locationVerified ? undefined : 'danger'}
      />
      {inspection.locationReason !== '' && (
        <DetailRow
          label={t('inspectionSummary.reason')}
          value={inspection.locationReason}
        />
      )}
      <DetailRow
        label={t('inspectionSummary.started')}
        value={formatDateTime(inspection.startedAt, site?.timeZone)}
      />
      <DetailRow
        label={t('inspectionSummary.submitted')}
        value={formatDateTime(inspection.submittedAt, site?.timeZone)}
      />
      {children}
    </SectionCard>
  );
};

export default InspectionSummaryCard;
