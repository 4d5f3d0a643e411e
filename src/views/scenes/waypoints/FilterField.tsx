import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '~/hooks/useTheme';
import { MAX_QUERY_LENGTH } from '~/lib/waypoints/filter';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { Card } from '~/views/components/Card';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { IconButton } from '~/views/components/IconButton';
import { TextInput } from '~/views/components/TextInput';

interface Props {
  value: string;
  onChange: (text: string) => void;
}

export const FilterField = ({ value, onChange }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={t('Filter by name')}
        placeholder={t('Filter by name')}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontScale={MAX_BAR_FONT_SCALE}
        returnKeyType="done"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('Clear filter')}
          color="textMuted"
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 0,
    paddingRight: 0,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
  },
}));
