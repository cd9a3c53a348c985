import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Avatar from '@components/Icons/Avatar';
import {ROUTES} from '@constants/routeNames';
import {getLoanState} from '@domain/loanRules';
import {useLookup} from '@providers/LookupProvider';
import {listOpenLoans} from '@sync/queries/loans';
import {formatDeadline} from '@utils/describeAssetState';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {joinDetails, joinLines} from '@utils/text';
import LoanBadge from './LoanBadge';

/** The borrower of each open loan of `asset`. It renders nothing if there is none. */
const AssetHoldersCard = ({asset, timeZone}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const usersById = useLookup('user').byId;
  const loans = useLocalQuery(listOpenLoans, {assetId: asset.id}) ?? [];
  // While any loan is in conflict, none of the borrowers is the confirmed holder.
  const hasConflict = loans.some(loan => loan.hasConflict);

  return loans.length === 0 ? null : (
    <SectionCard title={t('holders.title')}>
      {loans.map(loan => {
        const {
          name = '',
          company,
          phone,
        } = usersById[loan.borrowerUserId] ?? {};
        return (
          <ListRow
            key={loan.id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={joinLines(
              joinDetails(company, phone),
              t('holders.dueBack', {
                when: formatDeadline(loan.dueAt, timeZone),
              }),
            )}
            badge={
              <LoanBadge
                state={getLoanState({...loan, hasConflict}, {timeZone})}
              />
            }
            onPress={() =>
              navigation.navigate(
                ROUTES.LOAN_RECORD,
                {id: loan.id},
                {pop: true},
              )
            }
          />
        );
      })}
    </SectionCard>
  );
};

export default AssetHoldersCard;
