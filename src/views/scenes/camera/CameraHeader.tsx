import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useUnitFormatter } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { getStampablePosition } from '~/lib/photos/snapshot';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { HEADER_HEIGHT } from '~/util/theme';
import { MISSING_VALUE } from '~/util/units';
import { Chip } from '~/views/components/Chip';
import { Header, MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { useStampedProjectName } from './useStampedProjectName';

/** What each side of the title keeps for its chip. */
const SIDE_WIDTH = 98;

/** A longer accuracy takes the icon's width, because a truncated number would be a wrong one. */
const MAX_LENGTH_WITH_ICON = 6;

/** The accuracy with which a photo taken now would be stamped. */
const AccuracyChip = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAccuracy } = useUnitFormatter();
  const position = getStampablePosition(useAppSelector(selectPositionReading));
  const accuracy = position && formatAccuracy(position.accuracyM);
  const text = accuracy ?? MISSING_VALUE;
  const isPoor = position === null || position.isStale || position.isCoarse;
  const color = isPoor ? 'warning' : 'text';

  return (
    <View
      accessible
      aria-label={
        accuracy ? t('GPS {{accuracy}}', { accuracy }) : t('No position')
      }
      style={styles.accuracy}
    >
      {text.length <= MAX_LENGTH_WITH_ICON && (
        <Icon
          name={isPoor ? 'warning-outline' : 'locate'}
          size={15}
          color={color}
        />
      )}
      <Text
        variant="secondary"
        weight="semibold"
        color={color}
        isTabular
        maxFontScale={1}
      >
        {text}
      </Text>
    </View>
  );
};

const ProjectTitle = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const projectName = useStampedProjectName();
  const maxWidth = useSafeAreaFrame().width - 2 * SIDE_WIDTH;

  return (
    <Touchable
      aria-label={projectName === null ? t('Set project') : t('Change project')}
      aria-valuetext={projectName ?? undefined}
      onPress={() => navigation.navigate('ProjectEditor')}
      style={[styles.title, { maxWidth }]}
    >
      <Text
        variant={projectName === null ? 'body' : 'title'}
        numberOfLines={1}
        maxFontScale={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {projectName ?? t('No project')}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
};

interface Props {
  isSightOn: boolean;
  onSightChange: (isOn: boolean) => void;
}

export const CameraHeader = ({ isSightOn, onSightChange }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Header
      left={<AccuracyChip />}
      title={<ProjectTitle />}
      right={
        <Chip
          role="switch"
          aria-checked={isSightOn}
          icon="scan-outline"
          label={t('Sight')}
          isFilled={isSightOn}
          maxFontScale={1}
          onPress={() => onSightChange(!isSightOn)}
          style={styles.sight}
        />
      }
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  accuracy: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginLeft: 8,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.chipOutline,
  },
  label: { flexShrink: 1 },
  title: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 2,
  },
  sight: { marginRight: 8 },
}));
