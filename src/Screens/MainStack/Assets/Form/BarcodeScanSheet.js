import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Banner from '@components/Banners/Banner';
import Sheet from '@components/BottomSheets/Sheet';
import {vibrateForScan} from '@components/Scanner/vibrateForScan';
import Viewfinder from '@components/Scanner/Viewfinder';
import {CARD_RADIUS} from '@constants/sizing';
import {parseLabelAssetId} from '@domain/assetCodes';

/** Calls `onScan` with the first code that is not a Kitproof label, and closes. */
const BarcodeScanSheet = ({isOpen, onClose, onScan}) => {
  const {t} = useTranslation();
  const [hasReadLabel, setHasReadLabel] = useState(false);

  const handleCode = code => {
    const isLabel = Boolean(parseLabelAssetId(code));
    vibrateForScan({isAccepted: !isLabel});
    setHasReadLabel(isLabel);
    if (!isLabel) {
      onScan(code);
      onClose();
    }
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={t('scanner.scanBarcode')}
      onClose={onClose}
      onDismiss={() => setHasReadLabel(false)}>
      <Viewfinder
        hint={t('scanner.barcodeHint')}
        isPaused={!isOpen}
        style={styles.viewfinder}
        onCode={handleCode}
      />
      {hasReadLabel && (
        <Banner isAnnounced message={t('scanner.labelNeedsNoLink')} />
      )}
    </Sheet>
  );
};

export default BarcodeScanSheet;

const styles = StyleSheet.create({
  viewfinder: {height: 300, borderRadius: CARD_RADIUS},
});
