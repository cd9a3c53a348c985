import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AssetSearchList from '@components/Assets/AssetSearchList';
import IconButton from '@components/Buttons/IconButton';
import IdentifyButton from '@components/Buttons/IdentifyButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {hasAssets} from '@sync/queries/assets';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import AssetListMenu from './AssetListMenu';

/** The route's optional parameter `filters` replaces the current filters whenever it changes. */
const AssetList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const isSupervisor = useHasRole('supervisor');
  const canIdentify = useLocalQuery(hasAssets);
  const requestedFilters = useRoute().params?.filters;
  const [filters, setFilters] = useState(requestedFilters ?? {});

  useEffect(() => {
    if (requestedFilters) {
      setFilters(requestedFilters);
    }
  }, [requestedFilters]);

  const actions = (
    <>
      {canIdentify && isTablet && <IdentifyButton isInHeader />}
      {isSupervisor && (
        <IconButton
          icon="plus"
          color="link"
          label={t('assetForm.addTitle')}
          onPress={() => navigation.navigate(ROUTES.ASSET_FORM)}
        />
      )}
      {isSupervisor && <AssetListMenu />}
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          leading="none"
          title={t('routes.Assets')}
          actions={actions}
        />
      }
      floatingButton={canIdentify && !isTablet && <IdentifyButton />}>
      <AssetSearchList
        filters={filters}
        onFiltersChange={setFilters}
        selectedId={selectedId}
        onSelect={onSelect}
        hasFloatingButton={!isTablet}
      />
    </ScreenLayout>
  );
};

export default AssetList;
