import {useTranslation} from 'react-i18next';
import {useAcceptReadingMutation} from '@api/inspectionsApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import RadioListField from '@components/Forms/RadioListField';
import {isEarlier} from '@domain/timestamps';
import {useHasRole} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {formatReading} from '@utils/describeSchedule';
import {useSheet, useSheetState} from '@utils/Hooks/useSheet';

const ACCEPTANCES = ['correction', 'replacement'];

/** A meter reading that was lower or implausibly high, which a Supervisor can accept. */
const FlaggedReadingCard = ({inspection, asset}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const [acceptReading] = useAcceptReadingMutation();
  const sheet = useSheet();
  const [acceptance, setAcceptance] = useSheetState(
    sheet.props.isOpen,
    ACCEPTANCES[0],
  );
  const {id, previousMeterReading, meterUnit, readingAcceptance} = inspection;
  const reading = formatReading(inspection.meterReading, meterUnit);
  const isSuperseded = isEarlier(inspection.checkedAt, asset?.meterReadAt);
  const state = readingAcceptance ?? (isSuperseded ? 'superseded' : 'unused');

  const submitAcceptance = async () => {
    await acceptReading({id, acceptance}).unwrap();
    showSuccess(t('flaggedReading.accepted', {reading}));
  };

  return (
    <>
      <SectionCard
        title={t('flaggedReading.title')}
        action={
          isSupervisor &&
          state === 'unused' && {
            label: t('flaggedReading.accept'),
            onPress: sheet.openSheet,
          }
        }>
        <DetailRow label={t('flaggedReading.entered')} value={reading} />
        {previousMeterReading !== null && (
          <DetailRow
            label={t('flaggedReading.previous')}
            value={formatReading(previousMeterReading, meterUnit)}
          />
        )}
        <DetailRow
          label={t('assetFields.status')}
          value={t(`flaggedReading.states.${state}`)}
        />
      </SectionCard>
      <ConfirmSheet
        {...sheet.props}
        title={t('flaggedReading.acceptTitle', {reading})}
        message={t('flaggedReading.acceptMessage', {
          name: asset?.name,
          assetTag: asset?.assetTag,
        })}
        confirmLabel={t('flaggedReading.confirm')}
        onConfirm={submitAcceptance}>
        <RadioListField
          groupLabel={t('flaggedReading.reason')}
          options={ACCEPTANCES.map(value => ({
            value,
            label: t(`flaggedReading.${value}.label`),
            hint: t(`flaggedReading.${value}.hint`),
          }))}
          value={acceptance}
          onChange={setAcceptance}
        />
      </ConfirmSheet>
    </>
  );
};

export default FlaggedReadingCard;
