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
  ZOOM_STOPS,
} from '~/lib/photos/zoom';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { formatNumber } from '~/util/units';
import { Text } from '~/views/components/Text';

import { useControlPalette } from './palette';

const STOP_SIZE = 32;
const THUMB_HEIGHT = 34;

/** A touch that moves less is a tap, which selects a stop anywhere within its touch target. */
const MIN_DRAG_DISTANCE = 6;
const DRAG_SNAP_DISTANCE = 5;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  zoom: number;
  onChange: (zoom: number) => void;
}

/** Drawn by the app, because the system's slider has no labelled stops and lights up white in Night-red. */
export const ZoomSlider = ({ zoom, onChange }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { activeStyle, onActive } = useControlPalette();
  const language = useLanguage();
  const [travel, setTravel] = useState(1);
  const zoomText = `${formatNumber(zoom, Number.isInteger(zoom) ? 0 : 1, language)}x`;

  const getOffset = (value: number) => ({
    left: getSliderPosition(value) * travel,
  });

  const moveThumb = (x: number, snapDistance: number) =>
    onChange(
      getSliderZoom((x - MIN_TOUCH_SIZE / 2) / travel, snapDistance / travel),
    );

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onBegin(({ x }) => moveThumb(x, MIN_TOUCH_SIZE / 2))
    .onUpdate(({ x }) => moveThumb(x, DRAG_SNAP_DISTANCE));

  const stepZoom = ({ nativeEvent }: AccessibilityActionEvent) =>
    onChange(
      nativeEvent.actionName === 'increment'
        ? (ZOOM_STOPS.find(stop => stop > zoom) ?? MAX_ZOOM)
        : Math.max(MIN_ZOOM, ...ZOOM_STOPS.filter(stop => stop < zoom)),
    );

  return (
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
          setTravel(Math.max(1, layout.width - MIN_TOUCH_SIZE))
        }
        style={styles.slider}
      >
        <View style={styles.track} />
        {ZOOM_STOPS.map(stop => (
          <View key={stop} style={[styles.slot, getOffset(stop)]}>
            <View style={styles.stop}>
              <Text variant="caption" weight="semibold" maxFontScale={1}>
                {stop}
              </Text>
            </View>
          </View>
        ))}
        <View style={[styles.slot, getOffset(zoom)]}>
          <View style={[styles.stop, styles.thumb, activeStyle]}>
            <Text
              variant="secondary"
              weight="semibold"
              color={onActive}
              numberOfLines={1}
              maxFontScale={1}
            >
              {zoomText}
            </Text>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(colors => ({
  slider: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: 16,
    marginTop: 4,
  },
  track: {
    height: 2,
    marginHorizontal: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.chipOutline,
  },
  slot: { position: 'absolute', width: MIN_TOUCH_SIZE, alignItems: 'center' },
  stop: {
    minWidth: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: THUMB_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.mediaSurface,
  },
  thumb: { minWidth: THUMB_HEIGHT, height: THUMB_HEIGHT, paddingHorizontal: 5 },
}));
