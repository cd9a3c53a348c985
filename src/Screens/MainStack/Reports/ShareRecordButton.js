import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import {TOUCH_TARGET} from '@constants/sizing';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {useTheme} from '@providers/ThemeProvider';
import {useToast} from '@providers/ToastProvider';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {getCalendarDate} from '@utils/periods';

// `ownerFields` name the users whose coordinates or signatures the PDF holds.
const RECORD_TYPES = {
  inspection: {
    url: '/inspections',
    timeField: 'submittedAt',
    ownerFields: ['userId'],
  },
  loan: {
    url: '/loans',
    timeField: 'outAt',
    ownerFields: ['borrowerUserId', 'returnSignerId'],
  },
};

/** A header action that shares an inspection or a loan as a PDF. */
const ShareRecordButton = ({entity, record}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {showNotice} = useToast();
  const user = useCurrentUser();
  const isSupervisor = useHasRole('supervisor');
  const asset = useLocalRecord('asset', record.assetId);
  const {exportFile, isExporting} = useFileExport();
  const {url, timeField, ownerFields} = RECORD_TYPES[entity];
  const hasOtherOwner = ownerFields.some(
    field => record[field] && record[field] !== user.id,
  );

  const shareRecord = () => {
    const nameParts = [
      entity,
      asset?.assetTag,
      getCalendarDate(record[timeField]),
    ];
    exportFile({
      url: `${url}/${record.id}/evidence.pdf`,
      fileName: `kitproof-${nameParts.filter(Boolean).join('-')}.pdf`,
    });
  };

  if (hasOtherOwner && !isSupervisor) {
    return null;
  }
  return isExporting ? (
    <ActivityIndicator
      aria-label={t('reports.preparing')}
      color={colors.link}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon="share-variant-outline"
      size={24}
      label={t('evidence.sharePdf')}
      onPress={
        record.isUnsent ? () => showNotice(t('evidence.unsent')) : shareRecord
      }
    />
  );
};

export default ShareRecordButton;

const styles = StyleSheet.create({spinner: {width: TOUCH_TARGET}});
