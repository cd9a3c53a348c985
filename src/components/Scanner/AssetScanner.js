import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import ScrollContent from '@components/Layout/ScrollContent';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useSheet} from '@utils/Hooks/useSheet';
import LinkCodeSheet from './LinkCodeSheet';
import SharedCodeSheet from './SharedCodeSheet';
import UnknownCodeBanner from './UnknownCodeBanner';
import Viewfinder from './Viewfinder';

/**
 * The body of a scanning screen: the viewfinder, the result of the last scan, and `children`.
 * @param props.scanner the result of `useAssetScanner`
 * @param [props.isPaused] set it while a sheet covers the screen
 */
const AssetScanner = ({
  scanner,
  hint,
  isPaused = false,
  isLarge = false,
  children,
}) => {
  const isTablet = useIsTablet();
  const linkSheet = useSheet();
  const scrollViewRef = useRef(null);
  const {feedback, unknownCode, candidates} = scanner.result;

  useEffect(() => {
    if (feedback || unknownCode) {
      scrollViewRef.current.scrollTo({y: 0});
    }
  }, [feedback, unknownCode]);

  return (
    <View style={[styles.body, isTablet && styles.row]}>
      <Viewfinder
        hint={hint}
        isPaused={isPaused || linkSheet.props.isOpen || Boolean(candidates)}
        style={isLarge ? styles.largeViewfinder : styles.viewfinder}
        onCode={scanner.matchCode}
      />
      <View style={styles.results}>
        <ScrollContent ref={scrollViewRef}>
          {feedback && <Banner isAnnounced {...feedback} />}
          {unknownCode && (
            <UnknownCodeBanner
              code={unknownCode}
              onLink={linkSheet.openSheet}
            />
          )}
          {children}
        </ScrollContent>
      </View>
      <SharedCodeSheet
        assets={candidates}
        onSelect={scanner.selectAsset}
        onClose={scanner.clearResult}
      />
      <LinkCodeSheet
        {...linkSheet.props}
        code={unknownCode}
        onLinked={scanner.selectAsset}
      />
    </View>
  );
};

export default AssetScanner;

const styles = StyleSheet.create({
  body: {flex: 1},
  row: {flexDirection: 'row'},
  viewfinder: {flex: 3},
  largeViewfinder: {flex: 6},
  results: {flex: 4},
});
