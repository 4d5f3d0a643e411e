import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { useCurrentTemperatureC } from '~/hooks/useCurrentTemperatureC';
import { RuntimeContext } from '~/hooks/useRuntime';
import { ServicesContext } from '~/services/context';
import { selectFix } from '~/store/selectors';
import { advanceTime, PhoneFrame } from '~test/support/app';
import { startRuntime } from '~test/support/runtime';
import { createResponseBody } from '~test/support/weather';
import { createWeatherPhone } from '~test/support/weatherScene';

const Tab = createBottomTabNavigator();

/** Mounts the hook on a walk. No heading arrives, so start-up completes after 3 s. */
async function renderTemperature() {
  const { services } = createWeatherPhone({
    body: createResponseBody(),
    simulator: { speedMs: 1.4 },
  });
  const runtime = await startRuntime(services);
  const onRender = jest.fn();
  const Scene = () => {
    onRender(useCurrentTemperatureC());
    return null;
  };

  await renderAsync(
    <ServicesContext value={services}>
      <RuntimeContext value={runtime}>
        <Provider store={runtime.store}>
          <QueryClientProvider client={runtime.queryClient}>
            <NavigationContainer>
              <Tab.Navigator
                tabBar={() => null}
                screenOptions={{ headerShown: false }}
              >
                <Tab.Screen name="Scene" component={Scene} />
              </Tab.Navigator>
            </NavigationContainer>
          </QueryClientProvider>
        </Provider>
      </RuntimeContext>
    </ServicesContext>,
    { wrapper: PhoneFrame },
  );
  return { onRender, getFix: () => selectFix(runtime.store.getState()) };
}

it('waits for the end of start-up', async () => {
  const { onRender } = await renderTemperature();

  await advanceTime(2500);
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
