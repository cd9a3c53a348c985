import RecordTypeList from '@components/RecordTypes/RecordTypeList';
import {QUALIFICATION_TYPE_FORM_ROUTE} from './routeNames';

const QualificationTypes = () => (
  <RecordTypeList
    entity="qualificationType"
    icon="card-account-details-outline"
    formRouteName={QUALIFICATION_TYPE_FORM_ROUTE}
  />
);

export default QualificationTypes;
