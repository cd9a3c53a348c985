import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import EmptyState from '@components/States/EmptyState';
import {useStyles} from '@providers/ThemeProvider';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {DetailPaneContext} from './DetailPaneContext';

/**
 * A list beside its detail on a tablet. On a phone, selecting opens `detailRoute` instead.
 * `ListPane` receives `{selectedId, onSelect}` and `DetailPane` receives `{id, onClose}`.
 */
const SplitView = ({ListPane, DetailPane, detailRoute, placeholder}) => {
  const styles = useStyles(buildStyles);
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  // A list with tabs can change `detailRoute`, and an id is valid only for the route that selected it.
  const [idsByRoute, setIdsByRoute] = useState({});
  const selectedId = idsByRoute[detailRoute] ?? null;
  const setSelectedId = useCallback(
    id => setIdsByRoute({[detailRoute]: id}),
    [detailRoute],
  );
  const openDetail = useCallback(
    id => navigation.navigate(detailRoute, {id}),
    [navigation, detailRoute],
  );

  return (
    <View style={styles.row}>
      <View style={isTablet ? styles.listPane : styles.fullPane}>
        <ListPane
          selectedId={isTablet ? selectedId : null}
          onSelect={isTablet ? setSelectedId : openDetail}
        />
      </View>
      {isTablet && (
        <View style={styles.fullPane}>
          <DetailPaneContext value={true}>
            {selectedId ? (
              <DetailPane
                key={selectedId}
                id={selectedId}
                onClose={() => setSelectedId(null)}
              />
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
      minWidth: 310,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    fullPane: {flex: 1, justifyContent: 'center'},
  });
