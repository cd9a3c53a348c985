import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import FieldFrame from '@components/Forms/FieldFrame';
import {removeId} from '@domain/assetSelection';
import {useSheet} from '@utils/Hooks/useSheet';
import AssetPickerSheet from './AssetPickerSheet';
import AssetRowList from './AssetRowList';
import {usePickByCamera} from './pickRequests';

/** See `AssetOptionList` for `value`, `isForLoan` and `maxCount`. */
const AssetPickerField = ({
  value,
  onChange,
  isForLoan,
  maxCount,
  ...frameProps
}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const isMultiple = Array.isArray(value);
  const pickByCamera = usePickByCamera({
    assetIds: isMultiple ? value : undefined,
    isForLoan,
    maxCount,
    onPicked: onChange,
  });

  return (
    <FieldFrame {...frameProps}>
      <AssetRowList
        assetIds={[value].flat().filter(Boolean)}
        onRemove={assetId =>
          onChange(isMultiple ? removeId(value, assetId) : '')
        }
      />
      {(isMultiple || !value) && (
        <View style={styles.buttons}>
          <ActionButton
            variant="secondary"
            icon="magnify"
            label={t('assetPicker.choose')}
            style={styles.button}
            onPress={sheet.openSheet}
          />
          <ActionButton
            variant="secondary"
            icon="qrcode-scan"
            label={t('scanner.scan')}
            style={styles.button}
            onPress={pickByCamera}
          />
        </View>
      )}
      <AssetPickerSheet
        {...sheet.props}
        value={value}
        isForLoan={isForLoan}
        maxCount={maxCount}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

export default AssetPickerField;

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {flexGrow: 1, maxWidth: '100%'},
});
