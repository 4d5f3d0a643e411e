import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { useHeadingValue } from '~/hooks/useHeading';
import { useTargetActions } from '~/hooks/useTargetActions';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectTarget } from '~/store/targetSelectors';
import { Card } from '~/views/components/Card';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { SteeringCue } from './SteeringCue';
import { TargetSummary } from './TargetSummary';

const BearingHint = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const isSensorMissing = useHeadingValue(feed, state => state.isSensorMissing);

  return (
    <View style={styles.hint}>
      <Icon name="navigate-outline" size={16} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.hintText}>
        {isSensorMissing
          ? t('Set a bearing to compare with your course')
          : t('Tap the dial to set a bearing')}
      </Text>
    </View>
  );
};

export const GuidanceCard = ({ feed }: { feed: HeadingFeed }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const target = useAppSelector(selectTarget);
  const { clearTarget } = useTargetActions();

  const openEditor = () => navigation.navigate('BearingEditor');

  const openMenu = () =>
    showMenu({
      title: target?.kind === 'waypoint' ? target.name : undefined,
      actions: [
        {
          label: t('Set bearing'),
          icon: 'keypad-outline',
          onPress: openEditor,
        },
        {
          label:
            target?.kind === 'waypoint'
              ? t('Stop guiding')
              : t('Clear bearing'),
          icon: 'stop-circle-outline',
          onPress: clearTarget,
        },
      ],
    });

  return (
    <Touchable testID="guidance" onPress={target ? openMenu : openEditor}>
      <Card style={styles.card}>
        {target ? (
          <>
            <SteeringCue feed={feed} isStacked={target.kind === 'waypoint'} />
            <TargetSummary target={target} />
          </>
        ) : (
          <BearingHint feed={feed} />
        )}
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    paddingVertical: 4,
  },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  hintText: { flexShrink: 1 },
});
