import { Children, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { COLORS, type ColorName } from '~/common/constants/colors';
import {
  ARABIC_LINE_HEIGHT_RATIO,
  detectScript,
  FONT_FAMILIES,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from '~/common/constants/typography';
import { useDirection } from '~/ui/hooks/useDirection';

import { getArabicBaselineStyle, getDirectionMark } from './arabicTextCorrections';
import { createStyleVariants } from './createStyleVariants';

// In a right-to-left layout, React Native mirrors "left" and "right".
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

const COLOR_STYLES = createStyleVariants(COLORS, color => ({ color }));

const FONT_STYLES = {
  latin: createStyleVariants(FONT_FAMILIES.latin, getFontStyle),
  arabic: createStyleVariants(FONT_FAMILIES.arabic, getFontStyle),
};

const SIZE_STYLES = {
  latin: createStyleVariants(TEXT_VARIANTS, ({ fontSize, lineHeight }) => ({
    fontSize,
    lineHeight,
  })),
  arabic: createStyleVariants(TEXT_VARIANTS, ({ fontSize }) => ({
    fontSize,
    lineHeight: Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO),
  })),
};

function getFontStyle(fontFamily: string): TextStyle {
  return { fontFamily, includeFontPadding: false };
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: keyof typeof TEXT_ALIGNMENTS;
}

/** The font follows the script of the content, so an Arabic name is right in the English UI. */
export function Text({
  variant = 'body',
  color = 'text',
  weight = TEXT_VARIANTS[variant].weight,
  align = 'start',
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const writingDirection = useDirection();
  const { fontSize, maxScale } = TEXT_VARIANTS[variant];
  const ownText = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const script = detectScript(ownText);

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        COLOR_STYLES[color],
        FONT_STYLES[script][weight],
        SIZE_STYLES[script][variant],
        { textAlign: TEXT_ALIGNMENTS[align], writingDirection },
        script === 'arabic' && getArabicBaselineStyle(fontSize, maxScale),
        style,
      ]}
      {...props}
    >
      {script === 'arabic' && getDirectionMark(ownText, writingDirection)}
      {children}
    </NativeText>
  );
}
