import { createHtml } from '~/features/Report/pdf/html';

it('escapes an interpolated string', () => {
  expect(createHtml`<p>${`<b>&"'`}</p>`.markup).toBe('<p>&lt;b&gt;&amp;&quot;&#39;</p>');
});

it('does not escape nested markup twice', () => {
  expect(createHtml`<p>${[createHtml`<i>${'&'}</i>`]}</p>`.markup).toBe('<p><i>&amp;</i></p>');
});
