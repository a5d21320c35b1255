import { hasShape, isArrayOf, isNullOr, isString } from '../../utils/shape';
import { isProfile } from '../auth/accountShapes';

const hasUserAndRank = hasShape({ userId: isString, rank: isNullOr(Number.isInteger) });

export const isRanking = isArrayOf((row) => hasUserAndRank(row) && isProfile(row));
