import {useTranslation} from 'react-i18next';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';

/** A field and the column of the file that fills it. `columnIndex` is null for none. */
const ColumnRow = ({label, columns, columnIndex, onChange}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const options = columns.map(({header, example}, index) => ({
    value: index,
    label: header || t('imports.unnamedColumn', {number: index + 1}),
    hint: example,
  }));
  const selectedOption = options[columnIndex];

  return (
    <>
      <ListRow
        leading={
          selectedOption ? (
            <Icon name="check-circle" color="success" />
          ) : (
            <Icon name="minus-circle-outline" color="secondaryText" />
          )
        }
        title={label}
        subtitle={
          selectedOption
            ? joinDetails(`“${selectedOption.label}”`, selectedOption.hint)
            : t('imports.noColumn')
        }
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={t('imports.columnFor', {label})}
        options={[{value: null, label: t('imports.noColumn')}, ...options]}
        value={columnIndex}
        onChange={onChange}
      />
    </>
  );
};

export default ColumnRow;
