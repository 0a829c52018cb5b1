import type { Language } from '../../store/i18n/languages';

export interface Typeface {
  /** The package's name inside the `@expo-google-fonts` scope. */
  packageName: string;
  /** The directory of one static font in that package, such as `700Bold`. */
  style: string;
}

export type FontRole = 'title' | 'child' | 'parent' | 'parentBold';

const latinTypefaces = {
  title: { packageName: 'baloo-2', style: '800ExtraBold' },
  child: { packageName: 'baloo-2', style: '700Bold' },
  parent: { packageName: 'nunito', style: '600SemiBold' },
  parentBold: { packageName: 'nunito', style: '800ExtraBold' },
};

function selectWeights(packageName: string, titleStyle = '700Bold'): Record<FontRole, Typeface> {
  return {
    title: { packageName, style: titleStyle },
    child: { packageName, style: '700Bold' },
    parent: { packageName, style: '500Medium' },
    parentBold: { packageName, style: '700Bold' },
  };
}

export const TYPEFACES: Record<Language, Record<FontRole, Typeface>> = {
  ja: selectWeights('zen-maru-gothic', '900Black'),
  en: latinTypefaces,
  'zh-Hans': selectWeights('noto-sans-sc'),
  'zh-Hant': selectWeights('noto-sans-tc'),
  ko: selectWeights('noto-sans-kr'),
  es: latinTypefaces,
  fr: latinTypefaces,
  de: latinTypefaces,
  pt: latinTypefaces,
  ar: selectWeights('baloo-bhaijaan-2'),
};

export const SCIENTIFIC_NAME_TYPEFACE: Typeface = { packageName: 'nunito', style: '600SemiBold_Italic' };
