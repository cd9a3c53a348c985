import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {
  buildChangePreview,
  describeLatestValue,
  describePreviousValue,
} from './auditChanges';
import AuditEntryFooter from './AuditEntryFooter';
import {getEntityIcon} from './auditKinds';

const AuditEntryListItem = ({entry, onPress}) => {
  const {t} = useTranslation();
  const {changes, omittedCount} = buildChangePreview(entry);
  return (
    <Card style={styles.card} onPress={onPress}>
      <IconCircle icon={getEntityIcon(entry.entity)} />
      <View style={styles.texts}>
        <AppText variant="label">{entry.sentence}</AppText>
        {changes.map(change => (
          <AppText key={change.label} variant="secondary" numberOfLines={2}>
            {`${change.label}: ${describePreviousValue(change)}`}
            <AppText variant="emphasis">{describeLatestValue(change)}</AppText>
          </AppText>
        ))}
        {omittedCount > 0 && (
          <AppText variant="secondary" color="link">
            {t('audit.moreChanges', {count: omittedCount})}
          </AppText>
        )}
        {entry.isErased && (
          <AppText variant="secondary">{t('audit.erased')}</AppText>
        )}
        <AuditEntryFooter entry={entry} />
      </View>
    </Card>
  );
};

export default AuditEntryListItem;

const styles = StyleSheet.create({
  card: {flexDirection: 'row'},
  texts: {flex: 1, gap: 4},
});
