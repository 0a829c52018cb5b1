import { pinyinToZhuyin } from 'pinyin-zhuyin';

export const NEUTRAL_TONE = 5;

/** `initial` and `rime` are zhuyin. Either can be empty: ㄢ has no initial and ㄕ has no rime. */
export interface Syllable {
  initial: string;
  rime: string;
  tone: number;
}

export interface Phrase {
  syllables: Syllable[];
  isSentenceEnd: boolean;
}

const PHRASE_PATTERN = /([^,.!?，、。！？]+)([,.!?，、。！？]*)/g;

function parseSyllable(pinyin: string): Syllable {
  const [, letters, tone] = /^([a-zü]+)([1-5])$/.exec(pinyin.toLowerCase()) ?? [];
  const zhuyin = letters ? pinyinToZhuyin(`${letters.replace('v', 'ü')}1`) : '';
  const match = /^(?=.)([ㄅ-ㄙ]?)([ㄧㄨㄩ]?[ㄚ-ㄦ]?)$/.exec(zhuyin);
  if (!match) throw new Error(`"${pinyin}" is not a tone-numbered pinyin syllable`);
  return { initial: match[1], rime: match[2], tone: Number(tone) };
}

function applyThirdToneSandhi(syllables: Syllable[]): Syllable[] {
  return syllables.map((syllable, index) =>
    syllable.tone === 3 && syllables[index + 1]?.tone === 3 ? { ...syllable, tone: 2 } : syllable,
  );
}

export function parsePinyin(pinyin: string): Phrase[] {
  return [...pinyin.trim().matchAll(PHRASE_PATTERN)].map(([, words, punctuation]) => ({
    syllables: applyThirdToneSandhi(words.trim().split(/\s+/).map(parseSyllable)),
    isSentenceEnd: !/[,，、]/.test(punctuation),
  }));
}

/** Catches an omitted or extra syllable. Text with Latin letters or digits has no fixed syllable count. */
export function assertSyllableCount(phrases: Phrase[], text: string): void {
  const syllableCount = phrases.flatMap(({ syllables }) => syllables).length;
  const characterCount = text.match(/\p{Script=Han}/gu)?.length ?? 0;
  if (!/[a-z\d]/i.test(text) && syllableCount !== characterCount) {
    throw new Error(`${syllableCount} syllables for the ${characterCount} characters of "${text}"`);
  }
}
