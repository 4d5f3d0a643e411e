import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import { useTheme } from '~/hooks/useTheme';
import { AboutScene } from '~/views/scenes/about';
import { BearingEditorScene } from '~/views/scenes/bearingEditor';
import { CameraScene } from '~/views/scenes/camera';
import { CompassScene } from '~/views/scenes/compass';
import {
  BearingEditorButton,
  WaypointsButton,
} from '~/views/scenes/compass/HeaderButtons';
import { GalleryScene } from '~/views/scenes/gallery';
import { GeocoderServerEditorScene } from '~/views/scenes/geocoderServerEditor';
import { MapScene } from '~/views/scenes/map';
import { PhotoScene } from '~/views/scenes/photo';
import { PhotoExportScene } from '~/views/scenes/photoExport';
import { PhotoNoteEditorScene } from '~/views/scenes/photoNoteEditor';
import { ProjectEditorScene } from '~/views/scenes/projectEditor';
import { SettingsScene } from '~/views/scenes/settings';
import { WaypointEditorScene } from '~/views/scenes/waypointEditor';
import { WaypointsScene } from '~/views/scenes/waypoints';
import { WeatherScene } from '~/views/scenes/weather';

import { StackHeader, TabHeader } from './headers';
import type { StackRoutes, TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

const Tabs = () => {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{ header: props => <TabHeader {...props} /> }}
    >
      <Tab.Screen
        name="Compass"
        component={CompassScene}
        options={{
          title: t('Compass'),
          headerTitle: 'Northmark',
          headerLeft: () => <WaypointsButton />,
          headerRight: () => <BearingEditorButton />,
        }}
      />
      <Tab.Screen
        name="Weather"
        component={WeatherScene}
        options={{ title: t('Weather') }}
      />
      <Tab.Screen
        name="Map"
        component={MapScene}
        options={{ title: t('Map') }}
      />
      <Tab.Screen
        name="Camera"
        component={CameraScene}
        options={{ title: t('Camera') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScene}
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
          component={GalleryScene}
          options={{ title: t('Gallery') }}
        />
        <Stack.Screen
          name="Photo"
          component={PhotoScene}
          options={{ title: t('Photo') }}
        />
        <Stack.Screen
          name="Waypoints"
          component={WaypointsScene}
          options={{ title: t('Places') }}
        />
        <Stack.Screen
          name="About"
          component={AboutScene}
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
            component={BearingEditorScene}
            options={{ title: t('Set bearing') }}
          />
          <Stack.Screen
            name="WaypointEditor"
            component={WaypointEditorScene}
            options={({ route }) => ({
              title: route.params ? t('Rename place') : t('Add place'),
            })}
          />
          <Stack.Screen
            name="ProjectEditor"
            component={ProjectEditorScene}
            options={{ title: t('Project') }}
          />
          <Stack.Screen
            name="PhotoNoteEditor"
            component={PhotoNoteEditorScene}
            options={{ title: t('Note') }}
          />
          <Stack.Screen
            name="PhotoExport"
            component={PhotoExportScene}
            options={{ title: t('Export') }}
          />
          <Stack.Screen
            name="GeocoderServerEditor"
            component={GeocoderServerEditorScene}
            options={{ title: t('Search server') }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
