import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useDeleteTeamMutation, useSaveTeamMutation} from '@api/organisationApi';
import Card from '@components/Cards/Card';
import DeleteRecordButton from '@components/Forms/DeleteRecordButton';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useLookup} from '@providers/LookupProvider';
import {listRecords} from '@sync/queries/records';
import {mergeListChanges} from '@utils/formChanges';
import {useListMerge} from '@utils/Hooks/useListMerge';
import {useRecordSave} from '@utils/Hooks/useRecordSave';
import {defineRequiredText} from '@utils/validation';
import TeamMembersField from './TeamMembersField';

const SCHEMA = object({name: defineRequiredText()});

const listMemberIds = (users, teamId) =>
  users.filter(user => user.teamIds.includes(teamId)).map(user => user.id);

const TeamForm = ({route}) => {
  const {t} = useTranslation();
  const id = route.params?.id;
  const teams = useLookup('team');
  const users = useLookup('user').list;
  // Copied into state, because a deleted team leaves the lookup before this form closes.
  const [initialValues] = useState(() => ({
    name: teams.byId[id]?.name ?? '',
    memberIds: listMemberIds(users, id),
  }));
  const [saveTeam] = useSaveTeamMutation();
  const [deleteTeam] = useDeleteTeamMutation();
  const submitRecord = useRecordSave(saveTeam, id);
  const mergeLists = useListMerge({
    id,
    listMergers: {memberIds: mergeListChanges},
    getStoredValues: async database => ({
      memberIds: listMemberIds(await listRecords(database, 'user'), id).sort(),
    }),
  });
  const closeForm = useCloseForm();

  const submitTeam = async (values, changes) =>
    submitRecord(values, await mergeLists(initialValues, changes));

  return (
    <FormScreen
      title={t(id ? 'teams.edit' : 'teams.add')}
      headerActions={
        id && (
          <DeleteRecordButton
            title={t('organisation.deleteTitle', {name: initialValues.name})}
            successMessage={t('organisation.deleted', {
              name: initialValues.name,
            })}
            label={t('teams.delete')}
            message={t('teams.deleteMessage')}
            onDelete={() => deleteTeam(id).unwrap()}
          />
        )
      }
      submitLabel={t('teams.save')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={submitTeam}
      onSaved={({name}) => closeForm(t('organisation.saved', {name}))}>
      <Card>
        <FormField name="name" isRequired label={t('teams.name')} />
      </Card>
      <FormField name="memberIds" as={TeamMembersField} />
    </FormScreen>
  );
};

export default TeamForm;
