import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import Skeleton from '@components/States/Skeleton';
import {useTheme} from '@providers/ThemeProvider';
import ComparisonContent from './ComparisonContent';
import IdentifyLayout from './IdentifyLayout';
import PhotoPair from './PhotoPair';

const MatchingStep = ({photoUri, onSearch}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <IdentifyLayout
      title={t('identify.matching')}
      footer={
        <ActionButton
          variant="secondary"
          label={t('identify.searchInstead')}
          onPress={onSearch}
        />
      }>
      <ComparisonContent
        photoCard={
          <Card>
            <PhotoPair photoUri={photoUri} caption={t('identify.comparing')}>
              <ActivityIndicator aria-hidden size="large" color={colors.link} />
            </PhotoPair>
          </Card>
        }>
        <Skeleton rowCount={3} />
      </ComparisonContent>
    </IdentifyLayout>
  );
};

export default MatchingStep;
