import {StackActions, useNavigation} from '@react-navigation/native';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import ListRow from '@components/Cards/ListRow';
import {formatDateTime, isPast} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import {LOAN_ROUTES} from '../routeNames';
import {useLoanLookups} from '../useLoanLookups';

/** An open request inside a `SectionCard`. */
const LoanRequestRow = ({loanRequest}) => {
  const navigation = useNavigation();
  const asset = useLocalRecord('asset', loanRequest.assetId);
  const {timeZone} = useLoanLookups(loanRequest);
  const {startAt} = loanRequest;
  // `push`, because the row may be on the record of another request of its booking.
  const openRecord = () =>
    navigation.dispatch(
      StackActions.push(LOAN_ROUTES.LOAN_REQUEST_RECORD, {id: loanRequest.id}),
    );

  return asset ? (
    <ListRow
      leading={<AssetThumbnail asset={asset} />}
      title={asset.name}
      subtitle={joinDetails(
        asset.assetTag,
        !isPast(startAt) && formatDateTime(startAt, timeZone),
      )}
      badge={<ReadinessBadge asset={asset} />}
      onPress={openRecord}
    />
  ) : null;
};

export default LoanRequestRow;
