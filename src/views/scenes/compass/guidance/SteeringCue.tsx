import { useTranslation } from 'react-i18next';

import type { Target } from '~/lib/settings/target';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectTargetStatus } from '~/store/targetSelectors';
import type { ColorName } from '~/util/theme';
import { MISSING_VALUE } from '~/util/units';
import type { IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { useDeviationDeg } from '../steering';
import { CueFrame } from './CueFrame';
import { DestinationName } from './DestinationName';
import { useOnBearingPulse } from './useOnBearingPulse';

interface Cue {
  icon: IconName;
  color: ColorName;
  title: string;
  instruction?: string;
}

const useCue = (deviationDeg: number | null): Cue => {
  const { t } = useTranslation();
  const status = useAppSelector(selectTargetStatus);

  if (status === 'weakFix') {
    return {
      icon: 'help-circle-outline',
      color: 'warning',
      title: t('Weak GPS'),
    };
  }
  if (status === 'arrived' || status === 'trackFinished') {
    const title = status === 'arrived' ? t('Arrived') : t('Finished');
    return { icon: 'flag', color: 'bearingAligned', title };
  }
  if (deviationDeg === null) {
    return {
      icon: 'navigate-outline',
      color: 'textMuted',
      title: MISSING_VALUE,
    };
  }
  if (deviationDeg === 0) {
    return {
      icon: 'checkmark-circle-outline',
      color: 'bearingAligned',
      title: t('On bearing'),
    };
  }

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
  target: Target;
}

export const SteeringCue = ({ feed, target }: Props) => {
  const deviationDeg = useDeviationDeg(feed);
  const { icon, color, title, instruction } = useCue(deviationDeg);
  useOnBearingPulse(deviationDeg);

  // The dial already speaks the turn, at a rate that a screen reader can follow.
  const isTurn = instruction !== undefined;

  return (
    <CueFrame icon={icon} color={color}>
      <Text aria-hidden={isTurn} variant="value" color={color} isTabular>
        {title}
      </Text>
      {target.kind !== 'bearing' && <DestinationName target={target} />}
      {target.kind === 'bearing' && isTurn && (
        <Text aria-hidden variant="secondary" color="textMuted">
          {instruction}
        </Text>
      )}
    </CueFrame>
  );
};
