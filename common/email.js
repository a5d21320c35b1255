const MAX_EMAIL_LENGTH = 254;

// Exactly one mailbox: no display name, quoted local part, comment or list separator.
const LOCAL_PART_PATTERN = /^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*$/;
const DOMAIN_PATTERN = /^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;

export const normalizeEmail = (email) => email.trim().toLowerCase();

export const isValidEmail = (email) => {
  const normalizedEmail = normalizeEmail(email);
  const parts = normalizedEmail.split('@');
  return (
    normalizedEmail.length <= MAX_EMAIL_LENGTH &&
    parts.length === 2 &&
    LOCAL_PART_PATTERN.test(parts[0]) &&
    DOMAIN_PATTERN.test(parts[1])
  );
};
