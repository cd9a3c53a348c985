import {useTranslation} from 'react-i18next';
import RadioListField from '@components/Forms/RadioListField';
import Avatar from '@components/Icons/Avatar';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';

export const NO_HOLDER = 'nobody';

/** `value` is the id of one of `loans`, or `NO_HOLDER`. */
const HolderField = ({loans, ...fieldProps}) => {
  const {t} = useTranslation();
  const usersById = useLookup('user').byId;
  const getName = userId => usersById[userId]?.name ?? '';
  const borrowerOptions = loans.map(({id, borrowerUserId, issuedBy}) => ({
    value: id,
    label: getName(borrowerUserId),
    hint: t('settleLoans.issuedBy', {name: getName(issuedBy)}),
    leading: <Avatar name={getName(borrowerUserId)} />,
  }));
  const noHolderOption = {
    value: NO_HOLDER,
    label: t('settleLoans.nobody'),
    hint: t('settleLoans.nobodyHint'),
    leading: <IconCircle icon="warehouse" size={38} />,
  };
  return (
    <RadioListField
      groupLabel={t('settleLoans.question')}
      options={[...borrowerOptions, noHolderOption]}
      {...fieldProps}
    />
  );
};

export default HolderField;
