import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useTargetActions } from '~/hooks/useTargetActions';
import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectTarget } from '~/store/targetSelectors';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { CONTENT_MARGIN, GUIDANCE_HEIGHT } from '../layout';
import { Notice } from './Notice';
import { SteeringCue } from './SteeringCue';
import { TargetFigures } from './TargetFigures';
import { useNotice } from './useNotice';
import { useOffTrackPulse } from './useOffTrackPulse';

const BearingHint = () => {
  const { t } = useTranslation();

  return (
    <View style={styles.hint}>
      <Icon name="navigate-outline" size={16} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.hintText}>
        {t('Tap the dial to set a bearing')}
      </Text>
    </View>
  );
};

/** The line under the dial: the turn or a notice on the left, and the target's figures on the right. */
export const GuidanceLine = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const target = useAppSelector(selectTarget);
  const notice = useNotice(feed);
  const { clearTarget } = useTargetActions();
  useOffTrackPulse();

  const openEditor = () => navigation.navigate('BearingEditor');

  const openMenu = () => {
    const name = target?.kind === 'bearing' ? undefined : target?.name;
    showMenu({
      title: name,
      actions: [
        {
          label: t('Set bearing'),
          icon: 'keypad-outline',
          onPress: openEditor,
        },
        {
          label: name === undefined ? t('Clear bearing') : t('Stop guiding'),
          icon: 'stop-circle-outline',
          onPress: clearTarget,
        },
      ],
    });
  };

  return (
    <Touchable
      testID="guidance"
      onPress={target ? openMenu : openEditor}
      style={[styles.line, hasLargeText ? styles.column : styles.row]}
    >
      {notice && <Notice {...notice} isCompact={target !== null} />}
      {!notice &&
        (target ? (
          <SteeringCue feed={feed} target={target} />
        ) : (
          <BearingHint />
        ))}
      {target && (
        <TargetFigures target={target} isBesideNotice={notice !== null} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: GUIDANCE_HEIGHT,
    paddingHorizontal: CONTENT_MARGIN,
    paddingBottom: 6,
    gap: 8,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { justifyContent: 'center' },
  hint: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  hintText: { flexShrink: 1 },
});
