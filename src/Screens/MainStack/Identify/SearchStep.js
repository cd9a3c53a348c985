import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AssetSearchList from '@components/Assets/AssetSearchList';
import Banner from '@components/Banners/Banner';
import IdentifyLayout from './IdentifyLayout';

const FALLBACK_ICONS = {
  noMatch: 'image-search-outline',
  offline: 'camera-off-outline',
  timeout: 'timer-sand',
  failed: 'alert-outline',
};

const SearchStep = ({fallbackReason, headerAction, onSelect}) => {
  const {t} = useTranslation();
  const [filters, setFilters] = useState({});
  const notice = fallbackReason && (
    <Banner
      icon={FALLBACK_ICONS[fallbackReason]}
      title={t(`identify.fallback.${fallbackReason}`)}
      message={t('identify.fallbackHint')}
    />
  );
  return (
    <IdentifyLayout title={t('identify.search')} headerAction={headerAction}>
      <AssetSearchList
        filters={filters}
        onFiltersChange={setFilters}
        notice={notice}
        onSelect={onSelect}
      />
    </IdentifyLayout>
  );
};

export default SearchStep;
