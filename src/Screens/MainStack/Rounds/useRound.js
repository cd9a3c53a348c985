import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {buildAssigneeFilter} from '@sync/queries/assignments';
import {getRound} from '@sync/rounds';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';

const getTitleKey = ({isAssigned, category}) => {
  if (isAssigned) {
    return 'round.assigned';
  }
  return category ? 'round.categoryTitle' : 'round.siteTitle';
};

/** Returns the result of `getRound` with its `title` and `subtitle`. It is undefined while loading. */
export const useRound = () => {
  const {t} = useTranslation();
  const sitesById = useLookup('site').byId;
  const round = useLocalQuery(getRound, {
    assignee: buildAssigneeFilter(useCurrentUser()),
    nowMs: useCurrentMinute(),
  });
  if (!round) {
    return round;
  }
  const {scope, doneCount, totalCount} = round;
  return {
    ...round,
    title: t(getTitleKey(scope), {category: scope.category}),
    subtitle: joinDetails(
      t('round.progress', {doneCount, totalCount}),
      sitesById[scope.siteId]?.name,
    ),
  };
};
