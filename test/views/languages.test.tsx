import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  getTab,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from '~test/support/app';
import { readCsv, readZip } from '~test/support/exportReaders';
import { launchWithPhotos } from '~test/support/gallery';
import { buildPhoto } from '~test/support/photos';

const GERMAN_PHONE = {
  simulator: { deviceLanguage: 'de', lat: 47.7, lon: 9.05, isOnline: false },
};

describe('device language', () => {
  it.each([
    ['de', 'Kompass'],
    ['fr', 'Boussole'],
    ['es', 'Brújula'],
    ['ja', 'Compass'],
  ])('%s names the first tab %s', async (deviceLanguage, expected) => {
    await launchApp({ simulator: { deviceLanguage } });

    expect(getTab(expected)).toBeOnTheScreen();
  });

  it('is read again when the app returns to the foreground', async () => {
    const phone = await launchApp();

    await phone.setSimulator({ isForeground: false, deviceLanguage: 'fr' });
    await phone.setSimulator({ isForeground: true });

    expect(getTab('Boussole')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  async function chooseSpanishOnGermanPhone() {
    const phone = await launchApp(GERMAN_PHONE);
    await openTab('Optionen');
    await pressButton(/^Sprache/);
    await chooseMenuAction('Español');
    return phone;
  }

  it('overrides the device language at once', async () => {
    await chooseSpanishOnGermanPhone();

    expect(getTab('Ajustes')).toBeSelected();
  });

  it('keeps the choice over a restart', async () => {
    const phone = await chooseSpanishOnGermanPhone();

    await restartApp(phone);

    expect(getTab('Brújula')).toBeOnTheScreen();
  });

  it('returns to the device language', async () => {
    await chooseSpanishOnGermanPhone();

    await pressButton(/^Idioma/);
    await chooseMenuAction('Idioma del dispositivo');

    expect(getTab('Optionen')).toBeOnTheScreen();
  });
});

describe('in German', () => {
  it('translates the date', async () => {
    await launchApp({ simulator: { deviceLanguage: 'de' } });

    expect(screen.getByLabelText('Datum: Sa. 12. Juni 2027')).toBeOnTheScreen();
  });

  it.each([
    ['Kopieren', 'copy', '47.700000, 9.050000'],
    [
      'Teilen',
      'share',
      'Mein Standort: 47.700000, 9.050000 – https://www.openstreetmap.org/?mlat=47.700000&mlon=9.050000#map=17/47.700000/9.050000',
    ],
  ] as const)(
    'keeps the decimal point for %s',
    async (label, eventType, expected) => {
      const phone = await launchApp(GERMAN_PHONE);

      await pressButton('Position teilen');
      await chooseMenuAction(label);

      expect(phone.eventLog.getDetails(eventType)).toEqual([expected]);
    },
  );

  it('keeps the decimal point in an export', async () => {
    const photo = buildPhoto('lake', { lat: 47.7, lon: 9.05 });
    const { sharedFiles } = await launchWithPhotos([photo]);
    await openTab('Settings');
    await pressButton(/^Language/);
    await chooseMenuAction('Deutsch');
    await openTab('Kamera');

    for (const name of [
      'Galerie öffnen',
      'Tag exportieren: Heute',
      'Exportieren und teilen',
    ]) {
      await pressButton(name);
      await advanceTime(200);
    }

    expect(
      sharedFiles.flatMap(file =>
        readCsv(readZip(file.bytes).get('photos.csv')),
      ),
    ).toMatchObject([{ latitude: '47.700000', longitude: '9.050000' }]);
  });
});
