import {useTranslation} from 'react-i18next';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails, joinLines} from '@utils/text';
import {CUSTOM_FIELD, IGNORED_FIELD} from './columnChoices';

const MATCHED_ICON = {name: 'check-circle', color: 'success'};
const ICONS_BY_FIELD = {
  [CUSTOM_FIELD]: {name: 'text-box-plus-outline', color: 'link'},
  [IGNORED_FIELD]: {name: 'minus-circle-outline', color: 'secondaryText'},
};

/** A column of the file, and the field that it fills. */
const ColumnRow = ({label, column, field, fieldOptions, onChange}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const fieldLabel = fieldOptions.find(({value}) => value === field)?.label;

  return (
    <>
      <ListRow
        leading={<Icon {...(ICONS_BY_FIELD[field] ?? MATCHED_ICON)} />}
        title={label}
        subtitle={joinLines(
          joinDetails(fieldLabel, column.example && `“${column.example}”`),
          column.isPersonal &&
            field in ICONS_BY_FIELD &&
            t(`imports.personalColumn.${field}`),
        )}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={t('imports.fieldFor', {label})}
        options={fieldOptions}
        value={field}
        onChange={onChange}
      />
    </>
  );
};

export default ColumnRow;
