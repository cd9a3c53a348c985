import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {listOpenLoanRequests, listOpenLoans} from '@sync/queries/loans';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {useUserRestrictions} from '@utils/Hooks/useUserRestrictions';
import {isCollectable} from '@domain/bookings';
import {describeBlock, describeUnavailability} from '@domain/loanRules';
import {excludeUserRestrictions} from '@domain/restrictions';
import {LOAN_ROUTES} from './routeNames';

/** Staff replicate only their own loans and requests. */
const chooseAction = ({
  asset,
  blockReason,
  disabledReason,
  loan,
  loanRequests,
  timeZone,
  isSupervisor,
}) => {
  const availability = {params: {assetId: asset.id}, disabledReason};
  if (loan) {
    // In a conflict the borrower is uncertain, so the record opens first.
    const route =
      loan.hasConflict && isSupervisor
        ? ROUTES.LOAN_RECORD
        : ROUTES.RETURN_EQUIPMENT;
    return {labelKey: 'loans.return', route, params: {id: loan.id}};
  }
  if (isSupervisor) {
    return {
      ...availability,
      labelKey: 'loans.lend',
      route: ROUTES.LEND_EQUIPMENT,
    };
  }
  const collectableRequest = loanRequests.find(request =>
    isCollectable(request, timeZone),
  );
  if (loanRequests.length === 0) {
    // An asset that is on loan can be requested for later.
    return {
      params: {assetId: asset.id},
      disabledReason: blockReason,
      labelKey: 'loans.request',
      route: LOAN_ROUTES.REQUEST_EQUIPMENT,
    };
  }
  return collectableRequest
    ? {
        ...availability,
        labelKey: 'loans.collect',
        route: ROUTES.LEND_EQUIPMENT,
        params: {assetId: asset.id, loanRequestId: collectableRequest.id},
      }
    : {
        labelKey: 'loans.viewRequest',
        route: LOAN_ROUTES.LOAN_REQUEST_RECORD,
        params: {id: loanRequests[0].id},
      };
};

/** Lend, Request, Collect or Return: the next loan action that the user has for `asset`. */
const AssetLoanButton = ({asset}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const {restrictions, user} = useUserRestrictions(asset);
  // A Supervisor needs no qualification to lend to someone else.
  const loanRestrictions = isSupervisor
    ? excludeUserRestrictions(restrictions)
    : restrictions;
  const [loan] = useLocalQuery(listOpenLoans, {assetId: asset.id}, 1) ?? [];
  const timeZone = useSiteTimeZone(asset.siteId);
  const loanRequests =
    useLocalQuery(listOpenLoanRequests, {assetId: asset.id}) ?? [];
  const {labelKey, route, params, disabledReason} = chooseAction({
    asset,
    blockReason: describeBlock(asset, loanRestrictions, user),
    disabledReason: describeUnavailability(asset, loanRestrictions, user),
    loan,
    loanRequests,
    timeZone,
    isSupervisor,
  });
  return (
    <ActionButton
      variant="secondary"
      label={t(labelKey)}
      disabledReason={disabledReason}
      onPress={() => navigation.navigate(route, params, {pop: true})}
    />
  );
};

export default AssetLoanButton;
