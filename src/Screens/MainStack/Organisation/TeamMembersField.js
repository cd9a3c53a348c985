import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import IconButton from '@components/Buttons/IconButton';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import Avatar from '@components/Icons/Avatar';
import {useMembers} from '@utils/Hooks/useMembers';
import {useSheet} from '@utils/Hooks/useSheet';
import {buildRecordOptions} from '@utils/text';

/** `value` is the members' ids. The ids of deactivated members are not shown, but remain in `value`. */
const TeamMembersField = ({value, onChange, error}) => {
  const {t} = useTranslation();
  const sheet = useSheet();
  const activeUsers = useMembers().filter(user => user.active);
  const members = activeUsers.filter(user => value.includes(user.id));

  return (
    <>
      <SectionCard
        title={t('teams.members')}
        action={{label: t('common.choose'), onPress: sheet.openSheet}}>
        {members.length === 0 && <TextRow text={t('teams.noMembers')} />}
        {members.map(({id, name, role}) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t(`roles.${role}`)}
            trailing={
              <IconButton
                icon="close"
                size={22}
                color="secondaryText"
                label={t('teams.removeMember', {name})}
                onPress={() =>
                  onChange(value.filter(memberId => memberId !== id))
                }
              />
            }
          />
        ))}
      </SectionCard>
      {Boolean(error) && <Banner tone="danger" message={error} />}
      <OptionSheet
        {...sheet.props}
        title={t('teams.members')}
        options={buildRecordOptions(activeUsers)}
        value={value}
        onChange={onChange}
      />
    </>
  );
};

export default TeamMembersField;
