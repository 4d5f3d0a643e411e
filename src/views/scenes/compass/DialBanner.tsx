import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCompassWarning } from '~/hooks/useCompassWarning';
import { useNorthReference } from '~/hooks/useNorthReference';
import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { Banner } from '~/views/components/Banner';

/** Lies over the back of the dial, which nobody steers by, so that it moves nothing. With large text it goes below. */
export const DialBanner = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const warning = useCompassWarning(feed);
  const { isTrueNorthPending } = useNorthReference();
  const style = hasLargeText ? styles.below : styles.overlay;

  if (warning) return <Banner {...warning} style={style} />;
  if (!isTrueNorthPending) return null;

  return (
    <Banner
      tone="neutral"
      icon="information-circle-outline"
      title={t('True north needs location')}
      message={t('Showing magnetic north until then.')}
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 8 },
  below: { marginBottom: 8 },
});
