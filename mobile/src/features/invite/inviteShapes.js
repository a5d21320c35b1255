import { hasShape, isDateTime, isNullOr, isString } from '../../utils/shape';
import { isFixture } from '../fixture/fixtureShapes';

export const isCreatedInvite = hasShape({ token: isString, url: isString, expiresAt: isDateTime });

export const isReceivedInvite = hasShape({
  senderNickname: isString,
  fixture: isNullOr(isFixture),
});

export const isPendingInviteToken = isNullOr(isString);
