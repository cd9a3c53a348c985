import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';

const BorrowerRow = ({name, note}) => (
  <ListRow
    leading={<Icon name="account-hard-hat-outline" color="secondaryText" />}
    title={name}
    subtitle={note}
  />
);

export default BorrowerRow;
