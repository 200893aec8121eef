import {useOpenTargets} from '../hooks/use_open_targets';
import {MediaCard} from './media_card';

export const WEB_URL = /^https?:\/\//i;

/** Shows `url` as a link that opens in the browser. Nothing is fetched. */
export function LinkCard({icon = 'externalLink', url, detail}) {
  const {openUrl} = useOpenTargets();
  return (
    <MediaCard
      icon={icon}
      title={url.replace(WEB_URL, '')}
      detail={detail}
      onPress={WEB_URL.test(url) ? () => openUrl(url) : undefined}
    />
  );
}
