import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import AssetScanner from '@components/Scanner/AssetScanner';
import {useAssetScanner} from '@components/Scanner/useAssetScanner';
import IdentifyLayout from './IdentifyLayout';

const TIP_ICONS = {label: 'qrcode-scan', photo: 'camera-outline'};

/** @param props.onScan the `onAsset` of `useAssetScanner` */
const CaptureStep = ({
  isDisconnected,
  isCapturing,
  onScan,
  onCapture,
  onSearch,
}) => {
  const {t} = useTranslation();
  const scanner = useAssetScanner(onScan);
  return (
    <IdentifyLayout
      title={t('routes.IdentifyAsset')}
      footer={
        <>
          <ActionButton
            variant="secondary"
            label={t('identify.searchInstead')}
            onPress={onSearch}
          />
          <ActionButton
            icon="camera-outline"
            label={t('photos.take')}
            disabledReason={isDisconnected && t('identify.fallback.offline')}
            onPress={onCapture}
          />
        </>
      }>
      <AssetScanner
        isLarge
        scanner={scanner}
        hint={t('scanner.hint')}
        isPaused={isCapturing}>
        <SectionCard>
          {Object.entries(TIP_ICONS).map(([tip, icon]) => (
            <ListRow
              key={tip}
              leading={<IconCircle icon={icon} />}
              title={t(`identify.tips.${tip}.title`)}
              subtitle={t(`identify.tips.${tip}.hint`)}
            />
          ))}
        </SectionCard>
      </AssetScanner>
    </IdentifyLayout>
  );
};

export default CaptureStep;
