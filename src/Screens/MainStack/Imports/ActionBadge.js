import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import {IMPORT_ACTIONS} from './importActions';

const ActionBadge = ({action}) => {
  const {t} = useTranslation();
  const {icon, fill} = IMPORT_ACTIONS[action];
  return (
    <StatusBadge
      icon={icon}
      fill={fill}
      label={t(`imports.actions.${action}`)}
    />
  );
};

export default ActionBadge;
