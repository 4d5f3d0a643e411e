import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { SCREEN_MARGIN } from '~/util/theme';
import { Chip } from '~/views/components/Chip';

import { MAX_CHIP_FONT_SCALE, ProjectChip } from './ProjectChip';

interface Props {
  projectNames: string[];
  projectName: string | null;
  onChange: (projectName: string | null) => void;
  onExport: (projectName: string) => void;
}

export const ProjectFilter = ({
  projectNames,
  projectName,
  onChange,
  onExport,
}: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const selectProject = (name: string | null) => {
    if (name !== projectName) onChange(name);
  };

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('Project')}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        aria-checked={projectName === null}
        label={t('All photos')}
        isFilled={projectName === null}
        maxFontScale={MAX_CHIP_FONT_SCALE}
        onPress={() => selectProject(null)}
      />
      {projectNames.map(name => (
        <ProjectChip
          key={name}
          name={name}
          isSelected={name === projectName}
          onSelect={() => selectProject(name)}
          onExport={() => onExport(name)}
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
  chips: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 4,
  },
}));
