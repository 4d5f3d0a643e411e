import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { Waypoint } from '~/lib/waypoints/types';
import { SCREEN_MARGIN } from '~/util/theme';
import { ListRow } from '~/views/components/ListRow';
import { ListSection } from '~/views/components/ListSection';
import type { StackRoutes } from '~/views/navigation/routes';
import { ExportMenuButton } from '~/views/scenes/tracks/ExportMenuButton';
import { ActionBar } from '~/views/scenes/waypoints/ActionBar';
import { useWaypointActions } from '~/views/scenes/waypoints/useWaypointActions';
import { WaypointLoader } from '~/views/scenes/waypoints/WaypointLoader';

import { FactsSection } from './FactsSection';
import { OverviewCard } from './OverviewCard';

const WaypointDetail = ({ waypoint }: { waypoint: Waypoint }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showMenu = useActionMenu();
  const actions = useWaypointActions(navigation.goBack)(waypoint);
  const links = [actions.showOnMap, actions.showWeather, actions.addOffset];

  const openMenu = () =>
    showMenu({
      title: waypoint.name,
      actions: [actions.share, actions.exportGpx, actions.delete],
    });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <ExportMenuButton label={t('More')} onPress={openMenu} />
      ),
    });
  });

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <OverviewCard waypoint={waypoint} />
        <FactsSection waypoint={waypoint} />
        <ListSection>
          {links.map(({ label, icon, onPress }) => (
            <ListRow
              key={label}
              leadingIcon={icon}
              label={label}
              icon="chevron-forward"
              onPress={onPress}
            />
          ))}
        </ListSection>
      </ScrollView>
      <ActionBar
        secondary={actions.edit}
        primary={{ ...actions.goTo, icon: 'navigate' }}
      />
    </>
  );
};

export const WaypointScene = ({
  route,
}: NativeStackScreenProps<StackRoutes, 'Waypoint'>) => (
  <WaypointLoader waypointId={route.params.waypointId}>
    {waypoint => <WaypointDetail waypoint={waypoint} />}
  </WaypointLoader>
);

const styles = StyleSheet.create({
  content: { gap: 8, paddingVertical: SCREEN_MARGIN },
});
