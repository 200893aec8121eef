import {Text} from 'react-native';
import {observer} from 'mobx-react-lite';
import {useGraph} from '../app_context';
import {useOpenTargets} from '../hooks/use_open_targets';
import {useInlineStyles} from './inline_styles';

const OPENABLE_URL = /^(?:https?:\/\/|mailto:|tel:)/i;

/** A span that handles taps only when `isInteractive`; otherwise they reach the enclosing row. */
export function LinkSpan({isInteractive, onPress, style, children}) {
  const linkProps = isInteractive ? {role: 'link', onPress} : null;
  return (
    <Text style={style} {...linkProps}>
      {children}
    </Text>
  );
}

export const PageLink = observer(function PageLink({title, ...spanProps}) {
  const styles = useInlineStyles();
  const {openPage} = useOpenTargets();
  const style = useGraph().index.hasPage(title) ? styles.pageLink : styles.missingPageLink;
  return <LinkSpan style={style} onPress={() => openPage(title)} {...spanProps} />;
});

export function TagLink({title, ...spanProps}) {
  const styles = useInlineStyles();
  const {openTag} = useOpenTargets();
  return <LinkSpan style={styles.tag} onPress={() => openTag(title)} {...spanProps} />;
}

/** A link to an http, https, mailto or tel URL. With any other scheme it is plain text. */
export function UrlLink({url, ...spanProps}) {
  const styles = useInlineStyles();
  const {openUrl} = useOpenTargets();
  if (!OPENABLE_URL.test(url)) {
    return spanProps.children;
  }
  return <LinkSpan style={styles.link} onPress={() => openUrl(url)} {...spanProps} />;
}
