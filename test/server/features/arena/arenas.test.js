import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveArena } from '../../../../server/src/features/arena/arenas.js';

const SPELLINGS_BY_ARENA_ID = {
  'jamsil-students': ['잠실학생체육관', '서울잠실학생체육관', 'JAMSIL STUDENTS’ GYMNASIUM'],
  'jamsil-arena': ['잠실실내체육관'],
  changwon: ['창원체육관', '창원실내체육관'],
  suwon: ['수원 KT 소닉붐 아레나', '수원 KT 아레나'],
  wonju: ['원주DB프로미아레나', '원주종합체육관'],
  anyang: ['안양 정관장 아레나', '안양실내체육관'],
  goyang: ['고양소노아레나', '고양 소노 아레나', '고양체육관'],
};

for (const [arenaId, spellings] of Object.entries(SPELLINGS_BY_ARENA_ID)) {
  for (const arena of spellings) {
    test(`resolveArena maps ${arena} to ${arenaId}`, () => {
      assert.equal(resolveArena({ arena }).arenaId, arenaId);
    });
  }
}

test('resolveArena keeps the name of an unknown arena', () => {
  assert.deepEqual(resolveArena({ arena: '제주 한라체육관' }), {
    arenaId: 'other-제주한라체육관',
    arena: '제주 한라체육관',
    arenaKo: '제주 한라체육관',
  });
});
