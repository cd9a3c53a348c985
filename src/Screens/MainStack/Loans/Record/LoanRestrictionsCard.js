import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import {describeLoanRestriction} from '@domain/loanRestrictions';
import {getRestrictionIcon} from '../restrictionIcons';

/** The restrictions that applied at the handover. Renders nothing if the loan stores none. */
const LoanRestrictionsCard = ({loan: {restrictions = []}, asset}) => {
  const {t} = useTranslation();
  return restrictions.length === 0 ? null : (
    <SectionCard title={t('loanRestrictions.recordTitle')}>
      {restrictions.map(restriction => (
        <ListRow
          key={`${restriction.code}:${restriction.refId}`}
          leading={<Icon name={getRestrictionIcon(restriction)} size={22} />}
          title={describeLoanRestriction(restriction, asset.assetTag)}
          subtitle={t(
            restriction.wasShown
              ? 'loanRestrictions.shown'
              : 'loanRestrictions.notShown',
          )}
        />
      ))}
    </SectionCard>
  );
};

export default LoanRestrictionsCard;
