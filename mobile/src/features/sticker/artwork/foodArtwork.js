import {
  BROWN,
  CREAM,
  createArtwork,
  drawBacking,
  drawFill,
  drawHighlight,
  drawLine,
  drawShape,
  drawTube,
  GOLD,
  GREEN,
  GREY,
  INK,
  ORANGE,
  PINK,
  RED,
  RUST,
  SKY,
  SQUARE,
  traceCircle,
  traceEllipse,
  traceRect,
  transformLayers,
  WHITE,
  YELLOW,
} from './drawing';

const drawFace = (x, y) =>
  transformLayers({ x, y }, [
    drawFill(traceEllipse(-15, 5, 4, 2.6) + traceEllipse(15, 5, 4, 2.6), RED, 0.5),
    drawFill(traceCircle(-9, 0, 2.8) + traceCircle(9, 0, 2.8), INK),
    drawLine('M-3.5 3.5q3.5 4 7 0', INK, 2.4),
  ]);

const drawRiceCake = (x, y, rotation) =>
  transformLayers({ x, y, rotation }, [
    drawShape(traceRect(-18, -7.5, 36, 15, 7), ORANGE),
    drawHighlight('M-10-2h9'),
  ]);

const drawKernel = ([x, y]) =>
  transformLayers({ x, y, rotation: 7 * x }, [
    drawShape('M-7-7a7 7 0 0 1 14 0 7 7 0 0 1 0 14 7 7 0 0 1-14 0 7 7 0 0 1 0-14z', CREAM),
    drawFill(traceCircle(0, 0, 3.5), YELLOW),
  ]);

const drawIceCube = (x, y, rotation) =>
  transformLayers({ x, y, rotation }, [drawFill(traceRect(-7, -7, 14, 14, 3), WHITE, 0.55)]);

export const FOOD_ARTWORK = {
  friedChicken: createArtwork(SQUARE, [
    transformLayers({ x: 62, y: 56, rotation: 42 }, [
      drawShape('M-6 20v22a9 9 0 1 0 6 13 9 9 0 1 0 6-13V20z', CREAM),
      drawShape(
        'M-10-47q10-7 20 0 13-1 17 11 10 6 6 18 5 11-5 19-1 11-10 15-1 14-10 12-8 7-16 0-9 2-10-12-9-4-10-15-10-8-5-19-4-12 6-18 4-12 17-11z',
        GOLD,
      ),
      drawFill('M31-18q5 10-4.5 18-1 11-10 15-1 13-9 11-7.5 7-15 0Q24 10 31-18z', RUST),
      drawLine('M-20-33q3-4 7-3M6-39q4-1 7 3M-9 11q3 3 7 2M20-27l2 3', RUST),
    ]),
    drawFace(70, 46),
  ]),

  tteokbokki: createArtwork(SQUARE, [
    drawTube('M72 36l20-23', GREEN, 2.5),
    drawShape('M14 64q2-20 20-20 26-14 52 0 18 0 20 20z', RED),
    drawRiceCake(43, 37, -35),
    drawRiceCake(71, 36, 28),
    drawShape(traceEllipse(86, 56, 14, 13), WHITE),
    drawFill(traceCircle(86, 56, 6.5), YELLOW),
    drawRiceCake(34, 56, 14),
    drawRiceCake(59, 55, -22),
    drawShape(traceRect(42, 98, 36, 10, 3), GREEN),
    drawShape('M10 64h100c0 24-20 38-50 38S10 88 10 64z', CREAM),
    drawLine('M16 71h88', GREEN, 3.5),
    drawFace(60, 84),
  ]),

  beer: createArtwork(SQUARE, [
    drawBacking(traceRect(80, 50, 20, 38, 8)),
    drawTube('M82 50h10q10 0 10 10v18q0 10-10 10H82', SKY, 6),
    drawShape(traceRect(20, 32, 64, 76, 10), SKY),
    drawFill(traceRect(26, 36, 52, 63, 6), YELLOW),
    drawFill('M69 40h9v53q0 6-6 6h-9q6-3 6-12z', GOLD),
    drawFill(traceCircle(35, 91, 2.2) + traceCircle(62, 58, 2.5) + traceCircle(56, 91, 1.6), WHITE),
    drawShape(
      'M22 44a12 12 0 0 1 2-23 15 15 0 0 1 24-6 14 14 0 0 1 23 3 14 14 0 1 1 7 26H48v8a6 6 0 0 1-12 0v-8z',
      WHITE,
    ),
    drawLine('M44 28q5-5 11-1M66 33q4 2 8-1', GREY),
    drawFace(51, 73),
  ]),

  pizza: createArtwork(SQUARE, [
    transformLayers({ x: 59, y: 60, rotation: 12 }, [
      drawShape('M-39-30h78L21 8v14a4.5 4.5 0 0 1-9 3L3 46q-3 5-6 0z', YELLOW),
      drawShape(traceCircle(-18, -19, 7) + traceCircle(16, -20, 7) + traceCircle(-1, 22, 6), RED),
      drawLine('M-3-23l4 3M9 11l3-2', GREEN, 3.5),
      drawTube('M-38-33Q0-50 38-33', GOLD, 11),
      drawHighlight('M-26-38q9-3 17-4'),
      drawFace(0, -4),
    ]),
  ]),

  cornDog: createArtwork(SQUARE, [
    transformLayers({ x: 61, y: 58, rotation: 36 }, [
      drawTube('M0 26v30', CREAM, 5),
      drawShape(traceRect(-22, -54, 44, 86, 22), GOLD),
      drawFill('M14-46q6.5 6 6.5 14v42A20.5 20.5 0 0 1-6 29.5Q14 24 14 2z', RUST),
      drawLine('M-8-44q28 2 6 10t4 10-2 11', RED, 5),
      drawFace(-1, 3),
    ]),
  ]),

  popcorn: createArtwork(SQUARE, [
    [
      [60, 23],
      [42, 29],
      [78, 29],
      [30, 44],
      [90, 44],
      [50, 43],
      [70, 43],
    ].map(drawKernel),
    drawShape('M24 52h72l-10 56H34z', WHITE),
    drawFill('M24 52h14l6 56H34zM53 52h14l-2 56H55zM82 52h14l-10 56H76z', RED),
    drawLine('M24 52h72l-10 56H34z'),
    drawShape(traceEllipse(60, 79, 22, 15), YELLOW),
    drawFace(60, 77),
  ]),

  gimbap: createArtwork(SQUARE, [
    drawShape(traceCircle(60, 59, 46), INK),
    drawFill(traceCircle(59, 57, 38), WHITE),
    drawLine('M30 48l2-4M42 30l4-2M70 27l4 2M86 44l2 4M88 63l-1 4M29 63l1 4', GREY),
    drawShape(traceRect(42, 34, 17, 17, 4), YELLOW),
    drawShape(traceRect(59, 33, 17, 18, 4), PINK),
    drawShape(traceRect(39, 51, 15, 15, 7), GREEN),
    drawShape(traceRect(54, 51, 12, 17, 3), BROWN),
    drawShape(traceRect(66, 51, 14, 14, 4), ORANGE),
    drawFace(59, 78),
  ]),

  icedCoffee: createArtwork(SQUARE, [
    drawTube('M63 36l4-20 15-4', GREEN, 4.5),
    drawShape('M31 38h58l-7 65q-1 6-7 6H45q-6 0-7-6z', BROWN),
    drawIceCube(48, 53, -14),
    drawIceCube(70, 55, 18),
    drawShape(traceRect(26, 31, 68, 11, 5), WHITE),
    drawShape('M32 66h56l-3 29H35z', CREAM),
    drawFace(60, 78),
  ]),
};
