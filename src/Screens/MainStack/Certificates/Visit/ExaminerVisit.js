import {useTranslation} from 'react-i18next';
import {array} from 'yup';
import {useRecordVisitMutation} from '@api/certificatesApi';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {buildVisitBody, MAX_VISIT_ASSET_COUNT} from '@domain/certificates';
import {useLookup} from '@providers/LookupProvider';
import i18n from '@translations/i18n';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import ExaminationFields from '../ExaminationFields';
import {
  buildInitialExamination,
  EXAMINATION_SCHEMA,
} from '../examinationSchema';
import {useDocumentSubmission} from '@utils/Hooks/useDocumentSubmission';
import VisitAssetsField from './VisitAssetsField';
import VisitResults from './VisitResults';

const COUNT_MESSAGE = i18n.t('examinerVisit.countRange', {
  max: MAX_VISIT_ASSET_COUNT,
});
const SCHEMA = EXAMINATION_SCHEMA.shape({
  assetIds: array()
    .min(1, COUNT_MESSAGE)
    .max(MAX_VISIT_ASSET_COUNT, COUNT_MESSAGE),
});

const ExaminerVisit = ({route}) => {
  const {t} = useTranslation();
  const {assetIds = [], certificateTypeId} = route.params ?? {};
  const today = useSiteDate();
  const certificateType = useLookup('certificateType').byId[certificateTypeId];
  const [recordVisit] = useRecordVisitMutation();
  const submitBody = useDocumentSubmission(recordVisit);
  const closeForm = useCloseForm();

  return (
    <FormScreen
      title={t('examinerVisit.title')}
      submitLabel={t('examinerVisit.save')}
      initialValues={{
        assetIds,
        exceptionsByAssetId: {},
        ...buildInitialExamination({certificateType, today}),
      }}
      schema={SCHEMA}
      onSubmit={values => submitBody(buildVisitBody(values))}
      onSaved={({certificateCount}) =>
        closeForm(t('examinerVisit.saved', {count: certificateCount}))
      }>
      <Card>
        <FormField
          name="assetIds"
          as={VisitAssetsField}
          isRequired
          label={t('examinerVisit.assets')}
          hint={t('examinerVisit.assetsHint', {max: MAX_VISIT_ASSET_COUNT})}
        />
      </Card>
      <ExaminationFields />
      <VisitResults />
    </FormScreen>
  );
};

export default ExaminerVisit;
