import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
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
import SelectionBar from './Bulk/SelectionBar';
import {TableSearch} from './Register/RegisterFilters';
import RegisterRows from './Register/RegisterRows';
import SortButton from './Register/SortButton';
import {useRegister} from './Register/useRegister';
import {useSelection} from './Register/useSelection';
import {useTableColumns} from './Register/useTableColumns';

const AssetList = ({selectedId: openId, onSelect: onOpen}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const isSupervisor = useHasRole('supervisor');
  const isEmpty = useLocalQuery(hasAssets) === false;
  const register = useRegister();
  const selection = useSelection(register.queryFilters);
  const {columns: fittedColumns, sortKeys} = useTableColumns();
  const columns = openId ? null : fittedColumns;
  const canSortByHeadings = sortKeys.every(sortKey =>
    columns?.some(({key}) => key === sortKey),
  );
  // No bulk action applies to an archived asset.
  const canSelect =
    isSupervisor && !isEmpty && register.filters.status !== 'archived';
  const isSelecting = canSelect && selection.isActive;
  const hasFloatingButton = !isEmpty && !isTablet && !isSelecting;

  const actions = (
    <>
      {!isEmpty && (
        <>
          {columns && <TableSearch register={register} />}
          {!canSortByHeadings && (
            <SortButton sortKeys={sortKeys} register={register} />
          )}
          {isTablet && <IdentifyButton isInHeader />}
        </>
      )}
      {isSupervisor && (
        <>
          <IconButton
            icon="plus"
            color="link"
            label={t('assetForm.addTitle')}
            onPress={() => navigation.navigate(ROUTES.ASSET_FORM)}
          />
          <AssetListMenu
            onStartSelection={canSelect && selection.startSelection}
          />
        </>
      )}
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
      floatingButton={hasFloatingButton && <IdentifyButton />}>
      <RegisterRows
        register={register}
        columns={columns}
        sortKeys={sortKeys}
        selection={canSelect ? selection : undefined}
        openId={openId}
        onOpen={onOpen}
        hasFilters={!isEmpty}
        hasFloatingButton={hasFloatingButton}
      />
      {isSelecting && (
        <SelectionBar
          selection={selection}
          queryFilters={register.queryFilters}
          isWide={Boolean(columns)}
        />
      )}
    </ScreenLayout>
  );
};

export default AssetList;
