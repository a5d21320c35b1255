export const registerHealthRoutes = async (app, { database }) => {
  app.get('/health', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    // Reading a table also detects a database that was never migrated.
    await database.query('SELECT 1 FROM seasons LIMIT 1');
    return { status: 'ok' };
  });
};
