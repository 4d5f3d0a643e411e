import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { foldText } from '~/lib/text/foldText';
import { SCREEN_MARGIN } from '~/util/theme';

import { ListRow } from './ListRow';
import { ListSection } from './ListSection';

/** Older projects are found by typing. */
const MAX_ROW_COUNT = 20;

interface Props {
  projects: { projectName: string; photoCount: number }[];
  currentName: string | null;
  filterText: string | null;
  onSelect: (projectName: string) => void;
}

export const EarlierProjects = ({
  projects,
  currentName,
  filterText,
  onSelect,
}: Props) => {
  const { t } = useTranslation();
  const query = foldText(filterText ?? '');
  const matches = projects
    .filter(({ projectName }) => foldText(projectName).includes(query))
    .slice(0, MAX_ROW_COUNT);
  if (matches.length === 0) return null;

  return (
    <View style={styles.fullWidth}>
      <ListSection title={t('Earlier projects')}>
        {matches.map(({ projectName, photoCount }) => (
          <ListRow
            key={projectName}
            role="radio"
            aria-checked={projectName === currentName}
            label={projectName}
            description={t('{{count}} photos', {
              count: photoCount,
            })}
            icon={projectName === currentName ? 'checkmark' : undefined}
            onPress={() => onSelect(projectName)}
          />
        ))}
      </ListSection>
    </View>
  );
};

const styles = StyleSheet.create({
  // Cancels the form's padding, because the section has its own margins.
  fullWidth: { marginHorizontal: -SCREEN_MARGIN, marginTop: -12 },
});
