import {useSheet} from '@utils/Hooks/useSheet';
import UnreportedScoreBanner from './UnreportedScoreBanner';
import WithdrawSheet from './WithdrawSheet';

/** `items` were scored Unserviceable and then removed from the draft, so signing will not block them. */
const RemovedItemsWarning = ({items}) => {
  const withdrawSheet = useSheet();
  return (
    <>
      {items.length > 0 && (
        <UnreportedScoreBanner
          items={items}
          onReport={withdrawSheet.openSheet}
        />
      )}
      <WithdrawSheet {...withdrawSheet.props} items={items} />
    </>
  );
};

export default RemovedItemsWarning;
