import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGetReportSizeQuery} from '@api/reportsApi';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {formatCount} from '@utils/numbers';

/** `params` is `{startDate, endDate, siteId?}`. `rowCount` is undefined until it has loaded. */
export const useReportExport = (type, params) => {
  const {t} = useTranslation();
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
      setLastFormat(format);
      exportFile({
        url: `/reports/${type}.${format}`,
        params,
        fileName: `kitproof-${type}-${params.startDate}-to-${params.endDate}.${format}`,
      });
    }
  };

  return {
    rowCount: size?.rowCount,
    pdfRefusal:
      size?.rowCount > size?.maxPdfRowCount &&
      t('reports.pdfLimit', {limit: formatCount(size.maxPdfRowCount)}),
    error: isFetching ? undefined : error,
    refetch,
    exportingFormat: isExporting ? lastFormat : null,
    receivedByteCount,
    exportReport,
  };
};
