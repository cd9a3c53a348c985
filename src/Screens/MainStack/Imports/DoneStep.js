import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import EmptyState from '@components/States/EmptyState';
import ImportCounts from './ImportCounts';
import StepLayout from './StepLayout';

const DoneStep = ({flow}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StepLayout
      flow={flow}
      footer={
        <ActionButton label={t('common.done')} onPress={navigation.goBack} />
      }>
      <EmptyState
        icon="check"
        fill="success"
        title={t(`imports.${flow.kind}.done`)}
        message={t(`imports.${flow.kind}.doneHint`)}
      />
      <ImportCounts result={flow.result} />
    </StepLayout>
  );
};

export default DoneStep;
