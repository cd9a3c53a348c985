import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useGetMergePreviewQuery} from '@api/categoriesApi';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import ErrorState from '@components/States/ErrorState';
import Skeleton from '@components/States/Skeleton';
import {useLookup} from '@providers/LookupProvider';

const MergePreview = ({sourceId, sourceName}) => {
  const {t} = useTranslation();
  const {targetCategoryId} = useFormikContext().values;
  const target = useLookup('category').byId[targetCategoryId];
  const {
    currentData: preview,
    error,
    refetch,
  } = useGetMergePreviewQuery(
    {id: sourceId, targetCategoryId},
    {skip: !target},
  );
  if (!target) {
    return null;
  }
  if (!preview) {
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton rowCount={2} />
    );
  }

  const effects = [
    {key: 'assets', icon: 'call-merge', count: preview.movedAssetCount},
    {
      key: 'schedules',
      icon: 'clipboard-check-outline',
      count: preview.affectedAssetCount,
    },
    {key: 'requirements', icon: 'certificate-outline'},
    preview.blockedAssetCount > 0 && {
      key: 'blocks',
      icon: 'cancel',
      fill: 'danger',
      count: preview.blockedAssetCount,
    },
    {key: 'removal', icon: 'trash-can-outline'},
  ].filter(Boolean);
  const names = {source: sourceName, target: target.name};
  return (
    <SectionCard title={t('mergeCategory.effectsTitle')}>
      {effects.map(({key, icon, fill, count}) => (
        <ListRow
          key={key}
          leading={<IconCircle icon={icon} fill={fill} />}
          title={t(`mergeCategory.effects.${key}`, {...names, count})}
          subtitle={t(`mergeCategory.effectHints.${key}`, names)}
        />
      ))}
    </SectionCard>
  );
};

export default MergePreview;
