import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocationNotice } from '~/hooks/useLocationNotice';
import { isMoving } from '~/lib/stats/motion';
import { useAppSelector } from '~/store/hooks';
import { selectIsFixStale, selectSpeedMs } from '~/store/selectors';
import { Banner, type BannerProps } from '~/views/components/Banner';

interface Props {
  isCollecting: boolean;
  isFull: boolean;
}

const useNotice = ({ isCollecting, isFull }: Props): BannerProps => {
  const { t } = useTranslation();
  const locationNotice = useLocationNotice();
  const isFixStale = useAppSelector(selectIsFixStale);
  const isUserMoving = useAppSelector(state =>
    isMoving(selectSpeedMs(state) ?? 0),
  );

  if (!isCollecting) {
    return {
      tone: 'neutral',
      icon: 'pause-circle-outline',
      title: t('Stopped'),
      message: isFull
        ? t('Four hours of fixes are the limit.')
        : t('Resume only on the same spot.'),
    };
  }
  if (locationNotice) return locationNotice;
  if (isFixStale) {
    return { icon: 'locate-outline', title: t('Waiting for location…') };
  }
  if (isUserMoving) {
    return {
      icon: 'walk-outline',
      title: t('You are moving'),
      message: t('An average is right only for a phone that stays still.'),
    };
  }
  return {
    tone: 'neutral',
    icon: 'locate-outline',
    title: t('Keep the phone still, under open sky'),
    message: t(
      'GPS errors change slowly, so the accuracy takes minutes to improve.',
    ),
  };
};

export const CollectionNotice = (props: Props) => (
  <Banner {...useNotice(props)} style={styles.banner} />
);

const styles = StyleSheet.create({
  banner: { paddingVertical: 8 },
});
