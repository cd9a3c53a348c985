import Icon from '@components/Icons/Icon';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {formatCount} from '@utils/numbers';
import ListRow from './ListRow';

/** `count` is undefined while it loads. Other props go to `IconCircle`. */
const CountRow = ({title, count, onPress, ...iconProps}) => (
  <ListRow
    leading={<IconCircle {...iconProps} />}
    title={title}
    trailing={
      <>
        {count !== undefined && (
          <AppText variant="section">{formatCount(count)}</AppText>
        )}
        {onPress && (
          <Icon name="chevron-right" size={22} color="secondaryText" />
        )}
      </>
    }
    onPress={onPress}
  />
);

export default CountRow;
