import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { i18n } from '../../../src/i18n/i18n';
import { OnboardingScreen } from '../../../src/screens/onboarding/OnboardingScreen';
import { ServicesContext } from '../../../src/state/hooks';
import { nodeGeoService } from '../../../tools/cities/nodeGeoService';
import { startTestApp } from '../../support/testApp';

const backListeners = new Set();

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
  await nodeGeoService.loadCityList();
  const { runtime } = await startTestApp(
    { city: null },
    { geo: nodeGeoService },
  );
  render(
    <StoreProvider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
            <NavigationContainer>
              <OnboardingScreen />
            </NavigationContainer>
          </SafeAreaInsetsContext>
        </I18nextProvider>
      </ServicesContext>
    </StoreProvider>,
  );
});

/** Returns true if the app handled the press. */
function pressAndroidBackButton() {
  let isHandled;
  act(() => {
    isHandled = [...backListeners].reverse().some(listener => listener());
  });
  return isHandled;
}

test("Android's back button returns to the previous step", () => {
  fireEvent.press(screen.getByText('Continue'));
  pressAndroidBackButton();
  expect(screen.getByText('Welcome to Ferah')).toBeOnTheScreen();
});

test("on the first step, Android's back button is left to the system", () => {
  expect(pressAndroidBackButton()).toBe(false);
});
