import { buildObjectSchema, UUID_SCHEMA } from '../../http/schemas.js';

const USAGE_SCHEMA = {
  body: buildObjectSchema({
    installId: UUID_SCHEMA,
    attendanceCount: { type: 'integer', minimum: 0, maximum: 100_000 },
    // The date format alone accepts the year 0, which PostgreSQL refuses.
    day: { type: 'string', format: 'date', pattern: '^[1-9]' },
  }),
};

const UPSERT_USAGE_STATEMENT = `
  INSERT INTO usage_counts (day, install_id, attendance_count) VALUES ($1, $2, $3)
  ON CONFLICT (day, install_id) DO UPDATE SET attendance_count = $3`;

export const registerUsageRoutes = async (app, { database }) => {
  app.post('/usage', { schema: USAGE_SCHEMA }, async ({ body }, reply) => {
    await database.query(UPSERT_USAGE_STATEMENT, [body.day, body.installId, body.attendanceCount]);
    reply.code(204);
  });
};
