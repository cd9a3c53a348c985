import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLinkBarcodeMutation} from '@api/recognitionApi';
import AssetOptionList from '@components/Assets/AssetOptionList';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {AppError} from '@utils/AppError';

/** Adds `code` to the barcodes of the asset that the user chooses. `onLinked` receives that asset's id. */
const LinkCodeSheet = ({code, onLinked, ...sheetProps}) => {
  const {t} = useTranslation();
  const [linkBarcode] = useLinkBarcodeMutation();
  const [selection, setSelection] = useState({});
  const assetId = selection.code === code ? selection.assetId : undefined;

  const linkToSelectedAsset = () => {
    if (!assetId) {
      throw new AppError('asset_not_selected', 'No asset is selected.');
    }
    return linkBarcode({assetId, barcode: code}).unwrap();
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      isScrollable={false}
      title={t('scanner.linkTitle')}
      confirmLabel={t('scanner.confirmLink')}
      onConfirm={linkToSelectedAsset}
      onConfirmed={() => onLinked(assetId)}>
      <AssetOptionList
        value={assetId}
        onChange={id => setSelection({code, assetId: id})}
      />
    </ConfirmSheet>
  );
};

export default LinkCodeSheet;
