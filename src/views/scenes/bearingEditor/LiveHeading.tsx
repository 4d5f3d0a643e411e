import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCompassWarning } from '~/hooks/useCompassWarning';
import { useHeadingValue } from '~/hooks/useHeading';
import { convertFromMagnetic, type DisplayNorth } from '~/lib/geo/north';
import type { HeadingFeed } from '~/runtime/headingFeed';
import {
  formatDirection,
  formatHeadingAccuracy,
  isHeadingAccuracyPoor,
} from '~/util/direction';
import { Banner } from '~/views/components/Banner';
import { Text } from '~/views/components/Text';

interface Props {
  feed: HeadingFeed;
  north: DisplayNorth;
}

/** What "Use heading" would take, with its accuracy and any warning. */
export const LiveHeading = ({ feed, north }: Props) => {
  const { t } = useTranslation();
  const heading = useHeadingValue(
    feed,
    ({ estimate }) =>
      estimate &&
      formatDirection(convertFromMagnetic(estimate.headingDeg, north)),
  );
  const accuracyDeg = useHeadingValue(feed, ({ estimate }) =>
    Math.ceil(estimate?.accuracyDeg ?? 0),
  );
  const isUpright = useHeadingValue(
    feed,
    ({ estimate }) => estimate?.pose === 'upright',
  );
  const warning = useCompassWarning(feed);
  if (heading === null) return null;

  return (
    <>
      <View accessible testID="live-heading" style={styles.row}>
        <Text color="textMuted" style={styles.label}>
          {isUpright ? t('Camera direction') : t('Heading')}
        </Text>
        <View style={styles.figures}>
          <Text weight="semibold" isTabular>
            {heading}
          </Text>
          <Text
            color={isHeadingAccuracyPoor(accuracyDeg) ? 'warning' : 'textMuted'}
            isTabular
          >
            {formatHeadingAccuracy(accuracyDeg)}
          </Text>
        </View>
      </View>
      {warning && <Banner {...warning} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    paddingHorizontal: 4,
  },
  label: { flexGrow: 1 },
  figures: { flexDirection: 'row', gap: 8 },
});
