import type { ReactNode } from 'react';
import { Text as NativeText, Platform, type StyleProp, type TextStyle } from 'react-native';
import { fontsByLanguage, type Font } from '../../assets/fonts';
import type { Language } from '../../store/i18n/languages';
import { useLocale } from '../hooks/useAppStore';
import { useViewport } from '../hooks/useViewport';
import { colors, textVariants, type TextVariant } from '../theme';
import { breakLines } from './breakLines';
import { fitFontSize, type TextBox } from './fitFontSize';

export const MAX_CHILD_FONT_SCALE = 1.2;

const MIN_LINE_HEIGHT_RATIOS: Partial<Record<Language, number>> = {
  ar: 1.5,
  ja: 1.35,
  ko: 1.35,
  'zh-Hans': 1.35,
  'zh-Hant': 1.35,
};

export interface TextProps {
  children: string;
  variant: TextVariant;
  color?: string;
  isCentered?: boolean;
  isHeading?: boolean;
  /** Overrides the variant's font size. The line height follows. */
  size?: number;
  /** Shrinks the text until it fits this box. */
  fit?: TextBox;
  /** For text that is not in the current language. */
  font?: Font;
  style?: StyleProp<TextStyle>;
}

export function Text({
  children,
  variant,
  color = colors.text.primary,
  isCentered,
  isHeading,
  size,
  fit,
  font,
  style,
}: TextProps): ReactNode {
  const { language, isRtl } = useLocale();
  const { fontScale } = useViewport();
  const tokens = textVariants[variant];
  const maxFontScale = tokens.audience === 'child' || fit ? MAX_CHILD_FONT_SCALE : undefined;
  const maxSize = size ?? tokens.size;
  const { text, fontSize, maxWidth } = fit
    ? fitText(children, maxSize, fit, Math.min(fontScale, MAX_CHILD_FONT_SCALE))
    : { text: children, fontSize: maxSize, maxWidth: undefined };
  const lineHeightRatio = Math.max(tokens.lineHeight / tokens.size, MIN_LINE_HEIGHT_RATIOS[language] ?? 0);
  // On both phones `left` means the start of the line.
  const startAlignment = isRtl && Platform.OS === 'web' ? 'right' : 'left';

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={maxFontScale}
      style={[
        {
          color,
          fontSize,
          fontFamily: (font ?? fontsByLanguage[language][tokens.font]).family,
          lineHeight: Math.round(fontSize * lineHeightRatio),
          maxWidth,
          textAlign: isCentered ? 'center' : startAlignment,
          writingDirection: isRtl ? 'rtl' : 'ltr',
        },
        style,
      ]}
    >
      {text}
    </NativeText>
  );
}

function fitText(
  text: string,
  maxSize: number,
  { width, lineCount }: TextBox,
  fontScale: number,
): { text: string; fontSize: number; maxWidth: number } {
  const fontSize = fitFontSize(text, maxSize, { width: width / fontScale, lineCount });
  const emSize = fontSize * fontScale;
  const broken = breakLines(text, width / emSize, lineCount);
  return { text: broken.text, fontSize, maxWidth: broken.lineWidth * emSize };
}
