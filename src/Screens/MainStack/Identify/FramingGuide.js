import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import Icon from '@components/Icons/Icon';
import {useStyles, useTheme} from '@providers/ThemeProvider';

const MAX_FRAME_SIZE = 200;
const CORNER_MARKS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

/** A drawing of a viewfinder that one item fills. */
const FramingGuide = () => {
  const {colors} = useTheme();
  const styles = useStyles(buildStyles);
  const size = Math.min(MAX_FRAME_SIZE, useWindowDimensions().height / 4.5);

  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={CORNER_MARKS}
          fill="none"
          stroke={colors.link}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.subject}>
        <Icon name="forklift" size={Math.round(size * 0.76)} color="link" />
      </View>
    </View>
  );
};

export default FramingGuide;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    backdrop: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: 22,
      borderRadius: 10,
      backgroundColor: colors.tint,
    },
    subject: {position: 'absolute'},
  });
