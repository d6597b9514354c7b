import { Children, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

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

// In a right-to-left layout, React Native mirrors "left" and "right".
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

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
  const { fontSize, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const ownText = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const script = detectScript(ownText);

  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[
        {
          color: COLORS[color],
          fontFamily: FONT_FAMILIES[script][weight],
          fontSize,
          lineHeight:
            script === 'arabic' ? Math.round(fontSize * ARABIC_LINE_HEIGHT_RATIO) : lineHeight,
          includeFontPadding: false,
          textAlign: TEXT_ALIGNMENTS[align],
          writingDirection,
        },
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
