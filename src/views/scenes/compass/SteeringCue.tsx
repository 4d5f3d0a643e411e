import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectGuidance, selectIsGuidanceStale } from '~/store/targetSelectors';
import type { ColorName } from '~/util/theme';
import { MISSING_VALUE } from '~/util/units';
import { Icon, type IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { useDeviationDeg } from './useDeviation';
import { useOnBearingPulse } from './useOnBearingPulse';

/** The width of "+180°", so that the instruction beside it stays still. */
const DEVIATION_WIDTH = 54;

interface Cue {
  icon: IconName;
  color: ColorName;
  title: string;
  instruction?: string;
}

const useCue = (deviationDeg: number | null): Cue => {
  const { t } = useTranslation();
  const guidanceStatus = useAppSelector(state => selectGuidance(state)?.status);
  const isGuidanceStale = useAppSelector(selectIsGuidanceStale);

  if (isGuidanceStale || guidanceStatus === 'uncertain')
    return {
      icon: 'help-circle-outline',
      color: 'warning',
      title: t('Weak GPS'),
    };
  if (guidanceStatus === 'arrived')
    return { icon: 'flag', color: 'bearingAligned', title: t('Arrived') };
  if (deviationDeg === null)
    return {
      icon: 'navigate-outline',
      color: 'textMuted',
      title: MISSING_VALUE,
    };
  if (deviationDeg === 0)
    return {
      icon: 'checkmark-circle',
      color: 'bearingAligned',
      title: t('On bearing'),
    };

  return deviationDeg > 0
    ? {
        icon: 'arrow-redo',
        color: 'deviation',
        title: `+${deviationDeg}°`,
        instruction: t('Turn right'),
      }
    : {
        icon: 'arrow-undo',
        color: 'deviation',
        title: `−${-deviationDeg}°`,
        instruction: t('Turn left'),
      };
};

interface Props {
  feed: HeadingFeed;
  /** Puts the instruction under the deviation, to leave room for a waypoint's details. */
  isStacked: boolean;
}

export const SteeringCue = ({ feed, isStacked }: Props) => {
  const { fontScale } = useTheme();
  const deviationDeg = useDeviationDeg(feed);
  const { icon, color, title, instruction } = useCue(deviationDeg);
  useOnBearingPulse(deviationDeg);

  // The dial already speaks the deviation, at a pace that a screen reader can follow.
  return (
    <View aria-hidden={instruction !== undefined} style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={!isStacked && styles.row}>
        <Text
          variant="title"
          color={color}
          isTabular
          style={{ minWidth: DEVIATION_WIDTH * fontScale }}
        >
          {title}
        </Text>
        {instruction && (
          <Text
            variant={isStacked ? 'caption' : 'secondary'}
            color="textMuted"
            style={styles.instruction}
          >
            {instruction}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  instruction: { flexShrink: 1 },
});
