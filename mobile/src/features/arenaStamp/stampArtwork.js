import { traceCircle, traceStar } from '../sticker/artwork/drawing';

// A stamp shows a symbol of its city, as an `outline` path and a `solid` path. Symbols lie between
// x = -30 and 30, and between y = -36 and 12; the name band is below them.

const RED = '#B3261E';
const BLUE = '#1A4FA0';
const GREEN = '#17693C';
const PURPLE = '#63309C';
const PINK = '#B32462';
const TEAL = '#0B6673';
const BROWN = '#86440F';

const ROUND = traceCircle(0, 0, 55);
const SCALLOPED = traceStar(0, 0, 57, { pointCount: 32, innerRatio: 0.94 });
const OCTAGON = 'M-23-55H23L55-23V23L23 55H-23L-55 23V-23z';

const DOME = {
  outline:
    'M-26-6C-18-26 18-26 26-6M-24 0v11M-12 0v11M0 0v11M12 0v11M24 0v11M0-21v-14M-9-6q2-11 9-15 7 4 9 15',
  solid: 'M-30-7H30v6H-30zM0-36l13 4-13 5z',
};

const SKYLINE = {
  outline:
    'M-27 11V-7h12V11M-23-1h4M-23 5h4M14 11V-13h11V11M18-7h3M18-1h3M18 5h3M-27-19h11M-22-24h9',
  solid: `M-9 12C-8-6-6-24-3-39l3 6 3-6C6-24 8-6 9 12z${traceCircle(19, -25, 4)}`,
};

const BRIDGE = {
  outline:
    'M-15-27V3M15-27V3M-33-8Q-21-11-15-25 0 3 15-25 21-11 33-8M-7-14v9M0-11v6M7-14v9M-30 10q5-5 10 0t10 0 10 0 10 0 10 0 10 0M-6-32q4-2 6 2 2-4 6-2',
  solid: 'M-35-6H35v4H-35z',
};

const GATE = {
  outline: 'M-11-22v6M0-22v6M11-22v6M-17-9v5M17-9v5M-28 11l2-15H26l2 15M-7 11V8a7 7 0 0 1 14 0v3',
  solid:
    'M-11-32H11q4 6 12 4-2 6-7 6H-16q-5 0-7-6 8 2 12-4zM-16-17H16q6 4 15 1-2 7-8 7H-23q-6 0-8-7 9 3 15-1z',
};

const MOUNTAIN = {
  outline: 'M-33 11-8-30 17 11M8-4l9-12L33 11M-17-14l5 5 5-6 5 6 3-4',
  solid: `${traceCircle(17, -27, 5)}M-17 12l6-14 6 14zM-6 12l5-10 5 10z`,
};

const WHALE = {
  outline: 'M-13-21v-6q-2-7-8-4M-13-27q2-7 8-4',
  solid: `M-31-3C-31-22 2-21 9-6c4 5 9 1 9-6-5-2-7-6-6-11 4 0 8 2 10 5 2-3 6-4 10-3 0 5-3 8-7 9C25 4 13 12-10 12-24 12-31 7-31-3z${traceCircle(-18, -4, 2.2)}M-28 3q10 5 22 1-10 8-22-1z`,
};

const BLOSSOM = {
  outline:
    'M-7-22Q-13-31-4-37L0-33 4-37Q13-31 7-22Q14-30 23-24L20-18 25-16Q22-6 11-8Q22-4 18 6L12 5 11 11Q1 11 0 0Q-1 11-11 11L-12 5-18 6Q-22-4-11-8Q-22-6-25-16L-20-18-23-24Q-14-30-7-22z',
  solid: traceStar(0, -12, 9, { innerRatio: 0.36 }),
};

const GRAPES = {
  outline: `M0-25q0-7-5-11${traceCircle(0, -18, 5)}${traceCircle(-6.5, -6.5, 5)}`,
  solid: `M2-27c2-8 11-10 18-6-4 7-11 9-18 6z${traceCircle(-13, -18, 6)}${traceCircle(13, -18, 6)}${traceCircle(6.5, -6.5, 6)}${traceCircle(0, 5, 6)}`,
};

const CAT = {
  outline:
    'M-21-13-20-32-8-23Q0-25 8-23l12-9 1 19C26 2 15 10 0 10S-26 2-21-13zM-6 1q4 3 6-2 2 5 6 2M-17-4l-14-2M-17 1l-13 4M17-4l14-2M17 1l13 4',
  solid: `${traceCircle(-9, -10, 2.8)}${traceCircle(9, -10, 2.8)}M-3.5-5h7L0 0z`,
};

const APPLE = {
  outline:
    'M0-20C-14-29-25-18-22-5-19 8-9 14 0 9 9 14 19 8 22-5 25-18 14-29 0-20zM0-17q0-10-5-16M-15-8q0-7 5-8',
  solid: 'M1-26c1-8 8-12 16-10-2 8-8 11-16 10z',
};

const SAILBOAT = {
  outline: 'M0-36V0M-5-26-21-6H-5z',
  solid: 'M4-34C15-26 21-16 22-5H4zM-27 0H27L18 12H-18z',
};

const ARTWORK_BY_ARENA_ID = new Map([
  ['jamsil-students', { label: 'SEOUL', symbol: SKYLINE, frame: ROUND, ink: RED }],
  ['jamsil-arena', { label: 'JAMSIL', symbol: DOME, frame: OCTAGON, ink: BLUE }],
  ['changwon', { label: 'CHANGWON', symbol: BLOSSOM, frame: SCALLOPED, ink: PINK }],
  ['suwon', { label: 'SUWON', symbol: GATE, frame: OCTAGON, ink: BROWN }],
  ['busan-sajik', { label: 'BUSAN', symbol: BRIDGE, frame: ROUND, ink: BLUE }],
  ['wonju', { label: 'WONJU', symbol: MOUNTAIN, frame: OCTAGON, ink: GREEN }],
  ['ulsan-dongcheon', { label: 'ULSAN', symbol: WHALE, frame: SCALLOPED, ink: TEAL }],
  ['anyang', { label: 'ANYANG', symbol: GRAPES, frame: SCALLOPED, ink: PURPLE }],
  ['goyang', { label: 'GOYANG', symbol: CAT, frame: ROUND, ink: TEAL }],
  ['daegu', { label: 'DAEGU', symbol: APPLE, frame: OCTAGON, ink: RED }],
  ['jeonju', { label: 'JEONJU', symbol: GATE, frame: SCALLOPED, ink: BLUE }],
  ['gunsan-wolmyeong', { label: 'GUNSAN', symbol: SAILBOAT, frame: ROUND, ink: GREEN }],
  ['incheon-samsan', { label: 'INCHEON', symbol: SAILBOAT, frame: OCTAGON, ink: PURPLE }],
  ['wonju-chiak', { label: 'CHIAK', symbol: MOUNTAIN, frame: ROUND, ink: BROWN }],
]);

const DEFAULT_ARTWORK = { label: 'ARENA', symbol: DOME, frame: ROUND, ink: BROWN };

export const getStampArtwork = (arenaId) => ARTWORK_BY_ARENA_ID.get(arenaId) ?? DEFAULT_ARTWORK;
