import {useTranslation} from 'react-i18next';
import {formatDate} from '@utils/dates';
import SignatureStep from '../Signing/SignatureStep';
import RestrictionNotes from './RestrictionNotes';
import TermsCard from './TermsCard';

/** Other props go to `SignatureStep`. */
const LendSignatureStep = ({handover, children, ...stepProps}) => {
  const {t} = useTranslation();
  const {items, terms, timeZone} = handover;
  const restrictions = items.flatMap(item => item.shownRestrictions);
  // The statement names only the day, so a due time that moves within it keeps the signature.
  const day = formatDate(terms.dueAt, timeZone);

  return (
    <SignatureStep
      {...stepProps}
      signerId={terms.borrowerUserId}
      signedContent={{...terms, dueAt: day, restrictions}}
      title={t('signature.borrower')}
      statement={t('lend.statement', {
        context: restrictions.length > 0 ? 'restricted' : undefined,
        count: items.length,
        day,
      })}
      submitLabel={t('lend.confirm')}>
      {children}
      <TermsCard handover={handover} />
      <RestrictionNotes
        title={t('loanRestrictions.signatureTitle')}
        items={items}
      />
    </SignatureStep>
  );
};

export default LendSignatureStep;
