import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import OptionRow from '@components/Forms/OptionRow';

/** Selects which assets of a booking are handed over now, at least one. The others stay booked. */
const BookingItemsCard = ({handover: {bookingRequests, terms, draftState}}) => {
  const {t} = useTranslation();

  const toggleAsset = assetId => {
    const assetIds = terms.assetIds.includes(assetId)
      ? terms.assetIds.filter(id => id !== assetId)
      : [...terms.assetIds, assetId];
    if (assetIds.length > 0) {
      draftState.updateDraft(() => ({assetIds}));
    }
  };

  return (
    <SectionCard title={t('booking.collectingNow')}>
      {bookingRequests.map(({id, assetId, assetName, assetTag}) => (
        <OptionRow
          key={id}
          isMultiple
          title={assetName}
          subtitle={assetTag}
          isSelected={terms.assetIds.includes(assetId)}
          onPress={() => toggleAsset(assetId)}
        />
      ))}
    </SectionCard>
  );
};

export default BookingItemsCard;
