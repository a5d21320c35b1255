// Matches `https://<host>/invite/<token>` and `buzzerlog://invite/<token>`. A truncated token
// matches too, so that the user sees the backend's refusal instead of nothing.
const INVITE_LINK_PATTERN = /\/invite\/([0-9a-f]{1,32})/i;

/** Returns the token of the invite link in `text`, which may be a whole chat message, or null. */
export const findInviteToken = (text) => text.match(INVITE_LINK_PATTERN)?.[1].toLowerCase() ?? null;
