import {useSaveQualificationTypeMutation} from '@api/qualificationsApi';
import RecordTypeForm from '@components/RecordTypes/RecordTypeForm';

const QualificationTypeForm = ({route}) => {
  const [saveType] = useSaveQualificationTypeMutation();
  return (
    <RecordTypeForm
      entity="qualificationType"
      id={route.params?.id}
      saveType={saveType}
    />
  );
};

export default QualificationTypeForm;
