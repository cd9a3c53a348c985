import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';

/** Shows `overlay`, if there is one, in place of `children`. They stay mounted, so no screen or typed text is lost. */
const OverlayHost = ({overlay, children, ...viewProps}) => {
  const styles = useStyles(buildStyles);
  const isCovered = Boolean(overlay);
  return (
    <View style={styles.content} {...viewProps}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hiddenContent]}>
        {children}
      </View>
      {isCovered && <View style={styles.overlay}>{overlay}</View>}
    </View>
  );
};

export default OverlayHost;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    content: {flex: 1},
    // `display: 'none'` would destroy the native views, and with them scroll positions and a signature.
    hiddenContent: {opacity: 0, pointerEvents: 'none'},
    overlay: {position: 'absolute', inset: 0, backgroundColor: colors.page},
  });
