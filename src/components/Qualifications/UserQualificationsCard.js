import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {ROUTES} from '@constants/routeNames';
import {compareByExpiry} from '@domain/qualifications';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import QualificationRow from './QualificationRow';

/** The qualifications of the user with `userId`, without the one with `excludedId`. */
const UserQualificationsCard = ({
  title,
  userId,
  excludedId,
  isShownIfEmpty = false,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const qualifications = useLookup('qualification')
    .list.filter(row => row.userId === userId && row.id !== excludedId)
    .sort(compareByExpiry)
    .reverse();
  if (qualifications.length === 0 && !isShownIfEmpty) {
    return null;
  }

  const addAction = {
    label: t('qualifications.addShort'),
    onPress: () => navigation.navigate(ROUTES.QUALIFICATION_FORM, {userId}),
  };
  return (
    <SectionCard title={title} action={isSupervisor && addAction}>
      {qualifications.map(qualification => (
        <QualificationRow
          key={qualification.id}
          qualification={qualification}
        />
      ))}
      {qualifications.length === 0 && (
        <TextRow text={t('qualifications.none')} />
      )}
    </SectionCard>
  );
};

export default UserQualificationsCard;
