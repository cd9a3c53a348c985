import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ActionButton from '@components/Buttons/ActionButton';
import AppText from '@components/Text/AppText';
import {describeError} from '@utils/describeError';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';

const RefusalActions = ({
  item: {errorCode, onRetry, onDiscard},
  description,
}) => {
  const {t} = useTranslation();
  const discardSheet = useSheet();
  const [retryItem, isRetrying] = useAsyncAction(onRetry);
  const [discardItem] = useAsyncAction(onDiscard);

  return (
    <View style={styles.section}>
      <Banner tone="danger" message={describeError({code: errorCode})} />
      {!onDiscard && (
        <AppText variant="secondary">{t('sync.cannotDiscard')}</AppText>
      )}
      {!onRetry && (
        <AppText variant="secondary">{t('sync.cannotRetry')}</AppText>
      )}
      <View style={styles.buttons}>
        {onDiscard && (
          <ActionButton
            variant="secondary"
            label={t('sync.discard')}
            style={styles.button}
            onPress={discardSheet.openSheet}
          />
        )}
        {onRetry && (
          <ActionButton
            label={t('common.retry')}
            isLoading={isRetrying}
            style={styles.button}
            onPress={retryItem}
          />
        )}
      </View>
      <ConfirmSheet
        {...discardSheet.props}
        isDestructive
        title={t('sync.discardTitle', {description})}
        message={t('sync.discardMessage')}
        confirmLabel={t('sync.discardConfirm')}
        onConfirmed={discardItem}
      />
    </View>
  );
};

export default RefusalActions;

const styles = StyleSheet.create({
  section: {gap: 10, paddingBottom: 10},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 10},
  button: {flexGrow: 1},
});
