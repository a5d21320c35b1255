// A test reads the reported counts from the server's `requests`.
export const usageRoutes = { 'POST /usage': () => ({ status: 204 }) };
