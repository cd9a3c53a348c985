import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import BlockingDraftBanner from '@components/Banners/BlockingDraftBanner';
import {describeUnavailability, isBlockedOnlyByDraft} from '@domain/loanRules';
import {useRefusalTitle} from './useRefusalTitle';

/** Says why each of `items` cannot be lent. */
const UnavailableItemBanners = ({items, onRemove}) => {
  const {t} = useTranslation();
  const refusalTitle = useRefusalTitle();

  return items.map(({id, asset, restrictions, user}) =>
    isBlockedOnlyByDraft(restrictions) ? (
      <BlockingDraftBanner key={id} asset={asset} />
    ) : (
      <Banner
        key={id}
        tone="danger"
        icon="cancel"
        title={refusalTitle}
        message={describeUnavailability(asset, restrictions, user)}
        action={{label: t('lend.remove'), onPress: () => onRemove([id])}}
      />
    ),
  );
};

export default UnavailableItemBanners;
