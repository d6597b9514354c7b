import Mustache from 'mustache';
import type { Locale } from '../../http/common.schemas.js';
import { i18n } from '../../translations/i18n.js';
import type { MailMessage } from './mailer.js';

/** Every value is plain text, already translated. */
export interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  heading: string;
  paragraphs: string[];
  facts?: { label: string; value: string }[];
  action?: { label: string; url: string };
  /** Follows the facts and the action, in smaller type. */
  note?: string;
  isAlarm?: boolean;
}

// Mail clients drop style sheets and attributes of <html>, so styles and `dir` are inline.
const HTML_TEMPLATE = `<!doctype html>
<html lang="{{locale}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{subject}}</title>
</head>
<body style="margin:0;background:#EEF2F9">
<div dir="{{direction}}" style="max-width:520px;margin:0 auto;padding:24px 16px;color:#161C30;
  font:15px/1.6 Roboto,'Noto Sans Arabic','Segoe UI',Tahoma,Arial,sans-serif;overflow-wrap:anywhere">
  <div style="padding:16px 24px;border-radius:16px 16px 0 0;background:{{headerColor}};
    color:#FFFFFF;font-size:18px;font-weight:700">Frostline</div>
  <div style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
    <h1 style="margin:0;font-size:22px;line-height:1.4">{{heading}}</h1>
    {{#paragraphs}}<p style="margin:12px 0 0">{{.}}</p>{{/paragraphs}}
    {{#facts.length}}
    <table style="width:100%;margin-top:16px;border-collapse:collapse">
      {{#facts}}
      <tr style="border-top:1px solid #DDE3F0">
        <td style="width:35%;padding:8px 0;color:#55607D">{{label}}</td>
        <td style="padding:8px 0;font-weight:700">{{value}}</td>
      </tr>
      {{/facts}}
    </table>
    {{/facts.length}}
    {{#action}}
    <a href="{{url}}" style="display:block;margin-top:24px;padding:12px;border-radius:12px;
      background:#3CCBFF;color:#0B1526;font-weight:700;text-align:center;text-decoration:none">{{label}}</a>
    {{/action}}
    {{#note}}<p style="margin:20px 0 0;font-size:13px;color:#55607D">{{note}}</p>{{/note}}
    {{#action}}
    <p style="margin:12px 0 0;font-size:13px;color:#55607D">{{linkFallback}}</p>
    <p dir="ltr" style="margin:0;font-size:13px;color:#55607D;word-break:break-all">{{url}}</p>
    {{/action}}
  </div>
  <p style="font-size:12px;color:#55607D;text-align:center">{{footer}}</p>
</div>
</body>
</html>`;

function renderText({ heading, paragraphs, facts = [], action, note }: MailContent): string {
  const factLines = facts.map(({ label, value }) => `${label}: ${value}`).join('\n');
  const actionLines = action && `${action.label}:\n${action.url}`;
  return [heading, ...paragraphs, factLines, actionLines, note].filter(Boolean).join('\n\n');
}

export function renderMail(content: MailContent): MailMessage {
  const t = i18n.getFixedT(content.locale, 'mail');
  const html = Mustache.render(HTML_TEMPLATE, {
    ...content,
    direction: i18n.dir(content.locale),
    headerColor: content.isAlarm ? '#D92D3A' : '#161C30',
    linkFallback: t('linkFallback'),
    footer: t('footer'),
  });
  return { to: content.to, subject: content.subject, text: renderText(content), html };
}
