import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { Chip } from '~/views/components/Chip';

interface Props {
  projectNames: string[];
  projectName: string | null;
  onChange: (projectName: string | null) => void;
}

export const ProjectFilter = ({
  projectNames,
  projectName,
  onChange,
}: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('Project')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {[null, ...projectNames].map(name => (
        <Chip
          key={name ?? ''}
          role="radio"
          aria-checked={name === projectName}
          label={name ?? t('All photos')}
          icon={name === null ? undefined : 'folder-outline'}
          isFilled={name === projectName}
          onPress={() => name !== projectName && onChange(name)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chips: { gap: 8, paddingHorizontal: 16, paddingVertical: 2 },
  chip: { maxWidth: 280 },
}));
