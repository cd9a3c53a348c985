import {useTranslation} from 'react-i18next';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import EmptyState from './EmptyState';

const NoResults = ({onClear}) => {
  const {t} = useTranslation();
  useAnnouncement(t('states.noResults'));
  return (
    <EmptyState
      icon="magnify"
      title={t('states.noResults')}
      message={t('states.noResultsHint')}
      action={{
        label: t('filters.clearAll'),
        variant: 'secondary',
        onPress: onClear,
      }}
    />
  );
};

export default NoResults;
