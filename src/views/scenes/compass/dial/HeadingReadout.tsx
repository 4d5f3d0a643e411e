import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHeadingValue } from '~/hooks/useHeading';
import { roundDirectionDeg } from '~/lib/geo/angles';
import { convertFromMagnetic } from '~/lib/geo/north';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { formatCompassPoint, formatNorthSuffix } from '~/util/direction';
import { MISSING_VALUE } from '~/util/units';
import { Text } from '~/views/components/Text';

import { useDialAccessibility } from './useDialAccessibility';

export const HeadingReadout = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const north = useAppSelector(selectDisplayNorth);
  const headingDeg = useHeadingValue(
    feed,
    ({ estimate }) =>
      estimate &&
      roundDirectionDeg(
        convertFromMagnetic(estimate.headingDeg, north).angleDeg,
      ),
  );
  const accessibilityProps = useDialAccessibility(feed, headingDeg);

  return (
    <View {...accessibilityProps} style={styles.readout}>
      <Text testID="heading" variant="heading" isTabular maxFontScale={1}>
        {headingDeg === null ? MISSING_VALUE : `${headingDeg}°`}
      </Text>
      {headingDeg === null ? (
        <Text variant="secondary" color="textMuted" maxFontScale={1.3}>
          {t('Waiting for the sensor…')}
        </Text>
      ) : (
        <Text variant="title" color="accent" maxFontScale={1.3}>
          {`${formatCompassPoint(headingDeg, t)} · ${formatNorthSuffix(north.reference)}`}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { alignItems: 'center', paddingTop: 8 },
});
