import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import AppText from '@components/Text/AppText';
import FramingGuide from './FramingGuide';
import IdentifyLayout from './IdentifyLayout';

const TIP_ICONS = {label: 'qrcode-scan', light: 'white-balance-sunny'};

const CaptureGuidance = () => {
  const {t} = useTranslation();
  return (
    <>
      <Card>
        <FramingGuide />
        <AppText variant="section" role="heading" align="center">
          {t('identify.framing')}
        </AppText>
      </Card>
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
    </>
  );
};

/** @param props.camera the result of `useCamera` */
const CaptureStep = ({camera, onCapture, onSearch}) => {
  const {t} = useTranslation();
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
            onPress={onCapture}
          />
        </>
      }>
      <ScrollContent>
        {camera.isDenied ? (
          <EmptyState
            icon="camera-off-outline"
            title={t('identify.cameraDenied')}
            message={t('identify.cameraDeniedHint')}
            action={{
              label: t('common.openSettings'),
              onPress: camera.openSettings,
            }}
          />
        ) : (
          <CaptureGuidance />
        )}
      </ScrollContent>
    </IdentifyLayout>
  );
};

export default CaptureStep;
