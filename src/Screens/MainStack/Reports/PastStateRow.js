import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ListRow from '@components/Cards/ListRow';
import DateTimeField from '@components/Forms/DateTimeField';
import IconCircle from '@components/Icons/IconCircle';
import {useTheme} from '@providers/ThemeProvider';
import {getLocalMoment, isPast} from '@utils/dates';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {useSheet} from '@utils/Hooks/useSheet';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';

const findErrorKey = (at, asset) => {
  if (!at) {
    return 'pastState.instantRequired';
  }
  if (!isPast(at)) {
    return 'errors.instant_in_future';
  }
  return Date.parse(at) < Date.parse(asset.createdAt)
    ? 'errors.instant_before_asset'
    : undefined;
};

/** Shares the PDF of `asset` as it stood at a chosen instant. */
const PastStateRow = ({asset}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const sheet = useSheet();
  const timeZone = useSiteTimeZone(asset.siteId);
  const [at, setAt] = useState(null);
  const [hasAttempted, setHasAttempted] = useState(false);
  const {exportFile, isExporting} = useFileExport();
  const errorKey = findErrorKey(at, asset);

  const validateInstant = () => {
    setHasAttempted(true);
    return !errorKey;
  };
  const exportState = () =>
    exportFile({
      url: `/assets/${asset.id}/state.pdf`,
      params: {at},
      fileName: `kitproof-${asset.assetTag}-at-${getLocalMoment(at, timeZone).format('YYYY-MM-DD-HHmm')}.pdf`,
    });

  return (
    <>
      <ListRow
        leading={<IconCircle icon="history" />}
        title={t('pastState.title')}
        titleColor="link"
        subtitle={t(isExporting ? 'reports.preparing' : 'pastState.hint')}
        trailing={
          isExporting && <ActivityIndicator aria-hidden color={colors.link} />
        }
        aria-busy={isExporting}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        {...sheet.props}
        title={t('pastState.title')}
        message={t('pastState.contents')}
        confirmLabel={t('evidence.sharePdf')}
        onConfirm={validateInstant}
        onConfirmed={exportState}>
        <DateTimeField
          label={t('pastState.instant')}
          isRequired
          value={at}
          minimum={asset.createdAt}
          timeZone={timeZone}
          error={hasAttempted && errorKey && t(errorKey)}
          onChange={setAt}
        />
      </ConfirmSheet>
    </>
  );
};

export default PastStateRow;
