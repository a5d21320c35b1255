// One entry per building. `aliases` are former names and other spellings in source records.
const ARENAS = [
  {
    id: 'jamsil-students',
    name: "Jamsil Students' Gymnasium",
    nameKo: '잠실학생체육관',
    aliases: ['서울잠실학생체육관'],
  },
  { id: 'jamsil-arena', name: 'Jamsil Arena', nameKo: '잠실실내체육관' },
  { id: 'changwon', name: 'Changwon Gymnasium', nameKo: '창원체육관', aliases: ['창원실내체육관'] },
  {
    id: 'suwon',
    name: 'Suwon KT Sonicboom Arena',
    nameKo: '수원 KT 소닉붐 아레나',
    aliases: ['수원 KT 아레나'],
  },
  { id: 'busan-sajik', name: 'Busan Sajik Gymnasium', nameKo: '부산사직체육관' },
  {
    id: 'wonju',
    name: 'Wonju DB Promy Arena',
    nameKo: '원주DB프로미아레나',
    aliases: ['원주종합체육관'],
  },
  { id: 'ulsan-dongcheon', name: 'Ulsan Dongcheon Gymnasium', nameKo: '울산동천체육관' },
  {
    id: 'anyang',
    name: 'Anyang Jung Kwan Jang Arena',
    nameKo: '안양 정관장 아레나',
    aliases: ['안양실내체육관'],
  },
  { id: 'goyang', name: 'Goyang Sono Arena', nameKo: '고양소노아레나', aliases: ['고양체육관'] },
  { id: 'daegu', name: 'Daegu Gymnasium', nameKo: '대구체육관' },
  { id: 'jeonju', name: 'Jeonju Gymnasium', nameKo: '전주실내체육관' },
  { id: 'gunsan-wolmyeong', name: 'Gunsan Wolmyeong Gymnasium', nameKo: '군산월명체육관' },
  { id: 'incheon-samsan', name: 'Incheon Samsan World Gymnasium', nameKo: '인천삼산실내체육관' },
  { id: 'wonju-chiak', name: 'Wonju Chiak Gymnasium', nameKo: '원주치악체육관' },
];

// Spellings that differ only in spacing, punctuation or letter case have the same key.
const toSpellingKey = (name) =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}]/gu, '');

const toArenaFields = ({ id, name, nameKo }) => ({ arenaId: id, arena: name, arenaKo: nameKo });

const ARENA_BY_SPELLING_KEY = new Map(
  ARENAS.flatMap((arena) =>
    [arena.name, arena.nameKo, ...(arena.aliases ?? [])].map((name) => [
      toSpellingKey(name),
      arena,
    ]),
  ),
);

/** Returns `{ arenaId, arena, arenaKo }`, or undefined if `arenaId` is not in the table. */
export const findArenaById = (arenaId) => {
  const arena = ARENAS.find(({ id }) => id === arenaId);
  return arena && toArenaFields(arena);
};

/** Returns `{ arenaId, arena, arenaKo }` for source values. An unknown arena keeps its names. */
export const resolveArena = ({ arenaId, arena, arenaKo = arena }) => {
  const knownArena =
    ARENA_BY_SPELLING_KEY.get(toSpellingKey(arena)) ??
    ARENA_BY_SPELLING_KEY.get(toSpellingKey(arenaKo));
  return knownArena
    ? toArenaFields(knownArena)
    : { arenaId: arenaId ?? `other-${toSpellingKey(arenaKo)}`, arena, arenaKo };
};
