import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';

export const ROWS_PER_PAGE = 10;

const ShowMoreRow = ({onPress}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      title={t('expiries.showMore')}
      titleColor="link"
      trailing={<Icon name="chevron-down" size={22} color="link" />}
      onPress={onPress}
    />
  );
};

export default ShowMoreRow;
