import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '@providers/ThemeProvider';

/** A tool case with a tick. */
const Logo = ({size = 72}) => {
  const {background, foreground} = useTheme().fills.primary;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={background} />
      <Path
        d="M37 34v-6a4 4 0 0 1 4-4h14a4 4 0 0 1 4 4v6"
        stroke={foreground}
        strokeWidth={5}
        fill="none"
      />
      <Rect x={19} y={33} width={58} height={40} rx={7} fill={foreground} />
      <Path
        d="M37 53l8 8 15-16"
        stroke={background}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
};

export default Logo;
