import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import FormField from '@components/Forms/FormField';
import {CODE_INPUT} from '@components/TextInput/keyboards';
import {useSheet} from '@utils/Hooks/useSheet';
import BarcodeScanSheet from './BarcodeScanSheet';
import RemovableRow from './RemovableRow';

/** The server enforces the same limits. */
const MAX_BARCODE_COUNT = 10;
const MAX_BARCODE_LENGTH = 500;

const BarcodeList = () => {
  const {t} = useTranslation();
  const scanSheet = useSheet();
  const [{value: barcodes}, , {setValue}] = useField('barcodes');
  const removeBarcode = removedIndex =>
    setValue(barcodes.filter((_barcode, index) => index !== removedIndex));

  return (
    <>
      {barcodes.map((_barcode, index) => (
        <RemovableRow
          key={index}
          removeLabel={t('assetBarcodes.remove', {number: index + 1})}
          onRemove={() => removeBarcode(index)}>
          <FormField
            name={`barcodes.${index}`}
            label={t('assetBarcodes.label', {number: index + 1})}
            maxLength={MAX_BARCODE_LENGTH}
            {...CODE_INPUT}
          />
        </RemovableRow>
      ))}
      {barcodes.length < MAX_BARCODE_COUNT && (
        <View style={styles.actions}>
          <LinkButton
            label={t('scanner.scanBarcode')}
            onPress={scanSheet.openSheet}
          />
          <LinkButton
            label={t('assetBarcodes.add')}
            onPress={() => setValue([...barcodes, ''])}
          />
        </View>
      )}
      <BarcodeScanSheet
        {...scanSheet.props}
        onScan={code => setValue([...new Set([...barcodes, code])])}
      />
    </>
  );
};

export default BarcodeList;

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 24},
});
