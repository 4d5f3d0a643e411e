import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLanguage } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import {
  getSliderPosition,
  getSliderZoom,
  MAX_ZOOM,
  MIN_ZOOM,
  snapZoom,
} from '~/lib/photos/zoom';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { formatNumber } from '~/util/units';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

const THUMB_WIDTH = 52;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  zoom: number;
  onChange: (zoom: number) => void;
}

const LimitButton = ({ zoom, onChange }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('Zoom to {{zoom}}x', { zoom })}
      onPress={() => onChange(zoom)}
      style={styles.limit}
    >
      <Text
        variant="secondary"
        weight="medium"
        color="onMedia"
        maxFontScale={MAX_BAR_FONT_SCALE}
      >
        {`${zoom}x`}
      </Text>
    </Touchable>
  );
};

/** Drawn by the app, because the system's slider cannot label its thumb and lights up white in Night-red. */
export const ZoomSlider = ({ zoom, onChange }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [travel, setTravel] = useState(1);
  const zoomText = `${formatNumber(zoom, zoom < 10 ? 1 : 0, language)}x`;
  const thumbOffset = getSliderPosition(zoom) * travel;

  const moveThumb = ({ x }: { x: number }) =>
    onChange(getSliderZoom((x - THUMB_WIDTH / 2) / travel));

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb);

  const stepZoom = ({ nativeEvent }: AccessibilityActionEvent) =>
    onChange(
      snapZoom(
        nativeEvent.actionName === 'increment'
          ? Math.floor(zoom) + 1
          : Math.ceil(zoom) - 1,
      ),
    );

  return (
    <View style={styles.row}>
      <LimitButton zoom={MIN_ZOOM} onChange={onChange} />
      <GestureDetector gesture={pan}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('Zoom')}
          aria-valuemin={MIN_ZOOM}
          aria-valuemax={MAX_ZOOM}
          aria-valuenow={Math.round(zoom)}
          aria-valuetext={zoomText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepZoom}
          onLayout={({ nativeEvent: { layout } }) =>
            setTravel(Math.max(1, layout.width - THUMB_WIDTH))
          }
          style={styles.slider}
        >
          <View style={styles.track} />
          <View
            style={[styles.fill, { width: thumbOffset + THUMB_WIDTH / 2 }]}
          />
          <View style={[styles.thumb, { left: thumbOffset }]}>
            <Text
              variant="secondary"
              weight="semibold"
              color="onMediaAccent"
              isTabular
              maxFontScale={MAX_BAR_FONT_SCALE}
            >
              {zoomText}
            </Text>
          </View>
        </View>
      </GestureDetector>
      <LimitButton zoom={MAX_ZOOM} onChange={onChange} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', paddingHorizontal: 10, paddingTop: 4 },
  limit: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.onMedia,
    opacity: 0.35,
  },
  fill: {
    position: 'absolute',
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.mediaAccent,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: colors.mediaAccent,
  },
}));
