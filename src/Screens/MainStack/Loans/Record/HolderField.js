import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FieldFrame from '@components/Forms/FieldFrame';
import OptionRow from '@components/Forms/OptionRow';
import Avatar from '@components/Icons/Avatar';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';

export const NO_HOLDER = 'nobody';

/** `value` is the id of one of `loans`, or `NO_HOLDER`. */
const HolderField = ({loans, value, onChange, error}) => {
  const {t} = useTranslation();
  const usersById = useLookup('user').byId;
  const getName = userId => usersById[userId]?.name ?? '';
  return (
    <FieldFrame error={error}>
      <View role="radiogroup" aria-label={t('settleLoans.question')}>
        {loans.map(({id, borrowerUserId, issuedBy}) => (
          <OptionRow
            key={id}
            leading={<Avatar name={getName(borrowerUserId)} />}
            title={getName(borrowerUserId)}
            subtitle={t('settleLoans.issuedBy', {name: getName(issuedBy)})}
            isSelected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
        <OptionRow
          leading={<IconCircle icon="warehouse" size={38} />}
          title={t('settleLoans.nobody')}
          subtitle={t('settleLoans.nobodyHint')}
          isSelected={value === NO_HOLDER}
          onPress={() => onChange(NO_HOLDER)}
        />
      </View>
    </FieldFrame>
  );
};

export default HolderField;
