import { loadDatabaseUrl } from '../config.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const migrationNames = await migrateDatabase(loadDatabaseUrl(process.env));
  console.log(
    migrationNames.length === 0
      ? 'No pending migrations.'
      : `Applied ${migrationNames.join(', ')}.`,
  );
});
