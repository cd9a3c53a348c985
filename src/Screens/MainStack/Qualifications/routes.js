import {useSaveQualificationTypeMutation} from '@api/qualificationsApi';
import RecordTypeForm from '@components/RecordTypes/RecordTypeForm';
import RecordTypeList from '@components/RecordTypes/RecordTypeList';
import {ROUTES} from '@constants/routeNames';
import QualificationDetail from './QualificationDetail';
import QualificationForm from './QualificationForm';

const TYPE_FORM_ROUTE_NAME = 'QualificationTypeForm';

const QualificationTypes = () => (
  <RecordTypeList
    entity="qualificationType"
    icon="card-account-details-outline"
    formRouteName={TYPE_FORM_ROUTE_NAME}
  />
);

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

export default [
  {
    name: ROUTES.QUALIFICATION_DETAIL,
    component: QualificationDetail,
    entity: 'qualification',
    linkPath: 'qualifications/:id',
  },
  {
    name: ROUTES.QUALIFICATION_FORM,
    component: QualificationForm,
    minimumRole: 'supervisor',
  },
  {
    name: ROUTES.QUALIFICATION_TYPES,
    component: QualificationTypes,
    minimumRole: 'supervisor',
  },
  {
    name: TYPE_FORM_ROUTE_NAME,
    component: QualificationTypeForm,
    minimumRole: 'supervisor',
  },
];
