import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import FloatingButton from '@components/Buttons/FloatingButton';
import {ROUTES} from '@constants/routeNames';
import {hasAssets} from '@sync/queries/assets';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useRound} from './useRound';

const RoundButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasAnyAsset = useLocalQuery(hasAssets);
  const round = useRound();
  return hasAnyAsset ? (
    <FloatingButton
      icon="qrcode-scan"
      label={t(round ? 'round.resume' : 'round.start')}
      onPress={() => navigation.navigate(ROUTES.ROUND)}
    />
  ) : null;
};

export default RoundButton;
