import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useNorthReference } from '~/hooks/useNorthReference';
import { useChangeSettings, useSetting } from '~/hooks/useSettings';
import { useToast } from '~/hooks/useToast';
import { Chip } from '~/views/components/Chip';

interface Props {
  hasDial: boolean;
  style?: StyleProp<ViewStyle>;
}

export const DialToggles = ({ hasDial, style }: Props) => {
  const { t } = useTranslation();
  const showSunMoon = useSetting('showSunMoon');
  const changeSettings = useChangeSettings();
  const showToast = useToast();
  const { reference, labels, selectReference } = useNorthReference();

  const switchNorth = () => {
    const isAccepted = selectReference(
      reference === 'true' ? 'magnetic' : 'true',
    );
    if (!isAccepted) showToast({ message: t('True north needs location') });
  };

  return (
    <View style={[styles.row, style]}>
      {hasDial && (
        <Chip
          role="switch"
          aria-checked={showSunMoon}
          icon={showSunMoon ? 'sunny' : 'sunny-outline'}
          label={t('Sun/Moon')}
          isFilled={showSunMoon}
          onPress={() => changeSettings({ showSunMoon: !showSunMoon })}
        />
      )}
      <Chip
        aria-label={t('North: {{reference}}', { reference: labels[reference] })}
        icon="swap-horizontal"
        label={labels[reference]}
        onPress={switchNorth}
        style={styles.north}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', pointerEvents: 'box-none' },
  north: { marginLeft: 'auto' },
});
