import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetDataRequestQuery} from '@api/privacyApi';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import SectionCard from '@components/Cards/SectionCard';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import PendingScreen from '@components/States/PendingScreen';
import {useCurrentUser} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import BorrowerLoansCard from '@screens/MainStack/Loans/BorrowerLoansCard';
import {listOpenLoans} from '@sync/queries/loans';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import DataRequestCard from './DataRequestCard';
import DataRequestFacts from './DataRequestFacts';
import DecisionSheets from './DecisionSheets';
import ErasureEffects from './ErasureEffects';
import ExportRow from './ExportRow';

const ACTIONS_BY_KIND = {
  erasure: ['decline', 'erase'],
  access: ['decline', 'complete'],
};
const BUTTON_VARIANTS = {
  withdraw: 'secondary',
  decline: 'secondary',
  complete: 'primary',
  erase: 'danger',
};

const LoadedDetail = ({request, user}) => {
  const {t} = useTranslation();
  const isOwnRequest = useCurrentUser().id === user.id;
  const openLoans = useLocalQuery(listOpenLoans, {borrowerUserId: user.id});
  const [activeAction, setActiveAction] = useState(null);
  const isOpen = request.status === 'open';
  const isOpenErasure = isOpen && request.kind === 'erasure';
  const loanWarning =
    isOpenErasure && openLoans?.length > 0 && t('errors.user_has_open_loans');
  const actions = isOwnRequest ? ['withdraw'] : ACTIONS_BY_KIND[request.kind];

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('dataRequest.title')} />}
      footer={
        isOpen &&
        actions.map(action => (
          <ActionButton
            key={action}
            label={t(`dataRequest.${action}.action`)}
            variant={BUTTON_VARIANTS[action]}
            disabledReason={action === 'erase' && loanWarning}
            onPress={() => setActiveAction(action)}
          />
        ))
      }>
      <ScrollContent>
        <DataRequestCard request={request} />
        {loanWarning && <Banner tone="warning" message={loanWarning} />}
        {loanWarning && !isOwnRequest && <BorrowerLoansCard userId={user.id} />}
        <DataRequestFacts request={request} />
        {isOwnRequest && request.status === 'declined' && (
          <Banner message={t('dataRequest.complaint')} />
        )}
        {!isOwnRequest && user.status !== 'erased' && (
          <SectionCard>
            <ExportRow
              title={t('dataRequest.export')}
              url={`/users/${user.id}/export`}
            />
          </SectionCard>
        )}
        {isOpenErasure && <ErasureEffects />}
      </ScrollContent>
      <DecisionSheets
        requestId={request.id}
        name={user.name}
        activeAction={activeAction}
        onClose={() => setActiveAction(null)}
      />
    </ScreenLayout>
  );
};

const DataRequestDetail = ({id}) => {
  const {t} = useTranslation();
  const {currentData: request, error, refetch} = useGetDataRequestQuery(id);
  const user = useLookup('user').byId[request?.userId];

  return user ? (
    <LoadedDetail request={request} user={user} />
  ) : (
    <PendingScreen
      title={t('dataRequest.title')}
      error={error}
      onRetry={refetch}
    />
  );
};

export default DataRequestDetail;
