import { View } from 'react-native';

import { useNextProjectNumber } from '~/hooks/useNextProjectNumber';
import { useStampFormat } from '~/hooks/useStampFormat';
import { createThemedStyles } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import type { NamedArea } from '~/lib/photos/placeName';
import { buildStampLines } from '~/lib/photos/stampLines';
import { STAMP_STYLE } from '~/lib/photos/stampStyle';
import { Text } from '~/views/components/Text';

import { useLiveSnapshot } from './useLiveSnapshot';

interface Props {
  feed: HeadingFeed;
  areas: readonly NamedArea[];
  unsavedProjectNames: readonly (string | null)[];
  /** The frame's short edge, by which the stamp is scaled as it is on the photo. */
  shortEdge: number;
}

function getTextSize(shortEdge: number, isTitle: boolean) {
  const fontSize =
    shortEdge *
    (isTitle ? STAMP_STYLE.titleFontSize : STAMP_STYLE.bodyFontSize);
  return { fontSize, lineHeight: fontSize * STAMP_STYLE.lineHeight };
}

export const StampOverlay = ({
  feed,
  areas,
  unsavedProjectNames,
  shortEdge,
}: Props) => {
  const styles = useStyles();
  const format = useStampFormat();
  const { snapshot } = useLiveSnapshot(feed, areas);
  const nextNumber = useNextProjectNumber(snapshot.projectName);
  const unsavedCount = unsavedProjectNames.filter(
    name => name === snapshot.projectName,
  ).length;

  const projectNumber = nextNumber === null ? null : nextNumber + unsavedCount;
  const lines = buildStampLines({ ...snapshot, projectNumber }, format);
  if (lines.length === 0) return null;

  const padding = {
    paddingHorizontal: shortEdge * STAMP_STYLE.horizontalPadding,
    paddingVertical: shortEdge * STAMP_STYLE.verticalPadding,
  };

  return (
    <View testID="stamp-overlay" accessible style={[styles.stamp, padding]}>
      {lines.map(({ kind, text, isTitle }) => (
        <Text
          key={kind}
          color="onMedia"
          weight={isTitle ? 'semibold' : 'medium'}
          isTabular={kind !== 'placeName' && kind !== 'project'}
          numberOfLines={STAMP_STYLE.maxWrappedLineCount}
          style={getTextSize(shortEdge, isTitle)}
        >
          {text}
        </Text>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  stamp: { backgroundColor: colors.mediaScrim },
}));
