import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import RecordNotices from '@components/Banners/RecordNotices';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import EmptyState from '@components/States/EmptyState';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';

/** The end of a handover or a return. `verdict` holds the props of an `EmptyState`. */
const ResultScreen = ({
  title,
  verdict,
  isUnsent,
  isLoading = false,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(verdict.title);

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
        <EmptyState {...verdict} />
        <RecordNotices record={{isUnsent}} />
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
};

export default ResultScreen;
