import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import Sheet from '@components/BottomSheets/Sheet';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import AppText from '@components/Text/AppText';
import {useRecordOpener} from '@navigations/RouteTableContext';
import {describeLatestValue, describePreviousValue} from './auditChanges';
import AuditEntryFooter from './AuditEntryFooter';

const EntryDetails = ({entry}) => {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="label">{entry.sentence}</AppText>
        <AuditEntryFooter entry={entry} />
      </View>
      {entry.isErased && <Banner icon="eraser" message={t('audit.erased')} />}
      {entry.changes.length > 0 && (
        <SectionCard>
          {entry.changes.map(change => (
            <DetailRow
              key={change.label}
              label={change.label}
              value={
                describePreviousValue(change) + describeLatestValue(change)
              }
            />
          ))}
        </SectionCard>
      )}
    </>
  );
};

/** @param [props.openRecordId] the record that is already on screen, which needs no link */
const AuditEntrySheet = ({entry, openRecordId, ...sheetProps}) => {
  const {t} = useTranslation();
  const getRecordOpener = useRecordOpener();
  const openRecord = getRecordOpener(entry.entity, entry.entityId);
  const title = t('audit.entry', {sequence: entry.sequence});
  // The organisation's own screen is the audit trail.
  const isOnScreen =
    entry.entityId === openRecordId || entry.entity === 'organisation';
  return openRecord && !isOnScreen ? (
    <ConfirmSheet
      {...sheetProps}
      title={title}
      confirmLabel={t('audit.openRecord')}
      cancelLabel={t('common.done')}
      onConfirmed={openRecord}>
      <EntryDetails entry={entry} />
    </ConfirmSheet>
  ) : (
    <Sheet {...sheetProps} title={title}>
      <EntryDetails entry={entry} />
    </Sheet>
  );
};

export default AuditEntrySheet;

const styles = StyleSheet.create({summary: {gap: 4}});
