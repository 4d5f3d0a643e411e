import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTargetActions } from '~/hooks/useTargetActions';
import type { Track } from '~/lib/tracks/types';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import {
  selectFollowedTrack,
  selectTrackProgress,
} from '~/store/trackProgress';
import { SCREEN_MARGIN } from '~/util/theme';
import { joinMeasurement } from '~/util/units';
import { BottomBar } from '~/views/components/BottomBar';
import { Button } from '~/views/components/Button';
import { ButtonRow } from '~/views/components/ButtonRow';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Text } from '~/views/components/Text';
import { useTrackTarget } from '~/views/scenes/tracks/useTrackTarget';

import { useIsNarrow } from './useCardWidth';

const FollowStatus = ({ isReversed }: { isReversed: boolean }) => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const status = useAppSelector(selectFollowedTrack)?.status;
  const progress = useAppSelector(selectTrackProgress);
  const isStale = useAppSelector(
    state => selectPositionReading(state)?.isStale ?? false,
  );

  function describeProgress(): string {
    if (status === 'loading') return t('Loading track…');
    if (status === 'failed') return t('The track could not be loaded');
    if (!progress || isStale) return t('Waiting for location…');

    const { isOffTrack, offTrackDistanceM, remainingDistanceM } = progress;
    return isOffTrack
      ? t('{{distance}} off the track', {
          distance: joinMeasurement(formatDistance(offTrackDistanceM)),
        })
      : t('{{distance}} left', {
          distance: joinMeasurement(formatDistance(remainingDistanceM)),
        });
  }

  return (
    <Text
      variant="secondary"
      weight="semibold"
      color={progress?.isOffTrack ? 'warning' : 'text'}
      align="center"
      isTabular
      maxFontScale={MAX_BAR_FONT_SCALE}
    >
      {progress?.isFinished
        ? t('Finished')
        : `${isReversed ? t('Following back') : t('Following')} · ${describeProgress()}`}
    </Text>
  );
};

export const FollowBar = ({ track }: { track: Track }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setTrackTarget, clearTarget } = useTargetActions();
  const target = useTrackTarget(track.id);
  const isNarrow = useIsNarrow();

  const followTrack = (isReversed: boolean) => {
    setTrackTarget(track, isReversed);
    navigation.navigate('Tabs', { screen: 'Compass' }, { pop: true });
  };

  // The button of the direction in use stops the guidance, because following again would lose the progress.
  const stopButton = (
    <Button
      variant="secondary"
      icon={isNarrow ? undefined : 'close'}
      label={t('Stop')}
      maxFontScale={MAX_BAR_FONT_SCALE}
      onPress={clearTarget}
    />
  );

  return (
    <BottomBar style={styles.bar}>
      {target && <FollowStatus isReversed={target.isReversed} />}
      <ButtonRow maxFontScale={MAX_BAR_FONT_SCALE}>
        {target?.isReversed === true ? (
          stopButton
        ) : (
          <Button
            variant="secondary"
            icon={isNarrow ? undefined : 'swap-vertical'}
            label={t('Follow back')}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={() => followTrack(true)}
          />
        )}
        {target?.isReversed === false ? (
          stopButton
        ) : (
          <Button
            icon={isNarrow ? undefined : 'navigate'}
            label={t('Follow')}
            maxFontScale={MAX_BAR_FONT_SCALE}
            onPress={() => followTrack(false)}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  bar: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
