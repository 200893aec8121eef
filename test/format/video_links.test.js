import {parseVideoMacro} from '../../src/format/video_links';

describe('parseVideoMacro', () => {
  test.each([
    'https://www.youtube.com/watch?v=aqz-KE-bpKQ',
    'https://m.youtube.com/watch?feature=share&v=aqz-KE-bpKQ',
    'https://youtu.be/aqz-KE-bpKQ?si=abc',
    'https://www.youtube.com/embed/aqz-KE-bpKQ',
    'https://www.youtube-nocookie.com/embed/aqz-KE-bpKQ',
    'http://youtube.com/v/aqz-KE-bpKQ',
    'youtube.com/shorts/aqz-KE-bpKQ',
  ])('reads the YouTube id of %s', url => {
    expect(parseVideoMacro('video', url).playerUrl).toMatch(
      /^https:\/\/www\.youtube\.com\/embed\/aqz-KE-bpKQ\?/,
    );
  });

  test.each(['https://vimeo.com/76979871', 'https://player.vimeo.com/video/76979871?h=1'])(
    'reads the Vimeo id of %s',
    url => {
      expect(parseVideoMacro('video', url).playerUrl).toMatch(
        /^https:\/\/player\.vimeo\.com\/video\/76979871\?/,
      );
    },
  );

  test('accepts a bare id in the macro of its provider', () => {
    expect(parseVideoMacro('youtube', 'aqz-KE-bpKQ').providerName).toBe('YouTube');
  });

  test('asks Vimeo not to track', () => {
    expect(parseVideoMacro('vimeo', 'https://vimeo.com/1').playerUrl).toContain('dnt=1');
  });

  test.each([
    ['t=90', 90],
    ['t=90s', 90],
    ['t=1h2m3s', 3723],
  ])('starts the player at %s', (parameter, expectedSeconds) => {
    const {playerUrl} = parseVideoMacro(
      'video',
      `https://youtube.com/watch?v=aqz-KE-bpKQ&${parameter}`,
    );
    expect(playerUrl).toMatch(new RegExp(`start=${expectedSeconds}$`));
  });

  test.each([
    'https://example.com/clip.mp4',
    'https://youtube.com.example.com/watch?v=aqz-KE-bpKQ',
    'https://example.com/youtu.be/aqz-KE-bpKQ',
    'https://youtu.be/short',
    'https://youtu.be/aqz-KE-bpKQ-too-long',
    'https://vimeo.com/channels',
    'aqz-KE-bpKQ',
  ])('returns null for %s', argument => {
    expect(parseVideoMacro('video', argument)).toBeNull();
  });
});
