import {getPageKey} from '../../format/page_keys';

function findRenamedPage({title, path}, pages, config) {
  return pages.find(page =>
    path ? page.oldPath === path : getPageKey(page.oldTitle, config) === getPageKey(title, config),
  );
}

/** Returns the stack's `routes` with each screen of a renamed page replaced by its new title's. */
export function replaceRenamedRoutes(routes, pages, config) {
  return routes.map(route => {
    const page = route.name === 'Page' && findRenamedPage(route.params, pages, config);
    return page ? {name: 'Page', params: {title: page.newTitle}} : route;
  });
}
