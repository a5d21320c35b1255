import { RESOURCES } from '../../../mobile/src/i18n/resources';

/** Returns `key: placeholders` for each text. Korean has no `_one` plural form. */
const listSignatures = (section, prefix = '') =>
  Object.entries(section)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [`${prefix}${key}: ${(value.match(/{{\w+}}/g) ?? []).sort().join()}`]
        : listSignatures(value, `${prefix}${key}.`),
    )
    .sort();

test('Korean and English have the same keys and placeholders', () => {
  expect(listSignatures(RESOURCES.ko)).toEqual(listSignatures(RESOURCES.en));
});
