import { hasShape, isBoolean, isNullOr, isString } from '../../utils/shape';

const isTotals = hasShape({ wins: Number.isInteger, losses: Number.isInteger });

export const isProfile = (profile) => isTotals(profile) && isString(profile.nickname);

export const isSession = hasShape({ token: isString, userId: isString });

export const isServerAccount = hasShape({
  userId: isString,
  email: isString,
  profile: isNullOr(isProfile),
});

export const isStoredAccount = hasShape({
  userId: isString,
  email: isString,
  nickname: isNullOr(isString),
  rankingOn: isBoolean,
  // The server's totals at sign-in, published until the user agrees to replace them.
  retainedTotals: isNullOr(isTotals),
  // The profile that the server last confirmed; null if it confirmed having none.
  acknowledgedProfile: isNullOr(isProfile),
  // A request without a response may have been applied, so acknowledgedProfile may be outdated.
  hasUnacknowledgedWrite: isBoolean,
  // The random id of this phone, while the server may have a device registration.
  pushToken: isNullOr(isString),
});
