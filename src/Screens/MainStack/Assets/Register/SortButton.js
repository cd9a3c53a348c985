import {useTranslation} from 'react-i18next';
import OptionSheet from '@components/BottomSheets/OptionSheet';
import IconButton from '@components/Buttons/IconButton';
import {useSheet} from '@utils/Hooks/useSheet';

const SortButton = ({sortKeys, register: {order, sortByKey}}) => {
  const {t} = useTranslation();
  const sheet = useSheet();

  const describeOrder = sortKey => {
    const isCurrent = sortKey === order.sortKey;
    const direction =
      isCurrent && order.isDescending ? 'descending' : 'ascending';
    const text = t(`register.${direction}`, {context: sortKey});
    return isCurrent ? t('register.currentOrder', {text}) : text;
  };

  return (
    <>
      <IconButton
        icon="swap-vertical"
        color="link"
        label={t('register.sort')}
        onPress={sheet.openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={t('register.sort')}
        options={sortKeys.map(value => ({
          value,
          label: t(`register.columns.${value}`),
          hint: describeOrder(value),
        }))}
        value={order.sortKey}
        onChange={sortByKey}
      />
    </>
  );
};

export default SortButton;
