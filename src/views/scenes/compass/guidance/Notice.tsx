import { useAnnouncement } from '~/hooks/useAnnouncement';
import type { BannerProps } from '~/views/components/Banner';
import { Text } from '~/views/components/Text';

import { CueFrame } from './CueFrame';

interface Props extends Pick<
  BannerProps,
  'icon' | 'title' | 'message' | 'tone'
> {
  /** The notice shares the line with a target's figures. */
  isCompact: boolean;
}

export const Notice = ({
  icon,
  title,
  message,
  tone = 'warning',
  isCompact,
}: Props) => {
  const color = tone === 'warning' ? 'warning' : 'text';
  useAnnouncement(title);

  return (
    <CueFrame role="alert" icon={icon} color={color}>
      <Text
        variant={isCompact ? 'secondary' : 'body'}
        weight="semibold"
        color={color}
      >
        {title}
      </Text>
      {message && (
        <Text variant="caption" weight="regular" color="textMuted">
          {message}
        </Text>
      )}
    </CueFrame>
  );
};
