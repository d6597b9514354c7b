const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to insert. Create it only with `createHtml`. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | false | Html | readonly Html[];

function renderValue(value: HtmlValue): string {
  if (value === false) return '';
  if (typeof value === 'object') {
    return 'markup' in value ? value.markup : value.map(({ markup }) => markup).join('');
  }
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character] ?? character);
}

/**
 * A template tag that escapes every interpolated string. It is not named `html`, because Prettier
 * would insert whitespace into such templates.
 */
export function createHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: values.reduce<string>(
      (markup, value, index) => markup + renderValue(value) + literals[index + 1],
      literals[0] ?? ''
    ),
  };
}
