import { createJournaledDatabase } from '../../../mobile/src/storage/journaledDatabase';
import { createFakeDatabase } from '../support/fakes/fakeDatabase';

const LARGE_WRITE = Object.fromEntries(
  Array.from({ length: 2000 }, (_, index) => [`item:${index}`, `text ${index}`]),
);

/** Commits the journal of LARGE_WRITE, applies its first key, and fails at the second. */
const interruptLargeWrite = async () => {
  const database = createFakeDatabase();
  const journaledDatabase = createJournaledDatabase(database);
  const setMany = database.setMany.getMockImplementation();
  database.setMany
    .mockImplementationOnce(setMany)
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('disk full'));
  await journaledDatabase.setMany(LARGE_WRITE);
  return { database, journaledDatabase };
};

test('a write of 2,000 keys stores those keys and no journal', async () => {
  const database = createFakeDatabase();

  await createJournaledDatabase(database).setMany(LARGE_WRITE);

  expect(Object.fromEntries(database.textsByKey)).toEqual(LARGE_WRITE);
});

test('a write whose journal cannot be stored rejects and stores nothing', async () => {
  const database = createFakeDatabase();
  database.setMany.mockRejectedValueOnce(new Error('disk full'));

  await expect(createJournaledDatabase(database).setMany(LARGE_WRITE)).rejects.toThrow('disk full');

  expect(database.textsByKey.size).toBe(0);
});

test('the next start completes an interrupted write', async () => {
  const { database } = await interruptLargeWrite();

  const keys = await createJournaledDatabase(database).getAllKeys();

  expect(keys).toEqual(Object.keys(LARGE_WRITE));
});

test('an interrupted write does not overwrite a later edit', async () => {
  const { database, journaledDatabase } = await interruptLargeWrite();

  await journaledDatabase.setMany({ 'item:1999': 'edited' });
  await createJournaledDatabase(database).getAllKeys();

  expect(database.textsByKey.get('item:1999')).toBe('edited');
});

test('an interrupted write does not undo a later removal', async () => {
  const { database, journaledDatabase } = await interruptLargeWrite();

  await journaledDatabase.removeMany(['item:1999']);

  expect(await createJournaledDatabase(database).getAllKeys()).not.toContain('item:1999');
});
