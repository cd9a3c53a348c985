import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLookup} from '@providers/LookupProvider';
import {formatPeriod} from '@utils/periods';
import {joinDetails} from '@utils/text';
import {INSIGHT_ROUTES} from '../routeNames';

/** Returns `openRecords(listName, title, filters)`. `listName` is a key of `RECORD_LISTS`, and `filters` override `scope`. */
export const useRecordListOpener = (scope, subjectName) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const sitesById = useLookup('site').byId;
  return (listName, title, filters) => {
    const query = {...scope, ...filters};
    const subtitle = joinDetails(
      subjectName,
      listName === 'assets' ? t('metrics.now') : formatPeriod(query),
      sitesById[query.siteId]?.name,
    );
    navigation.navigate(INSIGHT_ROUTES.METRIC_RECORDS, {
      listName,
      title,
      subtitle,
      query,
    });
  };
};
