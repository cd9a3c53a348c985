import moment from 'moment';
import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import SectionCard from '@components/Cards/SectionCard';
import {EXPIRED_DAY_COUNT} from '@domain/expiryWindows';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {useSheet} from '@utils/Hooks/useSheet';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {formatPeriodDate, getCalendarDate} from '@utils/periods';
import ShowMoreRow from './ShowMoreRow';

const ICONS_BY_FORMAT = {pdf: 'file-pdf-box', csv: 'table'};

/** The rows of one window. Its shared list also holds those of the earlier windows. */
const ExpiryWindowCard = ({
  title,
  reportType,
  maxDayCount,
  siteId,
  onShowMore,
  children,
}) => {
  const {t} = useTranslation();
  const formatSheet = useSheet();
  const {exportFile, isExporting} = useFileExport();
  const today = useSiteDate(siteId);
  const endDate = getCalendarDate(moment(today).add(maxDayCount, 'days'));
  const startDate = maxDayCount === EXPIRED_DAY_COUNT ? endDate : today;

  const exportList = format =>
    exportFile({
      url: `/reports/${reportType}.${format}`,
      params: {startDate, endDate, siteId},
      fileName: `kitproof-${reportType}-by-${endDate}.${format}`,
    });

  return (
    <>
      <SectionCard
        title={title ?? t(`expiries.windows.${maxDayCount}`)}
        action={{
          label: t(isExporting ? 'expiries.preparing' : 'expiries.share'),
          disabled: isExporting,
          onPress: formatSheet.openSheet,
        }}>
        {children}
        {onShowMore && <ShowMoreRow onPress={onShowMore} />}
      </SectionCard>
      <MenuSheet
        {...formatSheet.props}
        title={t('expiries.shareTitle', {date: formatPeriodDate(endDate)})}
        actions={Object.entries(ICONS_BY_FORMAT).map(([format, icon]) => ({
          icon,
          label: t(`expiries.formats.${format}`),
          onPress: () => exportList(format),
        }))}
      />
    </>
  );
};

export default ExpiryWindowCard;
