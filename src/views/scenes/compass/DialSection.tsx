import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useHeadingValue } from '~/hooks/useHeading';
import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { HEADER_HEIGHT, TAB_BAR_HEIGHT } from '~/util/theme';

import { Dial } from './dial';
import { DialBanner } from './DialBanner';
import { DialToggles } from './DialToggles';
import { MissingSensorNotice } from './MissingSensorNotice';

/** Height of everything under the dial at the default text size. */
const DATA_PANEL_HEIGHT = 360;
const MIN_DIAL_SIZE = 288;
const MAX_DIAL_SIZE = 400;
/** On a narrower screen the toggles do not fit in the corners beside the ring. */
const MIN_WIDTH_FOR_CORNER_TOGGLES = 375;

/** The largest dial with which every reading still fits on the screen. */
const useDialSize = () => {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight =
    height - top - bottom - HEADER_HEIGHT - TAB_BAR_HEIGHT - DATA_PANEL_HEIGHT;

  return Math.min(
    Math.max(freeHeight, MIN_DIAL_SIZE),
    width - 24,
    MAX_DIAL_SIZE,
  );
};

export const DialSection = ({ feed }: { feed: HeadingFeed }) => {
  const size = useDialSize();
  const { width } = useSafeAreaFrame();
  const { hasLargeText } = useTheme();
  const isSensorMissing = useHeadingValue(feed, state => state.isSensorMissing);
  const hasCornerToggles =
    width >= MIN_WIDTH_FOR_CORNER_TOGGLES && !hasLargeText;

  return (
    <View>
      <DialToggles
        hasDial={!isSensorMissing}
        style={hasCornerToggles && styles.cornerToggles}
      />
      {isSensorMissing ? (
        <MissingSensorNotice size={size} />
      ) : (
        <Dial feed={feed} size={size} />
      )}
      <DialBanner feed={feed} />
    </View>
  );
};

const styles = StyleSheet.create({
  cornerToggles: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
