import {useMemo} from 'react';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useApp, useServices} from '../app_context';

/** Returns stable functions that open a page, a block or an external link. */
export function useOpenTargets() {
  const navigation = useNavigation();
  const {notices} = useApp();
  const {links} = useServices();
  return useMemo(() => {
    const pushPage = params => navigation.dispatch(StackActions.push('Page', params));
    const toLocator = ({path, position, source}) => ({path, position, source});
    return {
      /** Follows a `[[link]]`, which creates the page when it does not exist. */
      openPage: title => pushPage({title, shouldCreate: true}),
      /** Opens a tag or a date, which gets a file only at the first edit. */
      openTag: title => pushPage({title}),
      openPath: path => pushPage({path}),
      openBlock: locator => pushPage({path: locator.path, revealLocator: toLocator(locator)}),
      zoomToBlock: locator => pushPage({path: locator.path, zoomLocator: toLocator(locator)}),
      openUrl: async url => {
        try {
          await links.openUrl(url);
        } catch {
          notices.show({message: 'No app on this device can open that link'});
        }
      },
    };
  }, [navigation, notices, links]);
}
