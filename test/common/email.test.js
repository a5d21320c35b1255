import { isValidEmail, normalizeEmail } from '@buzzerlog/common/email';

test('normalizeEmail trims and lower-cases', () => {
  expect(normalizeEmail(' Fan@Example.COM ')).toBe('fan@example.com');
});

test.each(['fan@example.com', ' Fan.One+kbl@mail.example.co.kr '])('%j is valid', (email) => {
  expect(isValidEmail(email)).toBe(true);
});

test.each([
  '',
  'fan@example',
  'fan..one@example.com',
  'fan@example.com,other@example.com',
  'Fan <fan@example.com>',
  'fan@example.com\nBcc: other',
  `${'a'.repeat(250)}@example.com`,
])('%j is invalid', (email) => {
  expect(isValidEmail(email)).toBe(false);
});
