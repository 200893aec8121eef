const YOUTUBE_ID = /^[\w-]{11}$/;
const VIMEO_ID = /^\d{1,12}$/;
const YOUTUBE_URL =
  /^(?:https?:\/\/)?(?:(?:www|m)\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:embed\/|v\/|shorts\/|live\/|watch\?(?:[^&#\s]*&)*?v=))([\w-]{11})(?![\w-])/i;
const VIMEO_URL =
  /^(?:https?:\/\/)?(?:(?:www\.)?vimeo\.com|player\.vimeo\.com\/video)\/(\d{1,12})(?:[/?#]|$)/i;
const START_TIME = /[?&#](?:t|start)=(?:(\d{1,2})h)?(?:(\d{1,3})m)?(\d{1,6})?s?(?:[&#]|$)/;

const PROVIDERS = {
  youtube: {
    name: 'YouTube',
    idPattern: YOUTUBE_ID,
    urlPattern: YOUTUBE_URL,
    getPageUrl: videoId => `https://youtu.be/${videoId}`,
    getPlayerUrl: (videoId, startSeconds) =>
      `https://www.youtube.com/embed/${videoId}?autoplay=1&playsinline=1&start=${startSeconds}`,
  },
  vimeo: {
    name: 'Vimeo',
    idPattern: VIMEO_ID,
    urlPattern: VIMEO_URL,
    getPageUrl: videoId => `https://vimeo.com/${videoId}`,
    getPlayerUrl: (videoId, startSeconds) =>
      `https://player.vimeo.com/video/${videoId}?autoplay=1&dnt=1#t=${startSeconds}s`,
  },
};

function parseStartSeconds(url) {
  const [, hours = 0, minutes = 0, seconds = 0] = START_TIME.exec(url) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/**
 * Reads the `argument` of a `video`, `youtube` or `vimeo` macro. Returns `{providerName, pageUrl,
 * playerUrl}`, built from the validated video id alone, or null for any other host.
 */
export function parseVideoMacro(macroName, argument) {
  const text = argument.trim();
  for (const [providerKey, provider] of Object.entries(PROVIDERS)) {
    const isBareId = macroName === providerKey && provider.idPattern.test(text);
    const videoId = isBareId ? text : provider.urlPattern.exec(text)?.[1];
    if (videoId) {
      return {
        providerName: provider.name,
        pageUrl: provider.getPageUrl(videoId),
        playerUrl: provider.getPlayerUrl(videoId, parseStartSeconds(text)),
      };
    }
  }
  return null;
}
