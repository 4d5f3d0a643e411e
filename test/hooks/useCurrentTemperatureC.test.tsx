import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';

import { useCurrentTemperatureC } from '~/hooks/useCurrentTemperatureC';
import { useLocationTracking } from '~/hooks/useLocationTracking';
import { createStorageOpener } from '~/runtime/storage';
import { selectFix } from '~/store/selectors';
import { AppProviders } from '~/views/app/AppProviders';
import { advanceTime, PhoneFrame } from '~test/support/app';
import { createResponseBody } from '~test/support/weather';
import { createWeatherPhone } from '~test/support/weatherScene';

const Tab = createBottomTabNavigator();

const LocationTracker = () => {
  useLocationTracking();
  return null;
};

/** Mounts the hook on a walk. No heading arrives, so start-up completes after 3 s. */
async function renderTemperature() {
  const { services } = createWeatherPhone({
    body: createResponseBody(),
    simulator: { speedMs: 1.4 },
  });
  const storage = await createStorageOpener(services)();
  const onRender = jest.fn();
  const Scene = () => {
    onRender(useCurrentTemperatureC());
    return null;
  };

  await renderAsync(
    <AppProviders services={services} storage={storage}>
      <LocationTracker />
      <NavigationContainer>
        <Tab.Navigator
          tabBar={() => null}
          screenOptions={{ headerShown: false }}
        >
          <Tab.Screen name="Scene" component={Scene} />
        </Tab.Navigator>
      </NavigationContainer>
    </AppProviders>,
    { wrapper: PhoneFrame },
  );
  return { onRender, getFix: () => selectFix(storage.store.getState()) };
}

it('waits for the end of start-up', async () => {
  const { onRender } = await renderTemperature();

  await advanceTime(2900);
  expect(onRender).toHaveBeenLastCalledWith(null);

  await advanceTime(1000);
  expect(onRender).toHaveBeenLastCalledWith(12.4);
});

it('does not re-render for fixes in one cache key', async () => {
  const { onRender, getFix } = await renderTemperature();
  await advanceTime(4000);
  const earlierFix = getFix();
  onRender.mockClear();

  await advanceTime(10_000, 1000);

  expect(getFix()?.lon).not.toBe(earlierFix?.lon);
  expect(onRender).not.toHaveBeenCalled();
});
