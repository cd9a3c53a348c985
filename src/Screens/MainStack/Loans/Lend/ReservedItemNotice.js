import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {isSamePeriod} from '@domain/bookedPeriods';
import {formatPeriod} from '@domain/bookings';
import {useHasRole} from '@providers/AccountContext';
import AlternativeAssetsCard from '../Bookings/AlternativeAssetsCard';
import OverrideCard from '../Bookings/OverrideCard';
import {useAllocations} from '../Bookings/useAllocations';

const ItemOverrideCard = ({item, handover: {timeZone, draftState}}) => {
  const {t} = useTranslation();
  const {asset, reservedPeriods, isOverridden} = item;
  const bookings = useAllocations(asset).filter(allocation =>
    reservedPeriods.some(period => isSamePeriod(period, allocation)),
  );

  const setOverride = isOn =>
    draftState.updateDraft(({overriddenPeriodsById}) => ({
      overriddenPeriodsById: {
        ...overriddenPeriodsById,
        [asset.id]: isOn ? reservedPeriods : [],
      },
    }));

  return (
    <OverrideCard
      asset={asset}
      bookings={bookings}
      timeZone={timeZone}
      label={t('override.lend', {tag: asset.assetTag})}
      value={isOverridden}
      onChange={setOverride}
    />
  );
};

/** For an `item` that someone else has booked during the loan. Only a Supervisor can override that. */
const ReservedItemNotice = ({item, handover, onRemove}) => {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  const {terms, timeZone, draftState, loanRequest} = handover;
  const {asset, reservedPeriods, isOverridden} = item;

  if (!isSupervisor) {
    return (
      <Banner
        tone="danger"
        icon="cancel"
        title={t('lend.doNotTake')}
        message={t('override.staffHint', {
          tag: asset.assetTag,
          period: formatPeriod(reservedPeriods[0], timeZone),
        })}
        action={{label: t('lend.remove'), onPress: () => onRemove([asset.id])}}
      />
    );
  }

  const replaceAsset = newId =>
    draftState.updateDraft(({assetIds}) => ({
      assetIds: assetIds.map(id => (id === asset.id ? newId : id)),
    }));
  const canReplace = Boolean(asset.category) && !loanRequest && !isOverridden;
  return (
    <>
      <ItemOverrideCard item={item} handover={handover} />
      {canReplace && (
        <AlternativeAssetsCard
          asset={asset}
          period={{dueAt: terms.dueAt}}
          excludedIds={terms.assetIds}
          onSelect={replaceAsset}
        />
      )}
    </>
  );
};

export default ReservedItemNotice;
