import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {ROUTES} from '@constants/routeNames';
import {useRound} from './useRound';

const RoundCard = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const round = useRound();
  return round ? (
    <SectionCard title={t('round.inProgress')}>
      <ListRow
        leading={<IconCircle icon="qrcode-scan" />}
        title={round.title}
        subtitle={round.subtitle}
        onPress={() => navigation.navigate(ROUTES.ROUND)}
      />
    </SectionCard>
  ) : null;
};

export default RoundCard;
