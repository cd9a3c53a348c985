import {useTranslation} from 'react-i18next';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import SwitchRow from '@components/Forms/SwitchRow';

// The grids of the server's `labels/layouts.py`.
const GRIDS_BY_SIZE = {
  standard: {columnCount: 3, rowCount: 7},
  small: {columnCount: 5, rowCount: 13},
};

/** @param {{size: string, startPosition: number}} props.options */
const SheetOptionsSection = ({options, onChange}) => {
  const {t} = useTranslation();
  const {columnCount, rowCount} = GRIDS_BY_SIZE[options.size];
  const isPartlyUsed = options.startPosition > 1;
  const setStartPosition = startPosition =>
    onChange({...options, startPosition});

  return (
    <FormSection title={t('labels.sheet')} hint={t('labels.sheetHint')}>
      <RadioListField
        groupLabel={t('labels.sheet')}
        options={Object.keys(GRIDS_BY_SIZE).map(size => ({
          value: size,
          label: t(`labels.sizes.${size}`),
          hint: t(`labels.sizeHints.${size}`),
        }))}
        value={options.size}
        onChange={size => onChange({size, startPosition: 1})}
      />
      <SwitchRow
        label={t('labels.partlyUsed')}
        value={isPartlyUsed}
        onChange={isOn => setStartPosition(isOn ? 2 : 1)}
      />
      {isPartlyUsed && (
        <ChoiceButtons
          label={t('labels.startPosition')}
          columnCount={columnCount}
          options={Array.from({length: columnCount * rowCount}, (_, index) => ({
            value: index + 1,
            label: String(index + 1),
          }))}
          value={options.startPosition}
          onChange={setStartPosition}
        />
      )}
    </FormSection>
  );
};

export default SheetOptionsSection;
