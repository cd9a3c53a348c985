import {useNavigation} from '@react-navigation/native';
import ListRow from '@components/Cards/ListRow';
import Avatar from '@components/Icons/Avatar';
import Icon from '@components/Icons/Icon';
import {ROUTES} from '@constants/routeNames';
import {useLookup} from '@providers/LookupProvider';
import {QUALIFICATION_ICON, useValidity} from './useValidity';

/** @param [props.isHolderShown] puts the holder's name first, for a list of several users */
const QualificationRow = ({qualification, isHolderShown = false}) => {
  const navigation = useNavigation();
  const {id, userId, qualificationTypeId} = qualification;
  const typeName =
    useLookup('qualificationType').byId[qualificationTypeId]?.name;
  const holderName = useLookup('user').byId[userId]?.name ?? '';
  const validity = useValidity(qualification);
  const rowProps = isHolderShown
    ? {
        leading: <Avatar name={holderName} size={40} />,
        title: holderName,
        subtitle: typeName,
      }
    : {
        leading: (
          <Icon
            name={QUALIFICATION_ICON}
            size={28}
            color={validity.iconColor}
          />
        ),
        title: typeName,
      };
  return (
    <ListRow
      {...rowProps}
      note={validity.text}
      noteColor={validity.textColor}
      onPress={() => navigation.navigate(ROUTES.QUALIFICATION_DETAIL, {id})}
    />
  );
};

export default QualificationRow;
