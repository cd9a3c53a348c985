import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {describeLatestValue, isReplacement} from './auditChanges';
import AuditEntryFooter from './AuditEntryFooter';
import {getEntityIcon} from './auditKinds';

const MAX_CHANGE_COUNT = 3;

const AuditEntryListItem = ({entry, onPress}) => {
  const {t} = useTranslation();
  const replacements = entry.changes.filter(isReplacement);
  return (
    <Card style={styles.card} onPress={onPress}>
      <IconCircle icon={getEntityIcon(entry.entity)} />
      <View style={styles.texts}>
        <AppText variant="label">{entry.sentence}</AppText>
        {replacements.slice(0, MAX_CHANGE_COUNT).map(change => (
          <AppText key={change.label} variant="secondary" numberOfLines={2}>
            {t('audit.changedFrom', {
              label: change.label,
              before: change.before,
            })}
            <AppText variant="emphasis">{describeLatestValue(change)}</AppText>
          </AppText>
        ))}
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
