import { buildErrorResponse } from './buildErrorResponse.js';

const handleUnknownRoute = () => buildErrorResponse('NOT_FOUND', 'route not found');

/** `routes` has keys such as `GET /invites/:token`. Returns `{ handleRoute, params }`. */
export const matchRoute = (routes, method, pathname) => {
  for (const [template, handleRoute] of Object.entries(routes)) {
    const pattern = new RegExp(`^${template.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method} ${pathname}`);
    if (match) {
      return { handleRoute, params: match.groups };
    }
  }
  return { handleRoute: handleUnknownRoute };
};
