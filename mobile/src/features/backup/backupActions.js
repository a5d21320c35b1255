import { createAction } from '@reduxjs/toolkit';

/** A restore has written its records. */
export const backupRestored = createAction('backup/backupRestored');
