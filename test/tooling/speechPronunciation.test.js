import { resolveClips } from '../../scripts/speech/resolveClips';
import { respellArabic } from '../../scripts/speech/voices/espeak';
import { assertSyllableCount, parsePinyin } from '../../scripts/speech/voices/mandarin/parsePinyin';
import { selectRecordings } from '../../scripts/speech/voices/mandarin/selectRecordings';

describe('resolveClips', () => {
  const NAME_ENTRY = { 'names/beetle': ['独角仙', 'du2 jiao3 xian1'] };

  function resolveChinese(pronunciations) {
    const speciesTexts = { beetle: { name: '独角仙', quizPrompt: '找独角仙' } };
    return resolveClips({ speciesTexts, phrases: {}, pronunciations, isPronunciationRequired: true });
  }

  function resolvePrompt(name, quizPrompt, namePronunciation) {
    const pronunciations = { 'names/beetle': [name, namePronunciation] };
    const speciesTexts = { beetle: { name, quizPrompt } };
    return resolveClips({ speciesTexts, phrases: {}, pronunciations, isPronunciationRequired: false })[1].pronunciation;
  }

  test('fills the prompt template with the pronunciation of the name', () => {
    const [, prompt] = resolveChinese({ ...NAME_ENTRY, 'prompts/*': ['找{name}', 'zhao3 {name}'] });

    expect(prompt.pronunciation).toBe('zhao3 du2 jiao3 xian1');
  });

  test('rejects a prompt that differs from the template', () => {
    expect(() => resolveChinese({ ...NAME_ENTRY, 'prompts/*': ['看{name}', 'kan4 {name}'] })).toThrow(
      'prompts/beetle: no pronunciation',
    );
  });

  test('rejects a missing required pronunciation', () => {
    expect(() => resolveChinese({})).toThrow('names/beetle: no pronunciation');
  });

  test('rejects a pronunciation that was written for another text', () => {
    expect(() => resolveChinese({ 'names/beetle': ['甲虫', 'jia3 chong2'] })).toThrow('but the text is "独角仙"');
  });

  test('rejects an entry without its display text', () => {
    expect(() => resolveChinese({ 'names/beetle': 'du2 jiao3 xian1' })).toThrow('names/beetle: expected');
  });

  test('rejects an unknown key', () => {
    expect(() => resolveChinese({ 'names/unknown': ['甲虫', 'jia3 chong2'] })).toThrow('no clip has this key');
  });

  test('applies the override of a name inside its prompt, ignoring case', () => {
    expect(resolvePrompt('Lucane Miyama', 'Où est le lucane Miyama ?', 'Lucane Miiama')).toBe(
      'Où est le Lucane Miiama ?',
    );
  });

  test('rejects a prompt that inflects an overridden name', () => {
    expect(() => resolvePrompt('Blauer Käfer', 'Wo ist der Blaue Käfer?', 'Blauer Kähfer')).toThrow('prompts/beetle');
  });
});

describe('parsePinyin', () => {
  test.each([
    ['qiao1', { initial: 'ㄑ', rime: 'ㄧㄠ', tone: 1 }],
    ['lv4', { initial: 'ㄌ', rime: 'ㄩ', tone: 4 }],
    ['yun2', { initial: '', rime: 'ㄩㄣ', tone: 2 }],
    ['zi5', { initial: 'ㄗ', rime: '', tone: 5 }],
  ])('converts %s to zhuyin', (pinyin, expectedSyllable) => {
    expect(parsePinyin(pinyin)[0].syllables).toEqual([expectedSyllable]);
  });

  test.each(['qiao', 'xyz1', 'jia3chong2', '虫'])('rejects %s', (pinyin) => {
    expect(() => parsePinyin(pinyin)).toThrow('is not a tone-numbered pinyin syllable');
  });

  test('applies third-tone sandhi within a phrase only', () => {
    const tones = parsePinyin('hen3 hao3, ni3 kan4!').map(({ syllables }) => syllables.map(({ tone }) => tone));

    expect(tones).toEqual([
      [2, 3],
      [3, 4],
    ]);
  });
});

test('assertSyllableCount rejects an omitted syllable', () => {
  expect(() => assertSyllableCount(parsePinyin('du2 xian1'), '独角仙')).toThrow('2 syllables for the 3 characters');
});

describe('selectRecordings', () => {
  const xi = { initial: 'ㄒ', rime: 'ㄧ', tone: 1 };
  const ying = { initial: '', rime: 'ㄧㄥ', tone: 1 };
  const inventory = { recordings: [xi, ying], validSyllables: new Set(['ㄒㄧ', 'ㄧㄥ', 'ㄒㄧㄥ']) };

  test('splices a syllable that is not recorded', () => {
    const selection = selectRecordings({ initial: 'ㄒ', rime: 'ㄧㄥ', tone: 1 }, inventory);

    expect(selection).toMatchObject({ onsetSource: xi, rimeSources: [ying] });
  });

  test('rejects a syllable that has no donor in its tone', () => {
    expect(() => selectRecordings({ initial: 'ㄒ', rime: 'ㄧㄥ', tone: 2 }, inventory)).toThrow('cannot be spliced');
  });
});

describe('respellArabic', () => {
  test('moves a shadda before its vowel', () => {
    expect(respellArabic('د\u064F\u0651')).toBe('د\u0651\u064F');
  });

  test('replaces only the sentence-final ta marbuta', () => {
    expect(respellArabic('دعسوقة صغيرة؟')).toBe('دعسوقة صغيره؟');
  });
});
