import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {ROUTES} from '@constants/routeNames';
import {CARD_PADDING, CARD_RADIUS, GAP} from '@constants/sizing';
import {
  describeLoanRestriction,
  findRequiredTemplateId,
} from '@domain/loanRestrictions';
import {useLookup} from '@providers/LookupProvider';
import {useStyles} from '@providers/ThemeProvider';
import {joinLines} from '@utils/text';
import {getRestrictionIcon} from '../restrictionIcons';

const MIN_TEXT_WIDTH = 130;

const RestrictionRow = ({asset, restriction, templateId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(buildStyles);
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  const template = useLookup('template').byId[templateId];
  const startInspection = () =>
    navigation.navigate(ROUTES.RUN_INSPECTION, {assetId: asset.id, templateId});

  return (
    <View style={styles.row}>
      <Icon name={getRestrictionIcon(restriction)} size={22} />
      <View style={styles.rowBody}>
        <AppText
          variant="secondary"
          color="text"
          style={[styles.text, {flexBasis}]}>
          {joinLines(
            describeLoanRestriction(restriction, asset.assetTag),
            asset.schedules?.length > 1 && template?.name,
          )}
        </AppText>
        {templateId && (
          <LinkButton label={t('lend.checkNow')} onPress={startInspection} />
        )}
      </View>
    </View>
  );
};

/** One inspection clears every restriction with its template, so only the first of them offers it. */
const ItemRows = ({item: {asset, shownRestrictions}}) => {
  const templateIds = shownRestrictions.map(restriction =>
    findRequiredTemplateId(asset, restriction),
  );
  return shownRestrictions.map((restriction, index) => {
    const templateId = templateIds[index];
    const isFirstWithTemplate = templateIds.indexOf(templateId) === index;
    return (
      <RestrictionRow
        key={`${restriction.code}:${restriction.refId}`}
        asset={asset}
        restriction={restriction}
        templateId={isFirstWithTemplate ? templateId : undefined}
      />
    );
  });
};

/** The `shownRestrictions` of a handover's `items`. Renders nothing if there are none. */
const RestrictionNotes = ({title, items}) => {
  const styles = useStyles(buildStyles);
  if (items.every(item => item.shownRestrictions.length === 0)) {
    return null;
  }
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <AppText variant="cardTitle" role="heading">
        {title}
      </AppText>
      {items.map(item => (
        <ItemRows key={item.id} item={item} />
      ))}
    </View>
  );
};

export default RestrictionNotes;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      padding: CARD_PADDING,
      paddingBottom: 6,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.warningTint,
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: GAP},
    rowBody: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: GAP,
    },
    text: {flexGrow: 1, flexShrink: 1, paddingVertical: 6},
  });
