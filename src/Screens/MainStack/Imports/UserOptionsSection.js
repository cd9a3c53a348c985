import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import IconCircle from '@components/Icons/IconCircle';

const listConsequences = result => {
  const listNamesWithRole = role =>
    result.elevatedUsers
      .filter(user => user.role === role)
      .map(user => user.name);
  return [
    {key: 'invitations', icon: 'email-outline', count: result.invitationCount},
    {
      key: 'borrowers',
      icon: 'account-hard-hat-outline',
      fill: 'neutral',
      count: result.newBorrowerCount,
    },
    {
      key: 'admins',
      icon: 'shield-account-outline',
      fill: 'purple',
      names: listNamesWithRole('admin'),
    },
    {
      key: 'supervisors',
      icon: 'account-star-outline',
      fill: 'teal',
      names: listNamesWithRole('supervisor'),
    },
    {
      key: 'namesakes',
      icon: 'account-question-outline',
      fill: 'due',
      names: result.namesakeNames,
    },
    {key: 'teams', icon: 'account-group-outline', names: result.newTeamNames},
    {
      key: 'qualificationTypes',
      icon: 'card-account-details-outline',
      names: result.newQualificationTypeNames,
    },
  ]
    .map(consequence => ({count: consequence.names?.length, ...consequence}))
    .filter(({count}) => count > 0);
};

const UserOptionsSection = ({flow: {result, options, updatePreview}}) => {
  const {t} = useTranslation();
  const {allowPromotions = false} = options;
  const hasPromotions = allowPromotions || result.withheldPromotionCount > 0;
  const consequences = listConsequences(result);

  if (consequences.length === 0 && !hasPromotions) {
    return null;
  }
  return (
    <SectionCard title={t('imports.users.consequencesTitle')}>
      {consequences.map(({key, icon, fill, count, names}) => (
        <ListRow
          key={key}
          leading={<IconCircle icon={icon} fill={fill} />}
          title={t(`imports.users.consequences.${key}`, {count})}
          subtitle={
            names?.join(', ') ?? t(`imports.users.consequenceHints.${key}`)
          }
        />
      ))}
      {hasPromotions && (
        <SwitchRow
          label={t('imports.users.allowPromotions')}
          hint={t('imports.users.allowPromotionsHint')}
          value={allowPromotions}
          onChange={isAllowed => updatePreview({allowPromotions: isAllowed})}
        />
      )}
    </SectionCard>
  );
};

export default UserOptionsSection;
