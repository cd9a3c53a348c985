import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {describeError} from '@utils/describeError';
import {formatCount} from '@utils/numbers';
import {formatPeriod} from '@utils/periods';

const BYTES_PER_MEGABYTE = 1000 * 1000;

/** @param props.report the result of `useReportExport` */
const ReportStatusBanner = ({type, period, report}) => {
  const {t} = useTranslation();
  const {rowCount, refusalsByFormat, error, receivedByteCount} = report;
  const periodText = period ? formatPeriod(period) : t('reports.present');

  if (report.exportingFormat) {
    const megabytes = (receivedByteCount / BYTES_PER_MEGABYTE).toFixed(1);
    return (
      <Banner
        icon="tray-arrow-down"
        title={t('reports.preparing')}
        message={
          receivedByteCount > 0
            ? t('reports.received', {megabytes})
            : t('reports.preparingHint')
        }
      />
    );
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        message={describeError(error)}
        action={{label: t('common.retry'), onPress: report.refetch}}
      />
    );
  }
  if (rowCount === undefined) {
    return (
      <Banner
        icon="timer-sand"
        title={t('reports.counting')}
        message={periodText}
      />
    );
  }
  const emptyHint = t(
    period ? 'reports.emptyHint' : 'reports.emptyRegisterHint',
  );
  const warning =
    rowCount === 0 ? emptyHint : refusalsByFormat.xlsx || refusalsByFormat.pdf;
  return (
    <Banner
      tone={warning ? 'warning' : 'info'}
      icon="table"
      title={t(`reports.types.${type}.count`, {
        count: rowCount,
        total: formatCount(rowCount),
      })}
      message={warning || periodText}
    />
  );
};

export default ReportStatusBanner;
