import {StyleSheet} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';

/** @param {{label: string, onPress(): void}} [props.headerAction] */
const IdentifyLayout = ({title, headerAction, ...layoutProps}) => (
  <ScreenLayout
    header={
      <ScreenHeader
        leading="close"
        title={title}
        actions={
          headerAction && (
            <LinkButton
              {...headerAction}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={styles.action}
            />
          )
        }
      />
    }
    {...layoutProps}
  />
);

export default IdentifyLayout;

const styles = StyleSheet.create({action: {paddingHorizontal: 8}});
