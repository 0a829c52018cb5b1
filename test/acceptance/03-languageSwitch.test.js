import { screen } from 'expo-router/testing-library';
import arabicText from '../../assets/content/ar.json';
import arabicStrings from '../../assets/locales/ar.json';
import { pressButton, renderApp, restartApp } from '../support/renderApp';
import { HERCULES } from '../support/rows';
import { getClipSource } from '../support/species';

async function selectArabic() {
  await pressButton('Language: English');
  await pressButton('العربية');
}

test('choosing Arabic closes the sheet and shows Home in Arabic', async () => {
  await renderApp();

  await selectArabic();

  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.getByText(arabicStrings.home.encyclopedia)).toBeOnTheScreen();
});

test('choosing Arabic mirrors the layout without a reload', async () => {
  await renderApp();
  const frame = screen.getByTestId('layout-direction');
  expect(frame).toHaveStyle({ direction: 'ltr' });

  await selectArabic();

  expect(frame).toHaveStyle({ direction: 'rtl' });
});

test('names are spoken in Arabic after the switch', async () => {
  const app = await renderApp();
  await selectArabic();

  await pressButton(arabicStrings.home.encyclopedia);
  await pressButton(arabicText[HERCULES].name);

  expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`names/${HERCULES}`, 'ar'));
});

test('the app is still Arabic and mirrored after a restart', async () => {
  const app = await renderApp();
  await selectArabic();

  await restartApp(app);

  expect(screen.getByText(arabicStrings.home.encyclopedia)).toBeOnTheScreen();
  expect(screen.getByTestId('layout-direction')).toHaveStyle({ direction: 'rtl' });
});
