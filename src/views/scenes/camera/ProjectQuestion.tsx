import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { getOffSiteDistanceM } from '~/lib/photos/projectDistance';
import { isolateText } from '~/lib/text/isolateText';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { CARD_RADIUS } from '~/util/theme';
import { joinMeasurement } from '~/util/units';
import { Button } from '~/views/components/Button';
import { Text } from '~/views/components/Text';

import { MAX_OVERLAY_FONT_SCALE } from './layout';
import type { ProjectQuestionState } from './useProjectQuestion';

interface CardProps {
  projectName: string;
  distanceM: number;
  onAnswer: () => void;
}

const QuestionCard = ({ projectName, distanceM, onAnswer }: CardProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const distance = joinMeasurement(
    useUnitFormatter().formatDistance(distanceM),
  );
  const title = t('Still at {{name}}?', { name: isolateText(projectName) });
  useAnnouncement(title);

  const changeProject = () => {
    onAnswer();
    navigation.navigate('ProjectEditor');
  };

  return (
    <View role="alert" style={styles.card}>
      <Text
        weight="semibold"
        numberOfLines={2}
        maxFontScale={MAX_OVERLAY_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        variant="secondary"
        color="textMuted"
        maxFontScale={MAX_OVERLAY_FONT_SCALE}
      >
        {t('Its last photo was taken {{distance}} from here.', { distance })}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="text"
          size="small"
          label={t('Keep project')}
          maxFontScale={MAX_OVERLAY_FONT_SCALE}
          onPress={onAnswer}
        />
        <Button
          variant="text"
          size="small"
          label={t('Switch project')}
          maxFontScale={MAX_OVERLAY_FONT_SCALE}
          onPress={changeProject}
        />
      </View>
    </View>
  );
};

/** Asks whether the project still applies when the user is far from its last photo. The shutter stays usable. */
export const ProjectQuestion = ({ photo, onAnswer }: ProjectQuestionState) => {
  const distanceM = useAppSelector(
    state => photo && getOffSiteDistanceM(selectPositionReading(state), photo),
  );
  if (!photo?.projectName || distanceM === null) return null;

  return (
    <QuestionCard
      projectName={photo.projectName}
      distanceM={distanceM}
      onAnswer={onAnswer}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: 14,
    paddingTop: 12,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
}));
