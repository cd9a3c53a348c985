import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {ROUTES} from '@constants/routeNames';
import AssetDetail from './AssetDetail';
import AssetList from './AssetList';

const Assets = () => {
  const {t} = useTranslation();
  return (
    <SplitView
      ListPane={AssetList}
      DetailPane={AssetDetail}
      detailRoute={ROUTES.ASSET_DETAIL}
      placeholder={{
        icon: 'toolbox-outline',
        title: t('assets.select'),
        message: t('assets.selectHint'),
      }}
    />
  );
};

export default Assets;
