import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import AssetListItem from '@components/Cards/AssetListItem';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import PagedList from '@components/Lists/PagedList';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import {listRecordsByIds} from '@sync/queries/records';
import {useLocalList} from '@utils/Hooks/useLists';

const listGroupAssets = (database, assetIds, limit) =>
  listRecordsByIds(database, 'asset', assetIds.slice(0, limit));

/** The assets of one row of the due list. */
const CertificateGroup = ({route, navigation}) => {
  const {assetIds = [], certificateTypeId} = route.params;
  const {t} = useTranslation();
  const list = useLocalList(listGroupAssets, assetIds);
  const type = useLookup('certificateType').byId[certificateTypeId];
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('expiries.assetCount', {count: assetIds.length})}
          subtitle={type?.name}
        />
      }
      footer={
        <ActionButton
          label={t('expiries.certificate.mainAction')}
          onPress={() =>
            navigation.replace(ROUTES.EXAMINER_VISIT, {
              assetIds,
              certificateTypeId,
            })
          }
        />
      }>
      <PagedList
        list={list}
        renderItem={asset => (
          <AssetListItem
            asset={asset}
            onSelect={id => navigation.navigate(ROUTES.ASSET_DETAIL, {id})}
          />
        )}
      />
    </ScreenLayout>
  );
};

export default CertificateGroup;
