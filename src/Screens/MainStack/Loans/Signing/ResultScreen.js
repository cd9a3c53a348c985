import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import UnsentBadge from '@components/Badges/UnsentBadge';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';

/** The end of a handover or a return of `assets`. `outcome` holds the props of an `EmptyState`. */
const ResultScreen = ({
  title,
  outcome,
  assets = [],
  isLoading = false,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unsentAssets = assets.filter(asset => asset.isUnsent);
  useAnnouncement(outcome.title);

  return (
    <ScreenLayout
      header={<ScreenHeader leading="close" title={title} />}
      footer={
        <ActionButton
          label={t('common.done')}
          isLoading={isLoading}
          onPress={navigation.goBack}
        />
      }>
      <ScrollContent>
        <EmptyState {...outcome}>
          {unsentAssets.length > 0 && <UnsentBadge />}
        </EmptyState>
        {unsentAssets.some(asset => asset.localBlock) && (
          <Banner
            tone="danger"
            icon="tag-outline"
            message={t('issueDetail.blockingUnsent')}
          />
        )}
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default ResultScreen;
