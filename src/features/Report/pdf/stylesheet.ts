import {
  PAGE_MARGIN,
  PAGE_SIZE,
  PRINT_COLORS as COLORS,
  PRINT_TEXT_STYLES,
} from '~/common/constants/print';
import type { FontName, FontReader } from '~/common/services/FontReader';

import { ARROW_FONT_BASE64 } from './arrowFont.generated';
import { FACT_GAP, ROW_VARIANTS, SWATCH_WIDTH } from './blocks';
import { createHtml, type Html } from './html';
import { SPLIT_BAR_HEIGHT } from './statistics';

// Both scripts are embedded in either language, because names and notes can be in both.
const FONT_FACES: { name: FontName; family: string; weight: number }[] = [
  { name: 'Roboto_400Regular', family: 'ReportLatin', weight: 400 },
  { name: 'Roboto_700Bold', family: 'ReportLatin', weight: 700 },
  { name: 'NotoSansArabic_400Regular', family: 'ReportArabic', weight: 400 },
  { name: 'NotoSansArabic_700Bold', family: 'ReportArabic', weight: 700 },
];

const TEXT_RULES = Object.entries(PRINT_TEXT_STYLES).map(
  ([name, { fontSize, lineHeight, isBold, color }]) => createHtml`
.${name} { font-size: ${fontSize}px; line-height: ${lineHeight}px; font-weight: ${isBold ? 700 : 400}; color: ${COLORS[color]} }`
);

const ROW_RULES = Object.entries(ROW_VARIANTS).map(
  ([name, { paddingX, paddingY, borderWidth }]) => createHtml`
.${name}-row { border-width: ${borderWidth}px }
.${name}-row > div { padding: ${paddingY}px ${paddingX}px }`
);

// A page has a minimum height and hides no overflow: if an estimate fails, text moves to an extra
// sheet instead of being lost.
const RULES = createHtml`
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none }
body { font-family: ReportLatin, ReportArabic, ReportArrows, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: break-word }
.page { display: flex; flex-direction: column; width: ${PAGE_SIZE.width}px; min-height: ${PAGE_SIZE.height}px; padding: ${PAGE_MARGIN.top}px ${PAGE_MARGIN.side}px ${PAGE_MARGIN.bottom}px; background: ${COLORS.paper} }
.page + .page { page-break-before: always }
main { flex: 1 0 auto }
${TEXT_RULES}
.row { display: flex; border-color: ${COLORS.rule} }
.row > div { flex: none }
.end { text-align: end }
.right { text-align: right }
${ROW_RULES}
.facts-row > div { padding-inline-end: ${FACT_GAP}px }
.runningHead-row { border-bottom-style: solid }
.header-row { background: ${COLORS.fill}; align-items: flex-end }
.ruled-row { border-top-style: solid }
.notice-row { border-style: dashed; border-color: ${COLORS.ink} }
.verdict-row, .passingVerdict-row, .alarmingVerdict-row { border-style: solid; border-radius: 6px; border-color: ${COLORS.muted} }
.verdict-row { background: ${COLORS.fill} }
.passingVerdict-row { background: ${COLORS.band} }
.alarmingVerdict-row { border-color: ${COLORS.danger} }
.alarmingVerdict-row .verdict { color: ${COLORS.danger} }
.signature-row > div { padding-top: 0; padding-inline-end: ${FACT_GAP}px }
.signature-row > div:last-child { padding-inline-end: 0 }
.signature-row p { border-top: 1px solid ${COLORS.ink} }
.split-bar { display: flex; height: ${SPLIT_BAR_HEIGHT}px; padding: 1px 0 }
.split-bar > div { min-width: 2px }
.swatch { display: inline-block; width: 8px; height: 8px; margin-inline-end: ${SWATCH_WIDTH - 8}px }
.inRange-fill { background: ${COLORS.inRange} }
.above-fill { background: ${COLORS.danger} }
.below-fill { background: ${COLORS.below} }
.noData-fill { background: ${COLORS.fill}; border: 1px dashed ${COLORS.muted} }
.chart { display: block; direction: ltr; font-size: ${PRINT_TEXT_STYLES.reading.fontSize}px }
.chart path { fill: none }
.chart text { fill: ${COLORS.muted} }
.chart .value-label { fill: ${COLORS.ink} }
.chart .limit-label { fill: ${COLORS.danger}; font-weight: 700 }
.chart .band { fill: ${COLORS.band} }
.chart .gap { fill: ${COLORS.fill}; stroke: ${COLORS.muted}; stroke-width: 0.6; stroke-dasharray: 2 2 }
.chart .grid { stroke: ${COLORS.rule}; stroke-width: 0.5 }
.chart .limit { stroke: ${COLORS.danger}; stroke-width: 0.8; stroke-dasharray: 5 3 }
.chart .line { stroke: ${COLORS.line}; stroke-width: 0.9; stroke-linejoin: round }
.chart .breach-line { stroke: ${COLORS.danger}; stroke-width: 2 }
.chart .dot { fill: ${COLORS.line} }
.chart .breach-dot { fill: ${COLORS.danger} }
.readings { display: flex; align-items: flex-start }
.reading { table-layout: fixed; border-spacing: 0; white-space: nowrap }
.reading th { text-align: start; font-weight: 400; color: ${COLORS.muted} }
.reading td { text-align: right }
.reading thead { color: ${COLORS.muted}; vertical-align: bottom }
.reading tbody tr:nth-child(odd) { background: ${COLORS.fill} }
.reading .date { background: ${COLORS.rule}; color: ${COLORS.ink}; font-weight: 700; text-align: center }
.reading .breach { color: ${COLORS.danger}; font-weight: 700 }
.reading .gap { font-weight: 700 }`;

function renderFontFace(family: string, weight: number, base64: string): Html {
  return createHtml`@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}) }`;
}

export async function createStylesheet(fontReader: FontReader): Promise<Html> {
  const fontRules = await Promise.all(
    FONT_FACES.map(async ({ name, family, weight }) =>
      renderFontFace(family, weight, await fontReader.readBase64(name))
    )
  );
  const arrowFontRule = renderFontFace('ReportArrows', 700, ARROW_FONT_BASE64);
  return createHtml`<style>${fontRules}${arrowFontRule}${RULES}</style>`;
}
