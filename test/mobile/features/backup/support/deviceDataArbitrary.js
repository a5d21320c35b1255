import { addDays } from '@buzzerlog/common/kstDate';
import {
  findTextError,
  MEMO_RULE,
  NAME_RULE,
  normalizeText,
  SEAT_RULE,
  toComparisonKey,
} from '@buzzerlog/common/text';
import fc from 'fast-check';
import { buildFixture, buildStoredAttendance } from '../../../support/testData';

// Few dates and edit times, so that two generated devices often have the same fixture or a tie.
const FIXTURE_COUNT = 8;
const EDIT_TIMES = ['01', '02', '03'].map((day) => `2027-01-${day}T00:00:00.000Z`);

const idArbitrary = fc.noBias(fc.noShrink(fc.uuid({ version: 4 })));

const createTextArbitrary = (rule) =>
  fc
    .oneof(
      fc.constantFrom('', 'Mina', 'MINA', '떡볶이', '__proto__', 'a "quote"\n\\ 🏀'),
      fc.string({ unit: 'binary', maxLength: rule.maxLength, size: 'max' }),
    )
    .map(normalizeText)
    .filter((text) => findTextError(text, rule) === null);

const tagsArbitrary = fc.uniqueArray(
  fc.record({ id: idArbitrary, name: createTextArbitrary(NAME_RULE) }),
  { selector: ({ name }) => toComparisonKey(name), maxLength: 4 },
);

const stickerArbitrary = fc.record({
  id: idArbitrary,
  stickerKey: fc.constantFrom('basketball', 'trophy', 'keyFromNewerVersion'),
  x: fc.double({ min: 0, max: 1, noNaN: true }),
  y: fc.double({ min: 0, max: 1, noNaN: true }),
  scale: fc.double({ min: 0.3, max: 3, noNaN: true }),
  rotation: fc.double({ min: -7, max: 7, noNaN: true }),
  z: fc.nat(100),
});

const createRecordArbitrary = ({ companions, foods }) =>
  fc
    .record({
      dayIndex: fc.nat(FIXTURE_COUNT - 1),
      status: fc.constantFrom('scheduled', 'live', 'final', 'postponed'),
      photoBytes: fc.option(fc.uint8Array({ maxLength: 256, size: 'max' }), { freq: 2 }),
      id: idArbitrary,
      cheeredTeamId: fc.constantFrom('jkj', 'samsung'),
      companionIds: fc.shuffledSubarray(companions.map(({ id }) => id)),
      foodIds: fc.shuffledSubarray(foods.map(({ id }) => id)),
      seat: createTextArbitrary(SEAT_RULE),
      memo: createTextArbitrary(MEMO_RULE),
      stickers: fc.array(stickerArbitrary, { maxLength: 20, size: 'max' }),
      updatedAt: fc.constantFrom(...EDIT_TIMES),
    })
    .map(({ dayIndex, status, photoBytes, ...fields }) => {
      const fixture = buildFixture({ date: addDays('2026-11-01', dayIndex), status });
      const photoPath = photoBytes && `${fields.id}.jpg`;
      return { attendance: buildStoredAttendance(fixture, { ...fields, photoPath }), photoBytes };
    });

/** Generates the `attendances`, `companions`, `foods` and `photos` options of `startDevice`. */
export const deviceDataArbitrary = fc
  .record({ companions: tagsArbitrary, foods: tagsArbitrary })
  .chain((tags) =>
    fc
      .uniqueArray(createRecordArbitrary(tags), {
        selector: ({ attendance }) => attendance.fixtureId,
        minLength: 1,
        maxLength: 6,
      })
      .map((records) => ({
        ...tags,
        attendances: records.map(({ attendance }) => attendance),
        photos: Object.fromEntries(
          records
            .filter(({ photoBytes }) => photoBytes !== null)
            .map(({ attendance, photoBytes }) => [attendance.photoPath, photoBytes]),
        ),
      })),
  );
