import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import EmptyState from './EmptyState';

const CrashNotice = ({isStorageFull, onRestart}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.page}>
      <EmptyState
        isPlain
        icon="alert-circle-outline"
        title={t(isStorageFull ? 'storageFull.title' : 'states.crashed')}
        message={t(
          isStorageFull ? 'storageFull.message' : 'states.crashedHint',
        )}
        action={{label: t('states.restart'), onPress: onRestart}}
      />
    </View>
  );
};

/** Restarting remounts the screens. Drafts and the outbox are in SQLite, so nothing is lost. */
class CrashBoundary extends Component {
  state = {hasCrashed: false, errorCode: null};

  static getDerivedStateFromError = error => ({
    hasCrashed: true,
    errorCode: error?.code,
  });

  render() {
    return this.state.hasCrashed ? (
      <CrashNotice
        isStorageFull={this.state.errorCode === 'storage_failed'}
        onRestart={() => this.setState({hasCrashed: false})}
      />
    ) : (
      this.props.children
    );
  }
}

export default CrashBoundary;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    page: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
  });
