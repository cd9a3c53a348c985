import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import SectionCard from '@components/Cards/SectionCard';
import EmptyState from '@components/States/EmptyState';
import ImportCounts from './ImportCounts';
import ShareInvalidRows from './ShareInvalidRows';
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
      {flow.result.invalidRows.length > 0 && (
        <SectionCard>
          <ShareInvalidRows result={flow.result} />
        </SectionCard>
      )}
    </StepLayout>
  );
};

export default DoneStep;
