import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { useHeadingValue } from '~/hooks/useHeading';
import { createThemedStyles } from '~/hooks/useTheme';
import { convertFromMagnetic } from '~/lib/geo/north';
import { formatElevation } from '~/lib/photos/photoValues';
import { getSlopePercent } from '~/lib/photos/sight';
import { getAzimuthFault, type CameraHeading } from '~/lib/photos/snapshot';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import {
  formatDirection,
  formatHeadingAccuracy,
  isHeadingAccuracyPoor,
} from '~/util/direction';
import { CARD_RADIUS } from '~/util/theme';
import { formatNumber, MISSING_VALUE } from '~/util/units';
import { Text } from '~/views/components/Text';

import { MAX_OVERLAY_FONT_SCALE, TAPE_HEIGHT } from '../layout';
import { useCameraHeading } from '../useLiveSnapshot';

interface FigureProps {
  label: string;
  value: string;
  detail: string;
  isWarning?: boolean;
}

const Figure = ({ label, value, detail, isWarning = false }: FigureProps) => {
  const styles = useStyles();
  const textProps = {
    color: isWarning ? 'warning' : 'onMedia',
    isTabular: true,
    numberOfLines: 1,
  } as const;

  return (
    <View
      accessible
      aria-label={`${label}, ${value}, ${detail}`}
      style={styles.figure}
    >
      <Text variant="value" maxFontScale={1} {...textProps}>
        {value}
      </Text>
      <Text
        variant="caption"
        maxFontScale={MAX_OVERLAY_FONT_SCALE}
        {...textProps}
      >
        {detail}
      </Text>
    </View>
  );
};

const Azimuth = ({ heading }: { heading: CameraHeading }) => {
  const { t } = useTranslation();
  const north = useAppSelector(selectDisplayNorth);
  const label = t('Azimuth');

  return getAzimuthFault(heading) === 'steep' ? (
    <Figure label={label} value={MISSING_VALUE} detail={t('Too steep')} />
  ) : (
    <Figure
      label={label}
      value={formatDirection(
        convertFromMagnetic(heading.cameraAzimuthDeg, north),
      )}
      detail={formatHeadingAccuracy(heading.accuracyDeg)}
      isWarning={isHeadingAccuracyPoor(heading.accuracyDeg)}
    />
  );
};

const Elevation = ({ elevationDeg }: { elevationDeg: number }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const slopePercent = getSlopePercent(elevationDeg);

  return (
    <Figure
      label={t('Tilt')}
      value={formatElevation(elevationDeg, language)}
      detail={
        slopePercent === null
          ? MISSING_VALUE
          : t('{{percent}}% slope', {
              percent: formatNumber(slopePercent, 0, language),
            })
      }
    />
  );
};

/** It renders at most 10 times a second, and only when a figure changes. */
export const SightReadout = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const heading = useCameraHeading(feed);
  const isSensorMissing = useHeadingValue(feed, state => state.isSensorMissing);

  return (
    <View style={styles.readout}>
      {heading ? (
        <>
          <Azimuth heading={heading} />
          <Elevation elevationDeg={heading.cameraElevationDeg} />
        </>
      ) : (
        <Text
          variant="secondary"
          color="onMedia"
          maxFontScale={MAX_OVERLAY_FONT_SCALE}
          style={styles.message}
        >
          {isSensorMissing
            ? t('This device has no compass sensor')
            : t('Waiting for the compass…')}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  readout: {
    alignSelf: 'center',
    flexDirection: 'row',
    marginTop: TAPE_HEIGHT + 8,
    padding: 6,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  figure: { minWidth: 108, alignItems: 'center', paddingHorizontal: 10 },
  message: { paddingHorizontal: 8 },
}));
