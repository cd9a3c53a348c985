import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {useCurrentUser} from '@providers/AccountContext';
import {listOpenLoanRequests} from '@sync/queries/loans';
import {useLocalQuery, useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {getRequestState} from '@domain/loanRules';
import {LOAN_ROUTES} from '../routeNames';

const ApprovedRequestRow = ({loanRequest: {id, assetId}}) => {
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', assetId);
  return asset ? (
    <ListRow
      leading={<AssetThumbnail asset={asset} />}
      title={asset.name}
      subtitle={asset.assetTag}
      badge={<ReadinessBadge asset={asset} />}
      onPress={() => navigation.navigate(LOAN_ROUTES.LOAN_REQUEST_RECORD, {id})}
    />
  ) : null;
};

/** The user's own approved requests that are not yet collected. Renders nothing if there are none. */
const ApprovedRequestsCard = () => {
  const {t} = useTranslation();
  const borrowerUserId = useCurrentUser().id;
  const openRequests =
    useLocalQuery(listOpenLoanRequests, {borrowerUserId}) ?? [];
  const approvedRequests = openRequests.filter(
    loanRequest => getRequestState(loanRequest) === 'approved',
  );

  return approvedRequests.length === 0 ? null : (
    <SectionCard title={t('home.approvedRequests')}>
      {approvedRequests.map(loanRequest => (
        <ApprovedRequestRow key={loanRequest.id} loanRequest={loanRequest} />
      ))}
    </SectionCard>
  );
};

export default ApprovedRequestsCard;
