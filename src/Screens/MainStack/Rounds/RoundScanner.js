import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AssetPickerSheet from '@components/Assets/AssetPickerSheet';
import AssetRowList from '@components/Assets/AssetRowList';
import SectionCard from '@components/Cards/SectionCard';
import AssetScanner from '@components/Scanner/AssetScanner';
import {loadBlockFeedback} from '@components/Scanner/scanFeedback';
import {useAssetScanner} from '@components/Scanner/useAssetScanner';
import {ROUTES} from '@constants/routeNames';
import {listInspectionChoices} from '@domain/inspectionChoices';
import {isArchived, listRestrictions} from '@domain/restrictions';
import {useSyncEngine} from '@providers/AccountContext';
import {listInspectionDrafts} from '@sync/queries/inspections';
import {getCurrentTime} from '@utils/clock';
import {useSheet} from '@utils/Hooks/useSheet';

/** Resolves to the first template that "Start check" would offer. */
const chooseTemplateId = async (database, asset) => {
  const drafts = await listInspectionDrafts(database);
  const [{templateId}] = listInspectionChoices(asset, {
    restrictions: listRestrictions(asset, {at: getCurrentTime()}),
    startedTemplateIds: drafts
      .filter(draft => draft.assetId === asset.id)
      .map(draft => draft.checklist.templateId),
  });
  return templateId;
};

const RoundScanner = ({
  round: {scope, pending, inspections},
  isPaused,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {database} = useSyncEngine();
  const searchSheet = useSheet();

  const openInspection = params => {
    // A second label can be read before the first one's inspection has covered the camera.
    if (navigation.isFocused()) {
      navigation.navigate(ROUTES.RUN_INSPECTION, {...params, isInRound: true});
    }
  };

  const scanner = useAssetScanner(async asset => {
    const {id: assetId, assetTag} = asset;
    const isForAsset = inspection => inspection.assetId === assetId;
    const defaultParams = {
      assetId,
      templateId: await chooseTemplateId(database, asset),
    };
    const pendingInspection = pending.find(isForAsset);
    if (pendingInspection) {
      openInspection({...defaultParams, ...pendingInspection});
      return undefined;
    }
    const feedback = inspections.some(isForAsset)
      ? {title: t('round.alreadyChecked', {assetTag})}
      : {
          tone: 'warning',
          title: t('round.outside', {assetTag}),
          action: !isArchived(asset) && {
            label: t('round.checkAnyway'),
            onPress: () => {
              scanner.clearResult();
              openInspection(defaultParams);
            },
          },
        };
    return {...feedback, ...(await loadBlockFeedback(database, asset))};
  });

  return (
    <>
      <AssetScanner
        scanner={scanner}
        hint={t('round.hint')}
        isPaused={isPaused || searchSheet.props.isOpen}>
        {children}
        <SectionCard
          title={t('round.remaining', {count: pending.length})}
          action={{label: t('common.search'), onPress: searchSheet.openSheet}}>
          <AssetRowList
            assetIds={[...new Set(pending.map(({assetId}) => assetId))]}
            onSelect={scanner.selectAsset}
          />
        </SectionCard>
      </AssetScanner>
      <AssetPickerSheet
        {...searchSheet.props}
        initialFilters={{siteId: scope.siteId, category: scope.category}}
        onChange={scanner.selectAsset}
      />
    </>
  );
};

export default RoundScanner;
