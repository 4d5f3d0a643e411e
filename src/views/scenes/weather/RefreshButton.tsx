import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { Touchable } from '~/views/components/Touchable';

interface Props {
  isBusy: boolean;
  onPress: () => void;
}

/** It stays one element while busy, so that a screen reader keeps its focus. */
export const RefreshButton = ({ isBusy, onPress }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t('Refresh weather')}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.onPrimary} aria-hidden />
      ) : (
        <Icon name="refresh" size={24} color="onPrimary" />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
