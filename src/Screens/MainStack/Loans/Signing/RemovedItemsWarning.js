import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import {useSheet} from '@utils/Hooks/useSheet';
import WithdrawSheet from './WithdrawSheet';

/** `items` were scored Unserviceable and then removed from the draft, so signing will not block them. */
const RemovedItemsWarning = ({items}) => {
  const {t} = useTranslation();
  const withdrawSheet = useSheet();
  return (
    <>
      {items.length > 0 && (
        <Banner
          tone="danger"
          title={t('loanFlow.removedTitle')}
          message={t('loanFlow.removedMessage', {
            names: items.map(item => item.asset.name).join(', '),
          })}
          action={{
            label: t('loanFlow.reportRemoved'),
            onPress: withdrawSheet.openSheet,
          }}
        />
      )}
      <WithdrawSheet {...withdrawSheet.props} items={items} />
    </>
  );
};

export default RemovedItemsWarning;
