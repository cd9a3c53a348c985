import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import AppText from '@components/Text/AppText';
import {useAssetNames} from '@utils/Hooks/useAssetNames';

/** The prompt of `useDraftExit`. It names `assetIds`, because a link can open it over another asset's screen. */
const DraftExitSheet = ({assetIds, findings, ...sheetProps}) => {
  const {t} = useTranslation();
  const assetNames = useAssetNames(assetIds);
  const blockedNames = useAssetNames(findings.map(finding => finding.assetId));
  return (
    <MenuSheet {...sheetProps}>
      {Boolean(assetNames) && (
        <AppText color="secondaryText">{assetNames}</AppText>
      )}
      {Boolean(blockedNames) && (
        <Banner
          tone="danger"
          message={t('findings.exitWarning', {names: blockedNames})}
        />
      )}
    </MenuSheet>
  );
};

export default DraftExitSheet;
