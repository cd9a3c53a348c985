import moment from 'moment';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import {joinDetails, joinLines} from '@utils/text';
import ActionBadge from './ActionBadge';

/** A stored user's changes are in the list of differences below this row. */
const UserPreviewRow = ({
  item: {action, record, teamNames, qualifications},
}) => {
  const {t} = useTranslation();

  const describeQualification = ({typeName, expiresOn}) =>
    expiresOn
      ? t('imports.users.qualification', {
          name: typeName,
          date: moment(expiresOn).format('D MMM YYYY'),
        })
      : typeName;

  const newUserLines = [
    joinDetails(
      record.canSignIn && t(`roles.${record.role}`),
      record.company,
      teamNames.join(', '),
    ),
    ...qualifications.map(describeQualification),
  ];
  return (
    <ListRow
      title={record.name}
      subtitle={joinLines(
        record.email ?? t('imports.users.borrower'),
        ...(action === 'create' ? newUserLines : []),
      )}
      badge={<ActionBadge action={action} />}
    />
  );
};

export default UserPreviewRow;
