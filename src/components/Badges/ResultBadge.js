import {useTranslation} from 'react-i18next';
import StatusBadge from './StatusBadge';

export const RESULT_STYLES = {
  pass: {fill: 'success', icon: 'check'},
  fail: {fill: 'danger', icon: 'close'},
  na: {fill: 'neutral', icon: 'minus'},
};

const ResultBadge = ({result}) => {
  const {t} = useTranslation();
  return (
    <StatusBadge {...RESULT_STYLES[result]} label={t(`result.${result}`)} />
  );
};

export default ResultBadge;
