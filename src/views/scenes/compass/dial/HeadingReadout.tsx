import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHeadingValue } from '~/hooks/useHeading';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import {
  formatCompassPoint,
  formatNorthSuffix,
  roundDirectionDeg,
} from '~/util/direction';
import { TEXT_VARIANTS } from '~/util/theme';
import { MISSING_VALUE } from '~/util/units';
import { Text } from '~/views/components/Text';

import { useDialDirectionSelector } from '../steering';
import type { DialGeometry } from './geometry';
import { useDialAccessibility } from './useDialAccessibility';
import { useReadoutNotes } from './useReadoutNotes';

/** The readout's radius at which the number has its nominal font size. */
const NOMINAL_RADIUS = 97;

/** The labels around the readout leave no room for more. */
const MAX_NOTE_FONT_SCALE = 1.1;

interface Props {
  feed: HeadingFeed;
  geometry: DialGeometry;
}

export const HeadingReadout = ({ feed, geometry }: Props) => {
  const { t } = useTranslation();
  const { reference } = useAppSelector(selectDisplayNorth);
  const selectDirection = useDialDirectionSelector(feed);
  const directionDeg = useHeadingValue(feed, state => {
    const direction = selectDirection(state);
    return direction && roundDirectionDeg(direction.angleDeg);
  });
  const notes = useReadoutNotes(feed, directionDeg !== null);
  const accessibilityProps = useDialAccessibility(feed, directionDeg, notes);

  const { center, readoutRadius } = geometry;
  const fontSize = Math.round(
    (TEXT_VARIANTS.heading.fontSize * readoutRadius) / NOMINAL_RADIUS,
  );
  const numberHeight = Math.round(fontSize * 1.2);

  return (
    <View
      {...accessibilityProps}
      style={[styles.readout, { top: center - 0.75 * numberHeight }]}
    >
      <Text
        testID="heading"
        variant="heading"
        color={directionDeg === null ? 'textMuted' : 'text'}
        isTabular
        maxFontScale={1}
        style={[styles.number, { fontSize, lineHeight: numberHeight }]}
      >
        {directionDeg === null ? MISSING_VALUE : `${directionDeg}°`}
      </Text>
      {directionDeg !== null && (
        <Text variant="title" maxFontScale={MAX_NOTE_FONT_SCALE}>
          {`${formatCompassPoint(directionDeg, t)} · ${formatNorthSuffix(reference)}`}
        </Text>
      )}
      {notes.map(({ text, color }, index) => (
        <Text
          key={index}
          variant={index === 0 ? 'secondary' : 'caption'}
          weight={index === 0 ? 'semibold' : 'medium'}
          color={color}
          align="center"
          maxFontScale={MAX_NOTE_FONT_SCALE}
          style={{ maxWidth: 1.8 * readoutRadius }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  readout: { position: 'absolute', alignItems: 'center' },
  number: { marginBottom: -7, letterSpacing: -1 },
});
