import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import IconButton from '@components/Buttons/IconButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import PeriodField from '@components/Forms/PeriodField';
import IconCircle from '@components/Icons/IconCircle';
import {useTheme} from '@providers/ThemeProvider';
import {useFileExport} from '@utils/Hooks/useFileExport';
import {useSheet} from '@utils/Hooks/useSheet';
import {getPresetPeriod} from '@utils/periods';
import PastStateRow from './PastStateRow';

const getDefaultPeriod = () => getPresetPeriod('last12Months');

const EvidencePackCard = ({asset}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const periodSheet = useSheet();
  const [chosenPeriod, setChosenPeriod] = useState(getDefaultPeriod);
  const {exportFile, isExporting} = useFileExport();

  const exportPack = period =>
    exportFile({
      url: `/assets/${asset.id}/evidence.pdf`,
      params: period,
      fileName: `kitproof-evidence-${asset.assetTag}-${period.startDate}-to-${period.endDate}.pdf`,
    });

  return (
    <>
      <SectionCard>
        <View style={styles.row}>
          <View style={styles.mainAction}>
            <ListRow
              leading={<IconCircle icon="file-certificate-outline" />}
              title={t('evidence.sharePack')}
              titleColor="link"
              subtitle={t(
                isExporting ? 'reports.preparing' : 'evidence.defaultPeriod',
              )}
              trailing={
                isExporting && (
                  <ActivityIndicator aria-hidden color={colors.link} />
                )
              }
              aria-busy={isExporting}
              onPress={() => exportPack(getDefaultPeriod())}
            />
          </View>
          <IconButton
            icon="calendar-range-outline"
            size={24}
            color="link"
            label={t('evidence.choosePeriod')}
            disabled={isExporting}
            onPress={periodSheet.openSheet}
          />
        </View>
        <PastStateRow asset={asset} />
      </SectionCard>
      <ConfirmSheet
        {...periodSheet.props}
        title={t('evidence.packTitle')}
        message={t('evidence.packContents')}
        confirmLabel={t('evidence.sharePdf')}
        onConfirmed={() => exportPack(chosenPeriod)}>
        <PeriodField value={chosenPeriod} onChange={setChosenPeriod} />
      </ConfirmSheet>
    </>
  );
};

export default EvidencePackCard;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  mainAction: {flex: 1},
});
