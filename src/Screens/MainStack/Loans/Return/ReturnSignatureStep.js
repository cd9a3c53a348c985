import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import {useCurrentUser} from '@providers/AccountContext';
import AssetRow from '../Signing/AssetRow';
import BorrowerRow from '../Signing/BorrowerRow';
import SignatureStep from '../Signing/SignatureStep';
import {useLoanLookups} from '../useLoanLookups';

/** `onSubmit` receives the signature and the id of the user who gave it. */
const ReturnSignatureStep = ({items, onSubmit}) => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const {isOwn, borrowerName} = useLoanLookups(items[0]);
  const [isBorrowerAbsent, setIsBorrowerAbsent] = useState(false);
  const signerId = isBorrowerAbsent ? user.id : items[0].borrowerUserId;

  return (
    <SignatureStep
      signerId={signerId}
      signedContent={{signerId, loanIds: items.map(item => item.id)}}
      title={t(signerId === user.id ? 'signature.own' : 'signature.borrower')}
      statement={t(
        isBorrowerAbsent
          ? 'loanReturn.absentStatement'
          : 'loanReturn.statement',
        {count: items.length, name: borrowerName},
      )}
      submitLabel={t('loanReturn.confirm')}
      onSubmit={signature => onSubmit(signature, signerId)}>
      <SectionCard>
        {items.map(({id, asset, condition}) => (
          <AssetRow key={id} asset={asset} condition={condition} />
        ))}
        <BorrowerRow name={borrowerName} note={t('loans.borrower')} />
        {!isOwn && (
          <SwitchRow
            label={t('loanReturn.absent')}
            hint={t('loanReturn.absentHint')}
            value={isBorrowerAbsent}
            onChange={setIsBorrowerAbsent}
          />
        )}
      </SectionCard>
    </SignatureStep>
  );
};

export default ReturnSignatureStep;
