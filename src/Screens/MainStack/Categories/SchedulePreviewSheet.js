import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import SwitchRow from '@components/Forms/SwitchRow';
import {useSheetState} from '@utils/Hooks/useSheet';

/** `onConfirm` receives `{resetsAssets}`. */
const SchedulePreviewSheet = ({preview, onConfirm, ...sheetProps}) => {
  const {t} = useTranslation();
  const [resetsAssets, setResetsAssets] = useSheetState(
    sheetProps.isOpen,
    false,
  );
  const {affectedAssetCount, differingAssetCount, resetAssetCount} = preview;
  const count = resetsAssets ? resetAssetCount : affectedAssetCount;
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('schedulePreview.title', {count})}
      message={t(
        count > 0 ? 'schedulePreview.message' : 'schedulePreview.newAssetsOnly',
      )}
      confirmLabel={t('schedulePreview.confirm')}
      cancelLabel={t('forms.keepEditing')}
      onConfirm={() => onConfirm({resetsAssets})}>
      {differingAssetCount > 0 && (
        <SwitchRow
          label={t('schedulePreview.reset', {count: differingAssetCount})}
          hint={t('schedulePreview.resetHint')}
          value={resetsAssets}
          onChange={setResetsAssets}
        />
      )}
    </ConfirmSheet>
  );
};

export default SchedulePreviewSheet;
