import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveCategoryMutation} from '@api/categoriesApi';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import LinkButton from '@components/Buttons/LinkButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import {ROUTES} from '@constants/routeNames';
import {differsFromCategory} from '@domain/categories';
import {useToast} from '@providers/ToastProvider';
import {listCategoryAssetSchedules} from '@sync/queries/categories';
import {listRecordsByIds} from '@sync/queries/records';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';

const FIRST_ROW_COUNT = 5;
const ADDED_ROW_COUNT = 25;

/** The assets whose schedules are not the defaults of `category`. */
const DifferingAssetsCard = ({category}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const resetSheet = useSheet();
  const [saveCategory] = useSaveCategoryMutation();
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  const assetIds = (
    useLocalQuery(listCategoryAssetSchedules, category.name) ?? []
  )
    .filter(asset => differsFromCategory(asset, category))
    .map(asset => asset.id);
  const shownAssets =
    useLocalQuery(listRecordsByIds, 'asset', assetIds.slice(0, rowCount)) ?? [];
  const count = assetIds.length;

  return (
    <>
      {count > 0 && (
        <SectionCard
          title={t('differingAssets.title', {count})}
          action={{
            label: t('differingAssets.reset'),
            onPress: resetSheet.openSheet,
          }}>
          {shownAssets.map(asset => (
            <ListRow
              key={asset.id}
              leading={<AssetThumbnail asset={asset} />}
              title={asset.name}
              subtitle={joinDetails(
                asset.assetTag,
                t('differingAssets.scheduleCount', {
                  count: asset.schedules.length,
                }),
              )}
              onPress={() =>
                navigation.navigate(ROUTES.ASSET_DETAIL, {id: asset.id})
              }
            />
          ))}
          {count > rowCount && (
            <LinkButton
              label={t('common.showMore')}
              onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
            />
          )}
        </SectionCard>
      )}
      <ConfirmSheet
        {...resetSheet.props}
        title={t('differingAssets.resetTitle', {name: category.name})}
        message={t('differingAssets.resetMessage', {count})}
        confirmLabel={t('differingAssets.confirm')}
        onConfirm={() =>
          saveCategory({id: category.id, resetsAssets: true}).unwrap()
        }
        onConfirmed={() => showSuccess(t('differingAssets.done'))}
      />
    </>
  );
};

export default DifferingAssetsCard;
