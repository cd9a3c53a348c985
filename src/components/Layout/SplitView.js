import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import EmptyState from '@components/States/EmptyState';
import {useStyles} from '@providers/ThemeProvider';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useRestorableState} from '@utils/Hooks/useRestorableState';
import {DetailPaneContext} from './DetailPaneContext';
import {useBackButton} from './useBackButton';

/**
 * A list beside its detail on a tablet. On a phone, selecting opens `detailRoute` instead.
 * If rotation narrows the window while a record is selected, its detail stays mounted and covers the list.
 * `ListPane` receives `{selectedId, onSelect}` and `DetailPane` receives `{id, onClose}`.
 * Until a record is selected, a tablet shows `defaultId`, or else the `EmptyState` with the props `placeholder`.
 * With `isClosable` the list has the whole width until then, and the detail pane has a close button.
 */
const SplitView = ({
  ListPane,
  DetailPane,
  detailRoute,
  defaultId = null,
  placeholder,
  isClosable = false,
}) => {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  // A list with tabs can change `detailRoute`, and an id is valid only for the route that selected it.
  const [selection, setSelection] = useRestorableState('selection', null);
  const selectedId =
    selection?.detailRoute === detailRoute ? selection.id : null;
  const isListCovered = !isTablet && selectedId !== null;
  const detailId = selectedId ?? (isTablet ? defaultId : null);
  const hasTwoPanes = isTablet && (!isClosable || detailId !== null);

  const selectRecord = useCallback(
    id =>
      isTablet
        ? setSelection({detailRoute, id})
        : navigation.navigate(detailRoute, {id}),
    [detailRoute, isTablet, navigation, setSelection],
  );
  const closePane = useCallback(() => setSelection(null), [setSelection]);
  const paneContext = useMemo(
    () => ({isBesideList: isTablet, isClosable, closePane}),
    [closePane, isClosable, isTablet],
  );
  useBackButton(isListCovered || (hasTwoPanes && isClosable), closePane);

  return (
    <View style={styles.row}>
      <View
        style={[
          hasTwoPanes ? styles.listPane : styles.fullPane,
          isListCovered && styles.hiddenPane,
        ]}>
        <ListPane selectedId={detailId} onSelect={selectRecord} />
      </View>
      {(hasTwoPanes || isListCovered) && (
        <View style={styles.fullPane}>
          <DetailPaneContext value={paneContext}>
            {detailId ? (
              <DetailPane key={detailId} id={detailId} onClose={closePane} />
            ) : (
              <EmptyState {...placeholder} isPlain />
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
};

export default SplitView;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    row: {flex: 1, flexDirection: 'row', backgroundColor: colors.page},
    listPane: {
      width: '37%',
      minWidth: 324,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    fullPane: {flex: 1, justifyContent: 'center'},
    hiddenPane: {display: 'none'},
  });
