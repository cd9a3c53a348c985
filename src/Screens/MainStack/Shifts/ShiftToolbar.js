import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import LinkButton from '@components/Buttons/LinkButton';
import FilterBar from '@components/Lists/FilterBar';
import AppText from '@components/Text/AppText';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useMembers} from '@utils/Hooks/useMembers';
import {buildRecordOptions} from '@utils/text';
import {addDays, formatWeek} from './weeks';

const ShiftToolbar = ({rota, onSelectDay, onChangeFilters}) => {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const {list, days, today, selectedDay, filters} = rota;
  const recordsByFilter = {
    siteId: useLookup('site').list,
    teamId: useLookup('team').list,
    userId: useMembers(),
  };
  const count = list.items?.filter(shift => days.includes(shift.day)).length;

  return (
    <View>
      <View style={styles.weekRow}>
        <AppText
          variant="section"
          role="heading"
          maxFontSizeMultiplier={1.3}
          style={styles.week}>
          {formatWeek(days)}
        </AppText>
        {!days.includes(today) && (
          <LinkButton
            label={t('shifts.goToToday')}
            onPress={() => onSelectDay(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          color="link"
          label={t('shifts.previousWeek')}
          onPress={() => onSelectDay(addDays(selectedDay, -7))}
        />
        <IconButton
          icon="chevron-right"
          color="link"
          label={t('shifts.nextWeek')}
          onPress={() => onSelectDay(addDays(selectedDay, 7))}
        />
      </View>
      {isSupervisor && (
        <FilterBar
          filters={filters}
          onChange={onChangeFilters}
          groups={Object.entries(recordsByFilter).map(([key, records]) => ({
            key,
            label: t(`shiftFields.${key}`),
            options: buildRecordOptions(records),
          }))}
          countLabel={count ? t('shifts.weekCount', {count}) : ''}
        />
      )}
    </View>
  );
};

export default ShiftToolbar;

const styles = StyleSheet.create({
  weekRow: {flexDirection: 'row', alignItems: 'center'},
  week: {flex: 1, marginRight: 8},
});
