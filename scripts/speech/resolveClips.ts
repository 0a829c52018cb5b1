export interface Clip {
  /** `names/<id>`, `prompts/<id>` or `phrases/<key>`. */
  key: string;
  text: string;
  pronunciation: string;
}

/** An entry repeats the display text, so that a change to that text invalidates the entry. */
export type PronunciationEntry = [text: string, pronunciation: string];

export interface ClipSources {
  speciesTexts: Record<string, { name: string; quizPrompt: string }>;
  phrases: Record<string, string>;
  pronunciations: Record<string, PronunciationEntry>;
  isPronunciationRequired: boolean;
}

const PROMPT_TEMPLATE_KEY = 'prompts/*';
const NAME_PLACEHOLDER = '{name}';

function listTexts({ speciesTexts, phrases }: ClipSources): Map<string, string> {
  const species = Object.entries(speciesTexts);
  return new Map([
    ...species.map(([id, { name }]) => [`names/${id}`, name] as const),
    ...species.map(([id, { quizPrompt }]) => [`prompts/${id}`, quizPrompt] as const),
    ...Object.entries(phrases).map(([key, text]) => [`phrases/${key}`, text] as const),
  ]);
}

function isValidEntry(entry: unknown): boolean {
  return Array.isArray(entry) && entry.length === 2 && entry.every((value) => typeof value === 'string' && value);
}

function findEntryError(key: string, entry: PronunciationEntry, text: string | undefined): string | undefined {
  if (!isValidEntry(entry)) return `${key}: expected ["display text", "pronunciation"]`;
  if (key === PROMPT_TEMPLATE_KEY) {
    return entry.every((value) => value.includes(NAME_PLACEHOLDER))
      ? undefined
      : `${key}: both strings must contain ${NAME_PLACEHOLDER}`;
  }
  if (text === undefined) return `${key}: no clip has this key`;
  if (text !== entry[0]) return `${key}: the pronunciation is for "${entry[0]}", but the text is "${text}"`;
  return undefined;
}

/** The match ignores case because a name loses its initial capital inside a sentence in some languages. */
function replaceName(prompt: string, name: string, replacement: string): string | undefined {
  const index = prompt.toLowerCase().indexOf(name.toLowerCase());
  return index < 0 ? undefined : prompt.slice(0, index) + replacement + prompt.slice(index + name.length);
}

function derivePromptPronunciation(
  prompt: string,
  nameEntry: PronunciationEntry,
  sources: ClipSources,
): string | undefined {
  const [name, namePronunciation] = nameEntry;
  const template = sources.pronunciations[PROMPT_TEMPLATE_KEY];
  if (template && replaceName(prompt, name, NAME_PLACEHOLDER) === template[0]) {
    return template[1].replace(NAME_PLACEHOLDER, namePronunciation);
  }
  if (sources.isPronunciationRequired) return undefined;
  return name === namePronunciation ? prompt : replaceName(prompt, name, namePronunciation);
}

function findPronunciation(key: string, text: string, sources: ClipSources): string | undefined {
  const { pronunciations, speciesTexts, isPronunciationRequired } = sources;
  if (key in pronunciations) return pronunciations[key][1];

  const [group, id] = key.split('/');
  if (group !== 'prompts') return isPronunciationRequired ? undefined : text;

  const { name } = speciesTexts[id];
  return derivePromptPronunciation(text, pronunciations[`names/${id}`] ?? [name, name], sources);
}

/** Pairs each text with its pronunciation. Throws one error that lists every missing or outdated entry. */
export function resolveClips(sources: ClipSources): Clip[] {
  const texts = listTexts(sources);
  const errors = Object.entries(sources.pronunciations).flatMap(
    ([key, entry]) => findEntryError(key, entry, texts.get(key)) ?? [],
  );
  const clips: Clip[] = [];
  for (const [key, text] of texts) {
    const pronunciation = text && findPronunciation(key, text, sources);
    if (pronunciation) {
      clips.push({ key, text, pronunciation });
    } else {
      errors.push(`${key}: no pronunciation for "${text}"`);
    }
  }
  if (errors.length > 0) throw new Error(errors.join('\n'));
  return clips;
}
