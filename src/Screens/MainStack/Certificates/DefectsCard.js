import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {ROUTES} from '@constants/routeNames';
import {formatDate} from '@utils/dates';
import {joinDetails} from '@utils/text';
import DefectIcon from './DefectIcon';

/** @param [props.openIssues] those of the asset, or undefined while it loads */
const DefectsCard = ({defects, openIssues}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionCard title={t('defects.title')}>
      {defects.length === 0 && <TextRow text={t('defects.none')} />}
      {defects.map(({issueId, description, kind, fixBy}) => (
        <ListRow
          key={issueId}
          leading={<DefectIcon kind={kind} />}
          title={description}
          subtitle={joinDetails(
            fixBy
              ? t('defects.fixByDate', {date: formatDate(fixBy)})
              : t(`defects.kinds.${kind}`),
            openIssues?.every(({id}) => id !== issueId) &&
              t('issueStatus.resolved'),
          )}
          onPress={() =>
            navigation.navigate(ROUTES.ISSUE_DETAIL, {id: issueId}, {pop: true})
          }
        />
      ))}
    </SectionCard>
  );
};

export default DefectsCard;
