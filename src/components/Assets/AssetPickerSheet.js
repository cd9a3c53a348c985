import {useTranslation} from 'react-i18next';
import Sheet from '@components/BottomSheets/Sheet';
import ActionButton from '@components/Buttons/ActionButton';
import AssetOptionList from './AssetOptionList';

/** An `AssetOptionList`, which takes the other props. Choosing the only asset of a single picker closes it. */
const AssetPickerSheet = ({isOpen, onClose, onChange, ...listProps}) => {
  const {t} = useTranslation();
  const isMultiple = Array.isArray(listProps.value);

  const changeValue = value => {
    onChange(value);
    if (!isMultiple) {
      onClose();
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('assetPicker.choose')}
      isScrollable={false}
      footer={
        isMultiple && (
          <ActionButton label={t('common.done')} onPress={onClose} />
        )
      }>
      <AssetOptionList {...listProps} onChange={changeValue} />
    </Sheet>
  );
};

export default AssetPickerSheet;
