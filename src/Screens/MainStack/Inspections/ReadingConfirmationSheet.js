import {useTranslation} from 'react-i18next';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import {formatDateTime} from '@utils/dates';
import {formatReading} from '@utils/describeSchedule';

/** @param props.reading the result of `findUnconfirmedReading`; `onSubmit` receives the note */
const ReadingConfirmationSheet = ({
  reading: {value, unit, flag},
  asset,
  timeZone,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const reading = formatReading(value, unit);
  const comparison = asset.meterReadAt
    ? t(`readingConfirmation.${flag}`, {
        reading,
        lastReading: formatReading(asset.meterReading, asset.meterUnit),
        when: formatDateTime(asset.meterReadAt, timeZone),
      })
    : t('readingConfirmation.impossible', {reading});
  return (
    <NoteSheet
      {...sheetProps}
      title={t('readingConfirmation.title')}
      message={t('readingConfirmation.message', {comparison})}
      label={t('readingConfirmation.note')}
      confirmLabel={t('readingConfirmation.confirm', {reading})}
      cancelLabel={t('readingConfirmation.change')}
    />
  );
};

export default ReadingConfirmationSheet;
