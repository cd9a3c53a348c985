import {useTranslation} from 'react-i18next';
import EmptyState from '@components/States/EmptyState';

const NoTemplateItems = () => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="playlist-plus"
      title={t('templateEditor.noItems')}
      message={t('templateEditor.noItemsHint')}
    />
  );
};

export default NoTemplateItems;
