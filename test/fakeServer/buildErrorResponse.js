import { HTTP_STATUS_BY_ERROR_CODE } from '@buzzerlog/common/errorCodes';

export const buildErrorResponse = (code, message) => ({
  status: HTTP_STATUS_BY_ERROR_CODE[code],
  body: { error: { code, message } },
});
