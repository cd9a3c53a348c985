import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import {useInspectionOpener} from './useInspectionOpener';

/** Starts an inspection, or resumes its draft. The props are those of `useInspectionOpener`. */
const StartInspectionButton = props => {
  const {t} = useTranslation();
  const {isStarted, openInspection} = useInspectionOpener(props);
  return (
    <ActionButton
      label={t(
        isStarted ? 'assetDetail.resumeCheck' : 'assetDetail.startCheck',
      )}
      onPress={openInspection}
    />
  );
};

export default StartInspectionButton;
