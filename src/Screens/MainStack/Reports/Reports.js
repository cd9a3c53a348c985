import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import PeriodField from '@components/Forms/PeriodField';
import SiteFilterField from '@components/Forms/SiteFilterField';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import {useFontScale} from '@components/Text/useFontScale';
import {useLookup} from '@providers/LookupProvider';
import {getPresetPeriod} from '@utils/periods';
import ReportStatusBanner from './ReportStatusBanner';
import ReportTypeField from './ReportTypeField';
import {useReportExport} from './useReportExport';

// With larger text, a status fixed above the buttons would cover most of the form.
const MAX_FIXED_STATUS_FONT_SCALE = 1.4;

const Reports = () => {
  const {t} = useTranslation();
  const [type, setType] = useState('inspections');
  const [period, setPeriod] = useState(() => getPresetPeriod('last30Days'));
  const [siteId, setSiteId] = useState(null);
  const site = useLookup('site').byId[siteId];
  const report = useReportExport(type, {...period, siteId});
  const isStatusFixed = useFontScale() <= MAX_FIXED_STATUS_FONT_SCALE;

  const status = (
    <ReportStatusBanner type={type} period={period} report={report} />
  );
  const footer = (
    <>
      {isStatusFixed && <View style={styles.status}>{status}</View>}
      <ActionButton
        variant="secondary"
        label={t('reports.exportCsv')}
        isLoading={report.exportingFormat === 'csv'}
        onPress={() => report.exportReport('csv')}
      />
      <ActionButton
        label={t('reports.exportPdf')}
        isLoading={report.exportingFormat === 'pdf'}
        disabledReason={report.pdfRefusal}
        onPress={() => report.exportReport('pdf')}
      />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('routes.Reports')} />}
      footer={footer}>
      <ScrollContent onRefresh={report.refetch}>
        <ReportTypeField value={type} onChange={setType} />
        <PeriodField
          value={period}
          timeZone={site?.timeZone}
          onChange={setPeriod}
        />
        {type !== 'qualifications' && (
          <SiteFilterField value={siteId} onChange={setSiteId} />
        )}
        {!isStatusFixed && status}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default Reports;

const styles = StyleSheet.create({status: {width: '100%'}});
