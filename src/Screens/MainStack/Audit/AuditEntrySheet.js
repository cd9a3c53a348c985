import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import AppText from '@components/Text/AppText';
import {useRecordOpener} from '@navigations/RouteTableContext';
import {formatDateTime} from '@utils/dates';
import AuditChange from './AuditChange';

/** @param [props.openRecordId] the record that is already on screen, which needs no link */
const AuditEntrySheet = ({entry, openRecordId, ...sheetProps}) => {
  const {t} = useTranslation();
  const openRecord = useRecordOpener()(entry.entity, entry.entityId);
  const openAction = openRecord &&
    entry.entityId !== openRecordId && {
      icon: 'open-in-new',
      label: t('audit.openRecord'),
      onPress: openRecord,
    };
  return (
    <MenuSheet
      {...sheetProps}
      title={t('audit.entry', {sequence: entry.sequence})}
      actions={[openAction]}>
      <View>
        <AppText variant="label">{entry.sentence}</AppText>
        <AppText variant="secondary">
          {formatDateTime(entry.at, entry.timeZone)}
        </AppText>
      </View>
      {entry.isErased && <Banner icon="eraser" message={t('audit.erased')} />}
      <View style={styles.changes}>
        {entry.changes.map(change => (
          <AuditChange key={change.label} change={change} />
        ))}
      </View>
    </MenuSheet>
  );
};

export default AuditEntrySheet;

const styles = StyleSheet.create({changes: {gap: 6}});
