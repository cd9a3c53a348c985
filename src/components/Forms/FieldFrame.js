import {useContext, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '@components/Text/AppText';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import {FormScrollContext} from './FormScrollContext';

/** The label above a control, and its error or hint below. */
const FieldFrame = ({
  label,
  isRequired = false,
  hint,
  error,
  style,
  children,
}) => {
  const viewRef = useRef(null);
  const formScroll = useContext(FormScrollContext);

  useAnnouncement(error && [label, error].filter(Boolean).join(': '));
  useEffect(() => {
    if (error && formScroll) {
      const view = viewRef.current;
      formScroll.invalidFieldViews.add(view);
      return () => formScroll.invalidFieldViews.delete(view);
    }
  }, [error, formScroll]);

  return (
    <View ref={viewRef} style={[styles.frame, style]}>
      {Boolean(label) && (
        <AppText variant="label">
          {label}
          {isRequired && (
            <AppText variant="label" color="danger">
              &nbsp;*
            </AppText>
          )}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="emphasis" color="danger">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
};

export default FieldFrame;

const styles = StyleSheet.create({frame: {gap: 6}});
