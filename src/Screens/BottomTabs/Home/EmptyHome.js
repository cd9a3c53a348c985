import {useTranslation} from 'react-i18next';
import EmptyState from '@components/States/EmptyState';
import FirstSyncGate from '@components/States/FirstSyncGate';
import {useHasRole} from '@providers/AccountContext';
import NoAssets from '@screens/MainStack/Assets/NoAssets';

const EmptyHome = () => {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  return (
    <FirstSyncGate>
      {isSupervisor ? (
        <NoAssets />
      ) : (
        <EmptyState
          icon="clipboard-check-outline"
          title={t('home.noChecks')}
          message={t('home.noChecksHint')}
        />
      )}
    </FirstSyncGate>
  );
};

export default EmptyHome;
