import englishText from '../../assets/content/en.json';
import { ALL_SPECIES } from '../../store/catalog/catalog';

export const FREE_SPECIES = ALL_SPECIES.filter((species) => species.isFree);
export const LADYBIRD = 'coccinella-septempunctata';

export function getSpecies(speciesId) {
  return ALL_SPECIES.find(({ id }) => id === speciesId);
}

export function getEnglishName({ id }) {
  return englishText[id].name;
}

/** The source that the audio fake records for `clipKey`, such as `phrases/quiz`. */
export function getClipSource(clipKey, language = 'en') {
  const [kind, id] = clipKey.split('/');
  return `audio/${kind}/${language}/${id}.mp3`;
}

export function getEffectSource(key) {
  return `audio/effects/${key}.mp3`;
}

export function readProgressRow(storage, speciesId) {
  return storage.readTable('progress')?.find((row) => row.speciesId === speciesId);
}
