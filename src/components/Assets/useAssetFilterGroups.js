import {useTranslation} from 'react-i18next';
import {ASSET_STATUSES, READINESS_VALUES} from '@domain/restrictions';
import {useLookup} from '@providers/LookupProvider';
import {listCategories} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';

/** Returns the `groups` of a `FilterBar` over assets. */
export const useAssetFilterGroups = () => {
  const {t} = useTranslation();
  const sites = useLookup('site').list;
  const categories = useLocalQuery(listCategories) ?? [];
  return [
    {
      key: 'readiness',
      label: t('assetFields.readiness'),
      options: READINESS_VALUES.map(value => ({
        value,
        label: t(`readiness.${value}`),
      })),
    },
    {
      key: 'status',
      label: t('assetFields.status'),
      options: ASSET_STATUSES.map(value => ({
        value,
        label: t(`assetStatus.${value}`),
      })),
    },
    {
      key: 'siteId',
      label: t('assetFields.site'),
      options: buildRecordOptions(sites),
    },
    {
      key: 'category',
      label: t('assetFields.category'),
      options: categories.map(value => ({value, label: value})),
    },
  ];
};
