import japaneseStrings from '../../assets/locales/ja.json';
import { CLIP_DURATION_MS } from '../support/fakes';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { HERCULES } from '../support/rows';
import { getClipSource } from '../support/species';

test.each([
  { language: 'en', speakerLabel: 'Name' },
  { language: 'ja', speakerLabel: japaneseStrings.detail.name },
])('the speaker says the name in $language', async ({ language, speakerLabel }) => {
  const app = await renderApp({ initialUrl: `/beetle/${HERCULES}`, tables: { settings: { language } } });
  await advanceTime(CLIP_DURATION_MS);

  await pressButton(speakerLabel);

  expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`names/${HERCULES}`, language));
});
