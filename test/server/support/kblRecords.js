export const { KBL_RECORDS_DIR } = process.env;

export const KBL_TEST_OPTIONS = { skip: !KBL_RECORDS_DIR && 'KBL_RECORDS_DIR is not set' };
