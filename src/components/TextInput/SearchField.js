import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import Icon from '@components/Icons/Icon';
import {MAX_NAME_LENGTH} from '@constants/limits';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {reportUserActivity} from '@utils/userActivity';
import {buildFieldStyles} from './fieldStyles';

const SearchField = ({label, value, onChangeText, trailing}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(buildFieldStyles);
  return (
    <View style={[styles.box, styles.searchBox]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.input}
        value={value}
        onChange={reportUserActivity}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="secondaryText"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
};

export default SearchField;
