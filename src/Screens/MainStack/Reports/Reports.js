import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import PeriodField from '@components/Forms/PeriodField';
import SiteFilterField from '@components/Forms/SiteFilterField';
import ScreenHeader from '@components/Header/ScreenHeader';
import IconCircle from '@components/Icons/IconCircle';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import TwoColumns from '@components/Layout/TwoColumns';
import {useFontScale} from '@components/Text/useFontScale';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {getPresetPeriod} from '@utils/periods';
import ReportStatusBanner from './ReportStatusBanner';
import ReportTypeField from './ReportTypeField';
import {REPORT_TYPES} from './reportTypes';
import {API_KEYS_ROUTE} from './routeNames';
import {useReportExport} from './useReportExport';

// In a shorter window, a status fixed above the buttons would cover most of the form.
const MIN_HEIGHT_WITH_FIXED_STATUS = 660;
const FORMATS = ['csv', 'xlsx', 'pdf'];
// With a fixed basis, the spinner in one button does not wrap the row.
const BUTTON_BASIS = 96;

/** `route.params.type` preselects a report. */
const Reports = ({navigation, route}) => {
  const {t} = useTranslation();
  const isAdmin = useHasRole('admin');
  const [type, setType] = useState(route.params?.type ?? 'inspections');
  const [chosenPeriod, setChosenPeriod] = useState(() =>
    getPresetPeriod('last30Days'),
  );
  const [siteId, setSiteId] = useState(null);
  const site = useLookup('site').byId[siteId];
  const {hasPeriod = true, hasSite = true} = REPORT_TYPES[type];
  const period = hasPeriod ? chosenPeriod : null;
  const report = useReportExport(type, period, siteId);
  const fontScale = useFontScale();
  const isStatusFixed =
    useWindowDimensions().height >= MIN_HEIGHT_WITH_FIXED_STATUS * fontScale;

  const status = (
    <ReportStatusBanner type={type} period={period} report={report} />
  );
  const footer = (
    <>
      {isStatusFixed && <View style={styles.status}>{status}</View>}
      {FORMATS.map(format => (
        <ActionButton
          key={format}
          variant={format === 'pdf' ? 'primary' : 'secondary'}
          label={t(`reports.export.${format}`)}
          isLoading={report.exportingFormat === format}
          disabledReason={report.refusalsByFormat[format]}
          style={{flexBasis: BUTTON_BASIS * fontScale}}
          onPress={() => report.exportReport(format)}
        />
      ))}
    </>
  );
  const filters = (
    <>
      {hasPeriod && (
        <PeriodField
          value={chosenPeriod}
          timeZone={site?.timeZone}
          onChange={setChosenPeriod}
        />
      )}
      {hasSite && <SiteFilterField value={siteId} onChange={setSiteId} />}
      {!isStatusFixed && status}
      {isAdmin && (
        <SectionCard>
          <ListRow
            leading={<IconCircle icon="key-outline" />}
            title={t('routes.ApiKeys')}
            subtitle={t('apiKeys.linkHint')}
            onPress={() => navigation.navigate(API_KEYS_ROUTE)}
          />
        </SectionCard>
      )}
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('routes.Reports')} />}
      footer={footer}>
      <ScrollContent isWide onRefresh={report.refetch}>
        <TwoColumns
          start={<ReportTypeField value={type} onChange={setType} />}
          end={filters}
        />
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Reports;

const styles = StyleSheet.create({status: {width: '100%'}});
