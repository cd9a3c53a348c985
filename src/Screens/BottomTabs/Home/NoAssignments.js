import {useTranslation} from 'react-i18next';
import EmptyState from '@components/States/EmptyState';

const NoAssignments = () => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('home.noChecks')}
      message={t('home.noChecksHint')}
    />
  );
};

export default NoAssignments;
