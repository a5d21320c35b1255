export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted `text`, which may be the whole mail or a partial code. */
export const extractCode = (text) =>
  text.match(/\b\d{6}\b/)?.[0] ?? text.replace(/\D/g, '').slice(-CODE_LENGTH);
