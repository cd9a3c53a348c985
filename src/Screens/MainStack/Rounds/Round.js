import {useTranslation} from 'react-i18next';
import PendingScreen from '@components/States/PendingScreen';
import OpenRound from './OpenRound';
import RoundForm from './RoundForm';
import {useRound} from './useRound';

const Round = () => {
  const {t} = useTranslation();
  const round = useRound();
  if (round === undefined) {
    return <PendingScreen title={t('routes.Round')} />;
  }
  return round ? <OpenRound round={round} /> : <RoundForm />;
};

export default Round;
