import { findTextError } from '@buzzerlog/common/text';
import { string } from 'yup';

/** Returns a yup schema for a text `rule`. Its error message is the code from `findTextError`. */
export const createTextSchema = (rule) =>
  string().test('text', (value, context) => {
    const errorCode = findTextError(value ?? '', rule);
    return errorCode === null || context.createError({ message: errorCode });
  });
