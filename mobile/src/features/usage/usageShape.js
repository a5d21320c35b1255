import { isValidDate } from '@buzzerlog/common/kstDate';
import { hasShape, isNullOr, isString } from '../../utils/shape';

export const isUsage = hasShape({ installId: isString, reportedDay: isNullOr(isValidDate) });
