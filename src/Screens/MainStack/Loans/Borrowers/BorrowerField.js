import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import SelectField from '@components/Forms/SelectField';
import {useSheet} from '@utils/Hooks/useSheet';
import NewBorrowerSheet from './NewBorrowerSheet';
import {useBorrowerOptions} from './useBorrowerOptions';

/** Selects who borrows `assets`, or adds an outside borrower. `value` is a user id. */
const BorrowerField = ({assets, ...fieldProps}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const options = useBorrowerOptions(assets);

  return (
    <View>
      <SelectField
        label={t('loans.borrower')}
        isRequired
        options={options}
        {...fieldProps}
      />
      <LinkButton
        label={t('borrower.add')}
        align="left"
        style={styles.addButton}
        onPress={sheet.openSheet}
      />
      <NewBorrowerSheet {...sheet.props} onSelect={fieldProps.onChange} />
    </View>
  );
};

export default BorrowerField;

const styles = StyleSheet.create({
  addButton: {alignSelf: 'flex-start', marginBottom: -8},
});
