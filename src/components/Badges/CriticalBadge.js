import {useTranslation} from 'react-i18next';
import {useTheme} from '@providers/ThemeProvider';
import StatusBadge from './StatusBadge';

/** Marks a critical checklist item. It is neutral, because red means a failure or a block. */
const CriticalBadge = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <StatusBadge
      fill={{background: colors.placeholder, foreground: colors.text}}
      icon="alert-outline"
      label={t('severity.critical')}
    />
  );
};

export default CriticalBadge;
