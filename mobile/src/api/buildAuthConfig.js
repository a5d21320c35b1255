/** Returns the axios request config that sends `token`. The client has no default token. */
export const buildAuthConfig = (token) => ({ headers: { Authorization: `Bearer ${token}` } });
