import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useExportGpx } from '~/hooks/data/gpx';
import { useTheme } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { IconButton } from '~/views/components/IconButton';

interface Props {
  label: string;
  onPress: () => void;
}

/** A header's menu button, which a spinner replaces while a GPX file is written. */
export const ExportMenuButton = ({ label, onPress }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isExporting } = useExportGpx();

  return isExporting ? (
    <ActivityIndicator
      aria-label={t('Preparing the file…')}
      color={colors.onPrimary}
      style={styles.indicator}
    />
  ) : (
    <IconButton
      icon="ellipsis-horizontal"
      label={label}
      color="onPrimary"
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
