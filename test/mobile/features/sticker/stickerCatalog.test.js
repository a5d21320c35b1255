import {
  getStickerSize,
  listStickerKeys,
  STICKER_GROUPS,
} from '../../../../mobile/src/features/sticker/stickerCatalog';
import { en } from '../../../../mobile/src/i18n/translations/sticker';

const stickerKeys = STICKER_GROUPS.flatMap(listStickerKeys);

test('the catalog has 42 distinct keys', () => {
  expect(new Set(stickerKeys).size).toBe(42);
});

test('every sticker has one name', () => {
  expect(Object.keys(en.names).sort()).toEqual([...stickerKeys].sort());
});

test('no diagonal at scale 3 is longer than the card is wide', () => {
  const sizes = stickerKeys.map((stickerKey) => getStickerSize(stickerKey, 3));

  expect(sizes.filter(({ width, height }) => Math.hypot(width, height) > 360)).toEqual([]);
});
