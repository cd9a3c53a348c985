import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import SeverityBadge from '@components/Badges/SeverityBadge';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {ROUTES} from '@constants/routeNames';
import {listOpenIssues} from '@sync/queries/issues';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';

const MAX_ROW_COUNT = 3;

const IssueRow = ({issue}) => {
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', issue.assetId);
  return (
    <ListRow
      leading={<AssetThumbnail asset={asset} mediaKey={issue.photoKeys[0]} />}
      title={asset?.name}
      subtitle={joinDetails(asset?.assetTag, issue.description)}
      badge={<SeverityBadge severity={issue.severity} />}
      onPress={() =>
        navigation.navigate(ROUTES.ISSUE_DETAIL, {id: issue.id}, {pop: true})
      }
    />
  );
};

/** The most urgent open issues of the organisation, or of `siteId`. */
const OpenIssuesCard = ({siteId, onSeeAll}) => {
  const {t} = useTranslation();
  const issues = useLocalQuery(listOpenIssues, {siteId}, MAX_ROW_COUNT);
  return (
    <SectionCard
      title={t('issues.open')}
      action={onSeeAll && {label: t('common.seeAll'), onPress: onSeeAll}}>
      {issues?.map(issue => (
        <IssueRow key={issue.id} issue={issue} />
      ))}
      {issues?.length === 0 && <TextRow text={t('issues.noneOpen')} />}
    </SectionCard>
  );
};

export default OpenIssuesCard;
