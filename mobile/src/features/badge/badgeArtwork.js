import {
  traceCircle,
  traceEllipse,
  traceHeart,
  traceRect,
  traceSparkle,
  traceStar,
} from '../sticker/artwork/drawing';

// Paths are centred on the origin: a frame has a radius of about 54, and an emblem of about 28.
// An emblem is a list of layers, back to front. A layer's `tone` is a key of the badge's palette.

const SEAL = traceStar(0, 0, 55, { pointCount: 24, innerRatio: 0.93 });
const SHIELD = 'M0-55C14-47 30-44 47-44V2C47 28 26 45 0 56-26 45-47 28-47 2V-44C-30-44-14-47 0-55z';
const HEXAGON = 'M0-56 49-28V28L0 56-49 28V-28z';
const DISC = traceCircle(0, 0, 53);

const drawArea = (tone, d) => ({ tone, d });
const drawStroke = (tone, d, strokeWidth = 2.5) => ({ tone, d, strokeWidth });

export const METAL_PALETTE = {
  metalLight: '#FFF3B8',
  metal: '#FFCC00',
  metalDark: '#B97C00',
  light: '#FFFDF5',
  ribbon: '#15181E',
  caption: '#FFDD55',
};

export const BADGE_ARTWORK = {
  firstGame: {
    frame: SEAL,
    caption: 'TIP-OFF',
    enamel: '#3D8BFF',
    dark: '#10307A',
    emblem: [
      drawArea('metal', 'M-26-13 17-27q3-1 4 2l8 24-46 14z'),
      drawArea(
        'light',
        'M-25-12h50q3 0 3 3v8a5 5 0 0 0 0 10v8q0 3-3 3h-50q-3 0-3-3V9a5 5 0 0 0 0-10v-8q0-3 3-3z',
      ),
      drawArea('dark', traceStar(-6, 4.5, 10.5)),
      drawStroke('dark', 'M13-7v2m0 5v2m0 5v2m0 5v1', 2),
    ],
  },
  tenGames: {
    frame: SEAL,
    caption: '10 GAMES',
    enamel: '#FF9335',
    dark: '#9A3200',
    emblem: [
      drawArea('light', traceCircle(0, 0, 26)),
      drawArea('metal', 'M21.5-14.6A26 26 0 0 1-14.6 21.5 30 30 0 0 0 21.5-14.6z'),
      drawStroke('dark', 'M0-25V25M-25 0H25M-18-18Q-4 0-18 18M18-18Q4 0 18 18'),
    ],
  },
  fiftyGames: {
    frame: SEAL,
    caption: '50 GAMES',
    enamel: '#4A5060',
    dark: '#0B0D12',
    emblem: [
      drawArea('metal', 'M-21 12-26-13-12-2 0-21 12-2 26-13 21 12z'),
      drawArea('metalDark', 'M0-21 12-2 26-13 21 12H0z'),
      drawArea('light', traceRect(-22, 14, 44, 8, 3) + traceSparkle(0, 2, 7)),
      drawArea(
        'light',
        traceCircle(-26, -14, 4) + traceCircle(0, -22, 4.5) + traceCircle(26, -14, 4),
      ),
    ],
  },
  tenWins: {
    frame: SHIELD,
    caption: '10 WINS',
    enamel: '#9B6DFF',
    dark: '#35158A',
    emblem: [
      drawArea(
        'light',
        'M-5 8C-12-6-24-4-34-14-36-4-31 1-26 3q-2 1-5 1c2 6 7 8 12 8q-1 2-4 3C-17 20-8 18-5 8z',
      ),
      drawArea(
        'light',
        'M5 8C12-6 24-4 34-14 36-4 31 1 26 3q2 1 5 1c-2 6-7 8-12 8q1 2 4 3C17 20 8 18 5 8z',
      ),
      drawStroke('metal', 'M0-8V25', 4),
      drawStroke('dark', traceStar(0, -13, 16), 3),
      drawArea('metal', traceStar(0, -13, 16)),
    ],
  },
  winStreak: {
    frame: SHIELD,
    caption: '5 IN A ROW',
    enamel: '#FF4D42',
    dark: '#7D0B12',
    emblem: [
      drawArea(
        'metal',
        'M0 26C-14 26-22 17-22 6c0-8 5-12 5-21 4 2 7 6 8 10C-10-17-2-20 0-32c9 6 12 14 11 23 3-2 5-5 5-8 4 7 6 14 6 23C22 17 14 26 0 26z',
      ),
      drawArea(
        'light',
        'M0 26c-7 0-12-5-12-11C-12 7-3 5 0-6c3 5 4 9 4 13 2-1 3-2 4-4 3 4 4 8 4 12 0 6-5 11-12 11z',
      ),
    ],
  },
  closeWin: {
    frame: SHIELD,
    caption: 'CLUTCH',
    enamel: '#3F63E0',
    dark: '#0D1650',
    emblem: [
      drawStroke('metal', 'M-6-27H6M0-27v8M17-15l4-4', 5),
      drawArea('metal', traceCircle(0, 3, 24)),
      drawArea('light', traceCircle(0, 3, 19)),
      drawArea('dark', 'M4-12-9 6h7l-2 12L9 0H2z'),
    ],
  },
  awayGames: {
    frame: HEXAGON,
    caption: 'AWAY',
    enamel: '#1CC4B4',
    dark: '#05504F',
    emblem: [
      drawStroke('metal', 'M-13 18v5M13 18v5', 8),
      drawStroke('metal', 'M-26-12v7M26-12v7', 4),
      drawArea('light', traceRect(-22, -25, 44, 46, 8)),
      drawArea('dark', traceRect(-17, -15, 34, 19, 3) + traceRect(-9, -21.5, 18, 3.5, 1.5)),
      drawArea('metalDark', traceCircle(-13, 12, 3.5) + traceCircle(13, 12, 3.5)),
      drawStroke('dark', 'M-4 12h8'),
    ],
  },
  arenas: {
    frame: HEXAGON,
    caption: '5 ARENAS',
    enamel: '#3BC968',
    dark: '#0A5229',
    emblem: [
      drawArea('metal', 'M-24 2-9-2 9 3 24-1 29 21 10 26-10 20-29 25z'),
      drawArea('metalDark', 'M-9-2 9 3l1 23-20-6z'),
      drawArea('light', 'M0 16C-8 5-16-3-16-14a16 16 0 0 1 32 0C16-3 8 5 0 16z'),
      drawArea('dark', traceCircle(0, -14, 6.5)),
    ],
  },
  allTeams: {
    frame: HEXAGON,
    caption: '10 TEAMS',
    enamel: '#38B6FF',
    dark: '#08457A',
    emblem: [
      drawArea('light', 'M-16-26h7c0 13 18 13 18 0h7c0 12 1 17 6 19V25H-22V-7c5-2 6-7 6-19z'),
      drawStroke('metal', 'M-9-25c0 13 18 13 18 0M-21 23H21', 4),
      drawArea('dark', traceStar(0, 4, 12)),
    ],
  },
  postseason: {
    frame: SEAL,
    caption: 'PLAYOFFS',
    enamel: '#FF7FB2',
    dark: '#921453',
    emblem: [
      drawStroke('light', 'M-15-18h-10c0 12 4 18 14 19M15-18h10c0 12-4 18-14 19', 4),
      drawArea('metal', 'M-17-25h34v16C17 1 11 7 4 9v9h-8V9C-11 7-17 1-17-9z'),
      drawArea('light', traceRect(-14, 17, 28, 8, 2.5)),
      drawArea('dark', traceStar(0, -10, 9)),
    ],
  },
  companion: {
    frame: DISC,
    caption: 'DUO',
    enamel: '#E35CE0',
    dark: '#611170',
    emblem: [
      drawArea('metal', traceHeart(10, -5, 17)),
      drawStroke('dark', traceHeart(-9, 5, 18), 5),
      drawArea('light', traceHeart(-9, 5, 18) + traceSparkle(22, 16, 6)),
    ],
  },
  foods: {
    frame: DISC,
    caption: '5 FOODS',
    enamel: '#F2673D',
    dark: '#741C08',
    emblem: [
      drawStroke('metal', 'M4-4 19-26M10-3 27-20', 3),
      drawStroke('light', 'M-15-13q-4-3 0-6t0-6M-4-15q-4-3 0-6t0-6'),
      drawArea('metal', traceEllipse(0, 0, 23, 9)),
      drawArea('light', 'M-28 0H28C28 11 21 18 12 21v4H-12V21C-21 18-28 11-28 0z'),
      drawStroke('dark', 'M-15 8l5 4 5-4 5 4 5-4 5 4 5-4', 2),
    ],
  },
};
