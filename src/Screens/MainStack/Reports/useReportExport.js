import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetReportSizeQuery} from '@api/reportsApi';
import {getCurrentTime} from '@utils/clock';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {formatCount} from '@utils/numbers';
import {getCalendarDate} from '@utils/periods';

/** `period` is null for a report of the present. `rowCount` is undefined until it has loaded. */
export const useReportExport = (type, period, siteId) => {
  const {t} = useTranslation();
  const params = {...period, siteId};
  const {
    currentData: size,
    error,
    isFetching,
    refetch,
  } = useGetReportSizeQuery({type, ...params});
  const {exportFile, isExporting, receivedByteCount} = useFileExport();
  const [lastFormat, setLastFormat] = useState(null);

  const exportReport = format => {
    if (!isExporting) {
      const dates = period
        ? `${period.startDate}-to-${period.endDate}`
        : getCalendarDate(getCurrentTime());
      setLastFormat(format);
      exportFile({
        url: `/reports/${type}.${format}`,
        params,
        fileName: `kitproof-${type}-${dates}.${format}`,
      });
    }
  };

  const describeRefusal = (format, maxRowCount) =>
    size?.rowCount > maxRowCount &&
    t(`reports.limits.${format}`, {limit: formatCount(maxRowCount)});

  return {
    rowCount: size?.rowCount,
    refusalsByFormat: {
      xlsx: describeRefusal('xlsx', size?.maxXlsxRowCount),
      pdf: describeRefusal('pdf', size?.maxPdfRowCount),
    },
    error: isFetching ? undefined : error,
    refetch,
    exportingFormat: isExporting ? lastFormat : null,
    receivedByteCount,
    exportReport,
  };
};
