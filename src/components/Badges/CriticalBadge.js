import {useTranslation} from 'react-i18next';
import {useTheme} from '@providers/ThemeProvider';
import StatusBadge from './StatusBadge';

/** Marks a critical checklist item. It is tinted, because it is not a failure. */
const CriticalBadge = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <StatusBadge
      fill={{background: colors.dangerTint, foreground: colors.danger}}
      icon="alert-outline"
      label={t('severity.critical')}
    />
  );
};

export default CriticalBadge;
