import {ScrollView} from 'react-native';
import {useScrollProps} from './useScrollProps';

const ScrollContent = ({
  onRefresh,
  hasFloatingButton,
  isWide,
  ...scrollViewProps
}) => (
  <ScrollView
    {...useScrollProps({onRefresh, hasFloatingButton, isWide})}
    {...scrollViewProps}
  />
);

export default ScrollContent;
