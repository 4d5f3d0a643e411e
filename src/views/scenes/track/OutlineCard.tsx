import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { fitOutline } from '~/lib/tracks/outline';
import type { TrackShape } from '~/lib/tracks/shape';
import { formatCompassPoint } from '~/util/direction';
import { Card } from '~/views/components/Card';
import { Skeleton } from '~/views/components/Skeleton';
import { Text } from '~/views/components/Text';

import { OutlineDrawing } from './OutlineDrawing';
import { OutlineUser, UserCaption } from './OutlineUser';
import { useCardWidth } from './useCardWidth';

const OUTLINE_HEIGHT = 216;
const OUTLINE_PADDING = 20;
const MAX_SCALE_BAR_WIDTH = 88;

const ScaleBar = ({ metresPerPoint }: { metresPerPoint: number }) => {
  const styles = useStyles();
  const { lengthM, label } = useUnitFormatter().getScaleLength(
    metresPerPoint * MAX_SCALE_BAR_WIDTH,
  );

  return (
    <View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View style={[styles.scaleBar, { width: lengthM / metresPerPoint }]} />
    </View>
  );
};

interface Props {
  trackId: string;
  /** Undefined while it loads. */
  shape: TrackShape | undefined;
}

export const OutlineCard = ({ trackId, shape }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useCardWidth();
  const frame = useMemo(
    () => ({ width, height: OUTLINE_HEIGHT, padding: OUTLINE_PADDING }),
    [width],
  );
  const outline = useMemo(
    () => shape && fitOutline(shape.vertices, frame),
    [shape, frame],
  );

  if (!shape || !outline) {
    return (
      <Card
        accessible
        aria-busy
        aria-label={t('Loading track…')}
        style={styles.skeleton}
      >
        <Skeleton height={OUTLINE_HEIGHT} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <OutlineDrawing
        trackId={trackId}
        shape={shape}
        outline={outline}
        frame={frame}
      />
      <View style={styles.legend}>
        <ScaleBar metresPerPoint={outline.metresPerPoint} />
        <UserCaption shape={shape} />
        <Text variant="caption" color="textMuted">
          {`${formatCompassPoint(0, t)} ↑`}
        </Text>
      </View>
      <OutlineUser outline={outline} frame={frame} />
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 12 },
  skeleton: { paddingVertical: 17 },
  legend: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 12,
    paddingHorizontal: 16,
  },
  scaleBar: {
    height: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textMuted,
  },
}));
