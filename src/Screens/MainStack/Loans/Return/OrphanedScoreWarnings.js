import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '@constants/routeNames';
import {useSyncEngine} from '@providers/AccountContext';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import UnreportedScoreBanner from '../Signing/UnreportedScoreBanner';
import {listUnreportedItems, moveScoreToIssueDraft} from './orphanedScores';

/** A banner for each orphaned Unserviceable score, which opens it as a pre-filled issue. */
const OrphanedScoreWarnings = () => {
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const items = useLocalQuery(listUnreportedItems) ?? [];
  const [openIssueForm] = useAsyncAction(async item => {
    await moveScoreToIssueDraft(database, item);
    navigation.navigate(ROUTES.REPORT_ISSUE, {assetId: item.asset.id});
  });

  return items.map(item => (
    <UnreportedScoreBanner
      key={`${item.draftKey}:${item.loanId}`}
      items={[item]}
      onReport={() => openIssueForm(item)}
    />
  ));
};

export default OrphanedScoreWarnings;
