import fc from 'fast-check';
import {parseDeepLink} from '../../src/utils/deep_links';

test.each([
  ['larch://capture', 'capture'],
  ['larch://search', 'search'],
  ['LARCH://Agenda/', 'agenda'],
])('%s leads to %s', (url, destination) => {
  expect(parseDeepLink(url)).toEqual({destination, text: ''});
});

test.each(['larch://unknown', 'larch://', 'https://capture?text=a', 'larch://capture/more'])(
  '%s is not recognized',
  url => {
    expect(parseDeepLink(url)).toBeNull();
  },
);

test.each([
  ['decodes the text', 'text=caf%C3%A9+%2B+tea', 'café + tea'],
  ['keeps a tag that is not encoded', 'text=buy%20#clay', 'buy #clay'],
  ['keeps a stray percent sign', 'text=50%', '50%'],
  ['converts CRLF', 'text=a%0D%0Ab', 'a\nb'],
  ['puts the title first and the URL last', 'url=u&text=b&title=a', 'a\nb\nu'],
  ['omits a title that the text repeats', 'title=Kiln&text=Kiln%20guide', 'Kiln guide'],
])('a capture link %s', (description, query, expectedText) => {
  expect(parseDeepLink(`larch://capture?${query}`).text).toBe(expectedText);
});

test('any encoded line arrives unchanged', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      expect(parseDeepLink(`larch://capture?text=${encodeURIComponent(text)}`).text).toBe(
        text.trim(),
      );
    }),
  );
});
