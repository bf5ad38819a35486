import { html } from './html';

test('escapes markup characters in a value', () => {
  expect(String(html`${`<b class="a">R&D's</b>`}`)).toBe(
    '&lt;b class=&quot;a&quot;&gt;R&amp;D&#39;s&lt;/b&gt;',
  );
});

test('escapes a nested template once', () => {
  expect(String(html`${html`<i>${'&'}</i>`}`)).toBe('<i>&amp;</i>');
});

test('escapes and joins the items of an array', () => {
  expect(String(html`${['<', ['>']]}`)).toBe('&lt;&gt;');
});

test.each([null, undefined, false])('renders nothing for %s', (value) => {
  expect(String(html`${value}`)).toBe('');
});

test('renders 0', () => {
  expect(String(html`${0}`)).toBe('0');
});
