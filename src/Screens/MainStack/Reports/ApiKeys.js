import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useListApiKeysInfiniteQuery,
  useRevokeApiKeyMutation,
} from '@api/apiKeysApi';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {useToast} from '@providers/ToastProvider';
import {useServerList} from '@utils/Hooks/useLists';
import {useSheet} from '@utils/Hooks/useSheet';
import ApiKeyCard from './ApiKeyCard';
import {API_KEY_FORM_ROUTE} from './routeNames';

const ApiKeys = ({navigation}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const list = useServerList(useListApiKeysInfiniteQuery());
  const [revokeApiKey] = useRevokeApiKeyMutation();
  const revocationSheet = useSheet();
  const [selectedKey, setSelectedKey] = useState(null);
  const addAction = {
    label: t('apiKeys.add'),
    onPress: () => navigation.navigate(API_KEY_FORM_ROUTE),
  };

  const confirmRevocation = apiKey => {
    setSelectedKey(apiKey);
    revocationSheet.openSheet();
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.ApiKeys')}
          actions={<IconButton icon="plus" color="link" {...addAction} />}
        />
      }>
      <PagedList
        list={list}
        header={
          list.items?.length > 0 ? (
            <Banner message={t('apiKeys.notice')} />
          ) : undefined
        }
        renderItem={apiKey => (
          <ApiKeyCard
            apiKey={apiKey}
            onRevoke={() => confirmRevocation(apiKey)}
          />
        )}
        emptyState={
          <EmptyState
            icon="key-outline"
            title={t('apiKeys.emptyTitle')}
            message={t('apiKeys.emptyMessage')}
            action={{...addAction, label: t('apiKeys.addFirst')}}
          />
        }
      />
      <ConfirmSheet
        {...revocationSheet.props}
        isDestructive
        title={t('apiKeys.revokeTitle', {name: selectedKey?.name})}
        message={t('apiKeys.revokeMessage')}
        confirmLabel={t('apiKeys.revokeConfirm')}
        onConfirm={() => revokeApiKey(selectedKey.id).unwrap()}
        onConfirmed={() => showSuccess(t('apiKeys.revoked'))}
      />
    </ScreenLayout>
  );
};

export default ApiKeys;
