import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {QUALIFICATION_ICON} from '@components/Qualifications/useValidity';
import {ROUTES} from '@constants/routeNames';
import {findBestQualification} from '@domain/qualifications';
import {useCurrentUser, useHasRole} from '@providers/AccountContext';
import {describeAlternatives} from '@utils/describeQualification';
import {formatPeriodDate} from '@utils/periods';
import RequirementRow from './RequirementRow';

const VALIDITY_BY_LEVEL = {blocking: 'expired', advisory: 'due', met: 'valid'};

/** `requirement.record` is the `UserState` of the current user. */
const QualificationRequirementRow = ({requirement: {record: user, level}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const isSupervisor = useHasRole('supervisor');
  const qualification = findBestQualification(user);
  const addAction = isSupervisor &&
    level === 'blocking' && {
      label: t('qualifications.addShort'),
      onPress: () =>
        navigation.navigate(ROUTES.QUALIFICATION_FORM, {
          userId,
          qualificationTypeId: qualification?.qualificationTypeId,
        }),
    };
  if (!qualification) {
    return (
      <RequirementRow
        state={level}
        title={describeAlternatives(user.requiredTypeIds, user.typesById)}
        subtitle={t('qualifications.ownMissing')}
        action={addAction}
      />
    );
  }

  const {id, qualificationTypeId, expiresOn} = qualification;
  const validity = expiresOn ? VALIDITY_BY_LEVEL[level] : 'unlimited';
  return (
    <RequirementRow
      state={level}
      icon={level === 'met' ? QUALIFICATION_ICON : undefined}
      title={t('qualifications.ownCard', {
        name: describeAlternatives([qualificationTypeId], user.typesById),
      })}
      subtitle={t(`qualifications.validity.${validity}`, {
        date: expiresOn && formatPeriodDate(expiresOn),
      })}
      action={addAction}
      onOpen={() => navigation.navigate(ROUTES.QUALIFICATION_DETAIL, {id})}
    />
  );
};

export default QualificationRequirementRow;
