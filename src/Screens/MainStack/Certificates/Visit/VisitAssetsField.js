import {useTranslation} from 'react-i18next';
import AssetPickerSheet from '@components/Assets/AssetPickerSheet';
import {usePickByCamera} from '@components/Assets/pickRequests';
import ActionButton from '@components/Buttons/ActionButton';
import PickerField from '@components/Forms/PickerField';
import {MAX_VISIT_ASSET_COUNT} from '@domain/certificates';
import {useSheet} from '@utils/Hooks/useSheet';

/** Shows only the count, because `VisitResults` lists the assets. */
const VisitAssetsField = ({value, onChange, ...fieldProps}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const pickByCamera = usePickByCamera({
    assetIds: value,
    maxCount: MAX_VISIT_ASSET_COUNT,
    onPicked: onChange,
  });
  return (
    <>
      <PickerField
        {...fieldProps}
        text={value.length > 0 ? t('assets.count', {count: value.length}) : ''}
        placeholder={t('common.choose')}
        onPress={sheet.openSheet}
      />
      <ActionButton
        variant="secondary"
        icon="qrcode-scan"
        label={t('scanner.scan')}
        onPress={pickByCamera}
      />
      <AssetPickerSheet
        {...sheet.props}
        value={value}
        maxCount={MAX_VISIT_ASSET_COUNT}
        onChange={onChange}
      />
    </>
  );
};

export default VisitAssetsField;
