import { screen, within } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { createFakeBilling } from '../../dev/billing.fake';
import { ALL_SPECIES } from '../../store/catalog/catalog';
import { getImage, getLabel, playPictureRound, renderAllRows } from '../support/childScreens';
import { pressButton, renderApp } from '../support/renderApp';
import { HERCULES } from '../support/rows';
import { FREE_SPECIES, getClipSource, getEnglishName } from '../support/species';

function createOfflineBilling() {
  return createFakeBilling({ outcome: 'offline' });
}

test('the grid shows ten species in full colour and ninety padlocked', async () => {
  await renderApp({ billing: createOfflineBilling() });

  await pressButton('Encyclopedia');
  await renderAllRows('species-grid');

  const tiles = screen.getAllByTestId('species-tile');
  const padlockedTiles = tiles.filter((tile) => within(tile).queryByTestId('icon-padlock'));
  const colouredTiles = tiles.filter((tile, index) => {
    const image = getImage(`images/thumbnail/${ALL_SPECIES[index].id}.webp`, tile);
    return StyleSheet.flatten(image.props.style).opacity === undefined;
  });
  expect(padlockedTiles).toHaveLength(90);
  expect(colouredTiles).toHaveLength(10);
  expect(colouredTiles.map(getLabel)).toEqual(FREE_SPECIES.map(getEnglishName));
});

test('a free species opens and says its name offline', async () => {
  const app = await renderApp({ billing: createOfflineBilling(), initialUrl: '/encyclopedia' });

  await pressButton('Hercules Beetle');

  expect(screen.getByRole('heading', { name: 'Hercules Beetle' })).toBeOnTheScreen();
  expect(app.audio.playingSources.get('voice')).toBe(getClipSource(`names/${HERCULES}`));
});

test('a whole quiz can be played offline', async () => {
  await renderApp({ billing: createOfflineBilling() });
  await pressButton('Quiz');

  await playPictureRound();

  expect(screen.getByLabelText('Stars: 3 of 3')).toBeOnTheScreen();
});
