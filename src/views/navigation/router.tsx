import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useIncomingLinks } from '~/hooks/useIncomingLinks';
import { useTheme } from '~/hooks/useTheme';
import { AppNotices } from '~/views/app/AppNotices';
import { PhotoNotice } from '~/views/app/PhotoNotice';
import { CompassScene } from '~/views/scenes/compass';

import { StackHeader, TabHeader } from './headers';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

// Every scene but Compass loads through getComponent when it first opens, which shortens start-up.
const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const Tabs = () => {
  const { t } = useTranslation();
  useIncomingLinks();

  return (
    <Tab.Navigator
      tabBar={props => (
        <TabBar {...props}>
          <AppNotices isCompass={props.state.index === 0} />
        </TabBar>
      )}
      screenOptions={{ header: props => <TabHeader {...props} /> }}
    >
      <Tab.Screen
        name="Compass"
        component={CompassScene}
        options={{
          title: t('Compass'),
          headerShown: false,
        }}
      />
      <Tab.Screen
        name="Weather"
        getComponent={() => require('~/views/scenes/weather').WeatherScene}
        options={{ title: t('Weather'), headerShown: false }}
      />
      <Tab.Screen
        name="Map"
        getComponent={() => require('~/views/scenes/map').MapScene}
        options={{ title: t('Map'), headerShown: false }}
      />
      <Tab.Screen
        name="Camera"
        getComponent={() => require('~/views/scenes/camera').CameraScene}
        options={{ title: t('Camera'), headerShown: false }}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => require('~/views/scenes/settings').SettingsScene}
        options={{ title: t('Settings') }}
      />
    </Tab.Navigator>
  );
};

const useNavigationTheme = () => {
  const { colors, themeName } = useTheme();

  return {
    ...DefaultTheme,
    dark: themeName !== 'classic',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.primary,
      text: colors.onPrimary,
      border: colors.border,
      notification: colors.deviation,
    },
  };
};

export const Router = () => {
  const { t } = useTranslation();
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme}>
      <PhotoNotice />
      <Stack.Navigator
        screenOptions={{ header: props => <StackHeader {...props} /> }}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          options={{ title: 'Northmark', headerShown: false }}
        />
        <Stack.Screen
          name="Gallery"
          getComponent={() => require('~/views/scenes/gallery').GalleryScene}
          options={{ title: t('Gallery') }}
        />
        <Stack.Screen
          name="Photo"
          getComponent={() => require('~/views/scenes/photo').PhotoScene}
          options={{ title: t('Photo') }}
        />
        <Stack.Screen
          name="Waypoints"
          getComponent={() =>
            require('~/views/scenes/waypoints').WaypointsScene
          }
          options={{ title: t('Places') }}
        />
        <Stack.Screen
          name="Waypoint"
          getComponent={() => require('~/views/scenes/waypoint').WaypointScene}
          options={{ title: t('Place') }}
        />
        <Stack.Screen
          name="Track"
          getComponent={() => require('~/views/scenes/track').TrackScene}
          options={{ title: t('Track') }}
        />
        <Stack.Screen
          name="About"
          getComponent={() => require('~/views/scenes/about').AboutScene}
          options={{ title: t('About') }}
        />

        {/* A native modal presentation would cover the action sheet and the toast on iOS. */}
        <Stack.Group
          screenOptions={{
            header: props => <StackHeader {...props} isModal />,
            animation: 'slide_from_bottom',
            gestureEnabled: false,
          }}
        >
          <Stack.Screen
            name="BearingEditor"
            getComponent={() =>
              require('~/views/scenes/bearingEditor').BearingEditorScene
            }
            options={{ title: t('Set bearing') }}
          />
          <Stack.Screen
            name="WaypointEditor"
            getComponent={() =>
              require('~/views/scenes/waypointEditor').WaypointEditorScene
            }
            options={({ route }) => ({
              title: route.params ? t('Edit place') : t('Add place'),
            })}
          />
          <Stack.Screen
            name="WaypointOffset"
            getComponent={() =>
              require('~/views/scenes/waypointOffset').WaypointOffsetScene
            }
            options={{ title: t('Offset') }}
          />
          <Stack.Screen
            name="PositionAverage"
            getComponent={() =>
              require('~/views/scenes/positionAverage').PositionAverageScene
            }
            options={{ title: t('Average position') }}
          />
          <Stack.Screen
            name="TrackEditor"
            getComponent={() =>
              require('~/views/scenes/trackEditor').TrackEditorScene
            }
            options={{ title: t('Rename track') }}
          />
          <Stack.Screen
            name="GpxImport"
            getComponent={() =>
              require('~/views/scenes/gpxImport').GpxImportScene
            }
            options={{ title: t('Import GPX') }}
          />
          <Stack.Screen
            name="ProjectEditor"
            getComponent={() =>
              require('~/views/scenes/projectEditor').ProjectEditorScene
            }
            options={{ title: t('Project') }}
          />
          <Stack.Screen
            name="PhotoNoteEditor"
            getComponent={() =>
              require('~/views/scenes/photoNoteEditor').PhotoNoteEditorScene
            }
            options={{ title: t('Note') }}
          />
          <Stack.Screen
            name="PhotoMove"
            getComponent={() =>
              require('~/views/scenes/photoMove').PhotoMoveScene
            }
            options={{ title: t('Move to project') }}
          />
          <Stack.Screen
            name="PhotoExport"
            getComponent={() =>
              require('~/views/scenes/photoExport').PhotoExportScene
            }
            options={{ title: t('Export') }}
          />
          <Stack.Screen
            name="GeocoderServerEditor"
            getComponent={() =>
              require('~/views/scenes/geocoderServerEditor')
                .GeocoderServerEditorScene
            }
            options={{ title: t('Search server') }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
