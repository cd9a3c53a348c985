import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import AssetScanner from '@components/Scanner/AssetScanner';
import {useAssetScanner} from '@components/Scanner/useAssetScanner';
import IdentifyLayout from './IdentifyLayout';

/**
 * Decides between look-alikes by their label.
 * @param props.onScan the `onAsset` of `useAssetScanner`
 */
const LabelStep = ({onScan, onBack}) => {
  const {t} = useTranslation();
  const scanner = useAssetScanner(onScan);
  return (
    <IdentifyLayout
      title={t('identify.scanLabel')}
      footer={
        <ActionButton
          variant="secondary"
          label={t('identify.backToMatches')}
          onPress={onBack}
        />
      }>
      <AssetScanner isLarge scanner={scanner} hint={t('scanner.hint')}>
        <SectionCard>
          <ListRow
            leading={<IconCircle icon="qrcode-scan" />}
            title={t('identify.labelTip.title')}
            subtitle={t('identify.labelTip.hint')}
          />
        </SectionCard>
      </AssetScanner>
    </IdentifyLayout>
  );
};

export default LabelStep;
