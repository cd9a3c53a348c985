import {useTranslation} from 'react-i18next';
import PickerField from '@components/Forms/PickerField';
import {useSheet} from '@utils/Hooks/useSheet';
import AssetSelectionSheet from './AssetSelectionSheet';

const VisitAssetsField = ({value, onChange, ...fieldProps}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <PickerField
        {...fieldProps}
        text={value.length > 0 ? t('assets.count', {count: value.length}) : ''}
        placeholder={t('common.choose')}
        onPress={sheet.openSheet}
      />
      <AssetSelectionSheet {...sheet.props} value={value} onChange={onChange} />
    </>
  );
};

export default VisitAssetsField;
