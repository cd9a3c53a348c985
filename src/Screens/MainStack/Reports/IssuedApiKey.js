import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {CONTROL_RADIUS, GAP} from '@constants/sizing';
import {useHttpClient} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useStyles} from '@providers/ThemeProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {buildPowerQuery} from './buildPowerQuery';

const STEP_NAMES = ['send', 'open', 'paste', 'connect'];

/** Shows a new key, which the server returns only once. */
const IssuedApiKey = ({issuedKey, onDone}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const {apiUrl} = useHttpClient();
  const {shareSheet} = usePlatformServices();
  const [shareText] = useAsyncAction(text => shareSheet.shareText(text));

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('apiKeys.issuedTitle')}
          subtitle={issuedKey.name}
        />
      }
      footer={<ActionButton label={t('apiKeys.done')} onPress={onDone} />}>
      <ScrollContent>
        <Banner
          tone="warning"
          isAnnounced
          title={t('apiKeys.shownOnce')}
          message={t('apiKeys.shownOnceHint')}
        />
        <Card>
          <AppText selectable style={styles.key}>
            {issuedKey.key}
          </AppText>
          <ActionButton
            variant="secondary"
            icon="share-variant-outline"
            label={t('apiKeys.shareKey')}
            onPress={() => shareText(issuedKey.key)}
          />
        </Card>
        <Card>
          <AppText variant="section" role="heading">
            {t('apiKeys.stepsTitle')}
          </AppText>
          {STEP_NAMES.map(name => (
            <AppText key={name} color="secondaryText">
              {t(`apiKeys.steps.${name}`)}
            </AppText>
          ))}
          <ActionButton
            variant="secondary"
            icon="share-variant-outline"
            label={t('apiKeys.shareQuery')}
            onPress={() => shareText(buildPowerQuery(apiUrl, issuedKey.key))}
          />
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default IssuedApiKey;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    // A monospaced font tells l from I and 0 from O.
    key: {
      padding: GAP,
      borderRadius: CONTROL_RADIUS,
      backgroundColor: colors.page,
      fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    },
  });
