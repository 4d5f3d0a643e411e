import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import {
  useLocationSharing,
  type SharedLocation,
} from '~/hooks/useLocationSharing';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Button } from '~/views/components/Button';
import { IconButton } from '~/views/components/IconButton';
import type { TabRoutes } from '~/views/navigation/routes';

import { Attribution } from '../Attribution';
import { MAX_CARD_FONT_SCALE } from '../layout';
import { useIsWideLayout } from '../useIsWideLayout';

import { CardDetails } from './CardDetails';

interface Props {
  title: ReactNode;
  /** What Copy, SMS and Share send. */
  location: SharedLocation;
  /** Without them, Weather shows the user's position. */
  weatherParams?: TabRoutes['Weather'];
  saveButton: ReactNode;
  onGoTo?: () => void;
}

/** The card of the user and of any other point. Both have one height, so the map holds still when a pan starts. */
export const CardLayout = ({
  title,
  location,
  weatherParams,
  saveButton,
  onGoTo,
}: Props) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { copyLocation, sendSms, shareLocation } = useLocationSharing();
  const isWide = useIsWideLayout();
  const buttonProps = {
    size: isWide ? 'regular' : 'small',
    maxFontScale: MAX_CARD_FONT_SCALE,
    style: styles.button,
  } as const;

  return (
    <View testID="cross-card">
      <View style={styles.titleRow}>
        {title}
        <IconButton
          icon="partly-sunny-outline"
          label={t('Weather here')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Weather',
              params: weatherParams,
            })
          }
        />
        <IconButton
          icon="copy-outline"
          label={t('Copy')}
          onPress={() => copyLocation(location)}
        />
        {saveButton}
      </View>
      <CardDetails
        point={location.kind === 'point' ? location.position : undefined}
      />
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          variant="secondary"
          icon={isWide ? 'chatbubble-outline' : undefined}
          label={t('SMS')}
          onPress={() => sendSms(location)}
        />
        <Button
          {...buttonProps}
          variant="secondary"
          icon={isWide ? 'share-outline' : undefined}
          label={t('Share')}
          onPress={() => shareLocation(location)}
        />
        {onGoTo && (
          <Button
            {...buttonProps}
            icon={isWide ? 'compass-outline' : undefined}
            label={t('Go to')}
            onPress={onGoTo}
          />
        )}
      </View>
      <Attribution />
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginTop: 8,
    marginBottom: 4,
  },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: '28%',
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 4,
  },
});
