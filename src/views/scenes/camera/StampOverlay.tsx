import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNextCaptureNumber } from '~/hooks/data/captures';
import { useStampFormat } from '~/hooks/useStampFormat';
import { createThemedStyles } from '~/hooks/useTheme';
import type { NamedArea } from '~/lib/photos/placeName';
import { buildStampLines, type StampLine } from '~/lib/photos/stampLines';
import { hasTabularDigits } from '~/lib/photos/stampPainter';
import { STAMP_STYLE } from '~/lib/photos/stampStyle';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { Text } from '~/views/components/Text';

import { StampRose } from './StampRose';
import { useLiveSnapshot } from './useLiveSnapshot';

const Line = ({ line, shortEdge }: { line: StampLine; shortEdge: number }) => {
  const fontSize =
    shortEdge *
    (line.isTitle ? STAMP_STYLE.titleFontSize : STAMP_STYLE.bodyFontSize);

  return (
    <Text
      color="onMedia"
      weight={line.isTitle ? 'semibold' : 'medium'}
      align="left"
      isTabular={hasTabularDigits(line.kind)}
      numberOfLines={STAMP_STYLE.maxWrappedLineCount}
      allowFontScaling={false}
      maxFontScale={1}
      style={{ fontSize, lineHeight: fontSize * STAMP_STYLE.lineHeight }}
    >
      {line.text}
    </Text>
  );
};

interface Props {
  feed: HeadingFeed;
  areas: readonly NamedArea[];
  /** The frame's short edge, by which the stamp is scaled as it is on the photo. */
  shortEdge: number;
  /** A control that sits on top of the stamp. */
  action: ReactNode;
}

export const StampOverlay = ({ feed, areas, shortEdge, action }: Props) => {
  const styles = useStyles();
  const format = useStampFormat();
  const snapshot = useLiveSnapshot(feed, areas);
  const projectNumber = useNextCaptureNumber(snapshot.projectName);
  const lines = buildStampLines({ ...snapshot, projectNumber }, format);
  const spacing = {
    gap: shortEdge * STAMP_STYLE.horizontalPadding,
    paddingHorizontal: shortEdge * STAMP_STYLE.horizontalPadding,
    paddingVertical: shortEdge * STAMP_STYLE.verticalPadding,
  };

  return (
    <>
      <View style={styles.aboveStamp}>
        {snapshot.placeName !== null && (
          <Text
            variant="caption"
            weight="regular"
            color="onMedia"
            maxFontScale={1}
            style={styles.credit}
          >
            © OpenStreetMap
          </Text>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      {lines.length > 0 && (
        <View testID="stamp-overlay" accessible style={[styles.stamp, spacing]}>
          {snapshot.headingDeg !== null && (
            <StampRose headingDeg={snapshot.headingDeg} shortEdge={shortEdge} />
          )}
          <View style={styles.lines}>
            {lines.map(line => (
              <Line key={line.kind} line={line} shortEdge={shortEdge} />
            ))}
          </View>
        </View>
      )}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  aboveStamp: { flexDirection: 'row', alignItems: 'flex-end' },
  credit: {
    paddingHorizontal: 5,
    borderTopRightRadius: 6,
    fontSize: 10,
    backgroundColor: colors.mediaScrim,
  },
  action: { flex: 1, alignItems: 'flex-end', paddingHorizontal: 10 },
  stamp: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.mediaScrim,
  },
  lines: { flex: 1 },
}));
