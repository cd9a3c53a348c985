import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';

const NoResults = ({onClear}) => {
  const {t} = useTranslation();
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
