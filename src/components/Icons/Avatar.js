import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import Circle from './Circle';

/** A qualifier in brackets is not part of the name. */
const getInitials = name => {
  const letters = name
    .replace(/ \(.*\)$/, '')
    .trim()
    .split(/\s+/)
    .map(([firstLetter]) => firstLetter);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
};

const Avatar = ({name, size = 38, fill = 'primary'}) => {
  const {background, foreground} = useTheme().fills[fill];
  return (
    <Circle size={size} color={background}>
      <AppText
        variant={size > 48 ? 'title' : 'link'}
        color={foreground}
        allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Circle>
  );
};

export default Avatar;
