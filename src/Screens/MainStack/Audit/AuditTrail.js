import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PeriodField from '@components/Forms/PeriodField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import FilterBar from '@components/Lists/FilterBar';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {getPresetPeriod} from '@utils/periods';
import {buildRecordOptions} from '@utils/text';
import AuditEntryList from './AuditEntryList';
import {AUDIT_KINDS, buildKindParams} from './auditKinds';
import VerificationCard from './VerificationCard';

const AuditTrail = () => {
  const {t} = useTranslation();
  const users = useLookup('user').list;
  const [period, setPeriod] = useState(() => getPresetPeriod('last30Days'));
  const [filters, setFilters] = useState({});
  const kindOptions = Object.keys(AUDIT_KINDS).map(kind => ({
    value: kind,
    label: t(`audit.kinds.${kind}`),
  }));
  const groups = [
    {key: 'kind', label: t('audit.kind'), options: kindOptions},
    {
      key: 'actorId',
      label: t('audit.person'),
      options: buildRecordOptions(users),
    },
  ];

  return (
    <ScreenLayout header={<ScreenHeader title={t('routes.AuditTrail')} />}>
      <AuditEntryList
        params={{
          ...period,
          ...buildKindParams(filters.kind),
          actorId: filters.actorId,
        }}
        emptyMessage={t('audit.noneInPeriod')}
        header={
          <View>
            <VerificationCard />
            <PeriodField
              style={styles.period}
              value={period}
              onChange={setPeriod}
            />
            <FilterBar
              filters={filters}
              groups={groups}
              onChange={setFilters}
            />
          </View>
        }
      />
    </ScreenLayout>
  );
};

export default AuditTrail;

const styles = StyleSheet.create({period: {marginTop: GAP, marginBottom: 6}});
