import {
  BLUE,
  createArtwork,
  drawBacking,
  drawFill,
  drawHighlight,
  drawLine,
  drawShade,
  drawShape,
  drawTube,
  GOLD,
  GREEN,
  INK,
  ORANGE,
  PINK,
  PURPLE,
  RED,
  SKY,
  SQUARE,
  traceCircle,
  traceDrop,
  traceEllipse,
  traceHeart,
  traceRect,
  traceSparkle,
  transformLayers,
  WHITE,
  YELLOW,
} from './drawing';

/** The mascot: a basketball in a sweatband. */
const drawHead = (color, bandColor) => [
  drawShape(traceCircle(60, 60, 45), color),
  drawShade('M98 36a45 45 0 0 1-62 62 52 52 0 0 0 62-62z'),
  { ...drawLine('M60 40v65M15 64q45 10 90 0M30 93q12-24 4-52M90 93q-12-24-4-52'), opacity: 0.16 },
  drawLine('M60 15v12M40 20q4 4 5 9M80 20q-4 4-5 9'),
  drawShape('M24 31q36-11 72 0 5 4 6 12-42-12-84 0 1-8 6-12z', WHITE),
  drawLine('M24 36q36-10 72 0', bandColor, 3.5),
];

const CHEEKS = drawFill(traceEllipse(32, 71, 7, 4.5) + traceEllipse(88, 71, 7, 4.5), RED, 0.6);

const OPEN_SMILE = [
  drawShape('M45 69h30c0 13-7 20-15 20s-15-7-15-20z', INK),
  drawFill('M50 83q10-9 20 0-10 9-20 0z', PINK),
];

export const MOOD_ARTWORK = {
  happy: createArtwork(SQUARE, [
    drawHead(ORANGE, RED),
    CHEEKS,
    drawLine('M35 58q8-13 16 0M69 58q8-13 16 0', INK, 4.5),
    OPEN_SMILE,
    drawShape(traceSparkle(97, 24, 14), YELLOW),
  ]),

  inLove: createArtwork(SQUARE, [
    drawHead(PINK, RED),
    drawShape(traceHeart(41, 55, 10.5) + traceHeart(79, 55, 10.5), RED),
    drawFill(traceCircle(35, 50, 2.2) + traceCircle(73, 50, 2.2), WHITE),
    transformLayers({ y: 3 }, OPEN_SMILE),
    transformLayers({ x: 97, y: 24, rotation: 20 }, [drawShape(traceHeart(0, 0, 11), RED)]),
  ]),

  cool: createArtwork(SQUARE, [
    drawHead(YELLOW, INK),
    drawShape(
      'M18 45h84v7h-5c0 13-6 18-16 18s-15-6-17-16h-8c-2 10-7 16-17 16s-16-5-16-18h-5z',
      INK,
    ),
    drawLine('M32 60l7-9M40 62l4-5M74 60l7-9M82 62l4-5', WHITE, 2.5),
    drawLine('M48 83q16 8 28-5', INK, 4.5),
    drawShape(traceSparkle(100, 40, 11), WHITE),
  ]),

  crying: createArtwork(SQUARE, [
    drawHead(ORANGE, BLUE),
    drawShape(
      'M34 58h14v40q8 2 6 7-2 4-17 4t-17-5q0-6 14-6zM86 58H72v40q-8 2-6 7 2 4 17 4t17-5q0-6-14-6z',
      SKY,
    ),
    drawHighlight('M41 68v13M41 89v2M79 68v5M79 81v11'),
    drawLine('M31 58q10-5 20 0M69 58q10-5 20 0', INK, 5),
    drawLine('M37 47q7 0 12-5M83 47q-7 0-12-5'),
    drawShape('M53 82q0-14 7-14t7 14q-7-3-14 0z', INK),
  ]),

  angry: createArtwork(SQUARE, [
    drawHead(RED, INK),
    drawShape('M33 50l20 8c-2 13-24 10-20-8zM87 50l-20 8c2 13 24 10 20-8z', WHITE),
    drawFill(traceCircle(45, 59, 3.5) + traceCircle(75, 59, 3.5), INK),
    drawLine('M30 47l25 10M90 47L65 57', INK, 5.5),
    drawShape(traceRect(42, 76, 36, 14, 6), WHITE),
    drawLine('M51 76v14M60 76v14M69 76v14', INK, 2),
    drawTube('M90 13q1 9-8 9M100 13q-1 9 8 9M90 39q1-8-8-8M100 39q-1-8 8-8', YELLOW, 3),
  ]),

  nervous: createArtwork(SQUARE, [
    drawHead(SKY, PURPLE),
    drawShape(traceCircle(43, 57, 12) + traceCircle(77, 57, 12), WHITE),
    drawFill(traceCircle(45, 57, 3.5) + traceCircle(75, 57, 3.5), INK),
    drawLine('M42 84q4.5-8 9-1t9 0 9 0 9 0', INK, 4),
    drawShape(traceDrop(98, 35, 10), BLUE),
    drawHighlight('M94 34q-1 4 2 6'),
  ]),

  clover: createArtwork(SQUARE, [
    drawTube('M60 58q2 34 22 47', GREEN, 4.5),
    [12, 102, 192, 282].map((rotation) =>
      transformLayers({ x: 60, y: 55, rotation }, [
        drawShape('M0 0L-18-22a12.5 12.5 0 1 1 18-16 12.5 12.5 0 1 1 18 16z', GREEN),
        drawShade('M0 0v-38a12.5 12.5 0 1 1 18 16z'),
        drawHighlight('M-16-32q0-5 5-6'),
      ]),
    ),
    drawShape(traceCircle(60, 55, 5), YELLOW),
  ]),

  sparkles: createArtwork(SQUARE, [
    drawBacking('M50 40l40-12v62L50 80z'),
    drawShape('M50 18q6 36 39 43-33 7-39 44-6-37-39-44 33-7 39-43z', YELLOW),
    drawFill('M50 61h33Q55 69 50 98z', GOLD),
    drawShape('M90 10q3 15 18 19-15 4-18 19-3-15-18-19 15-4 18-19z', PINK),
    drawShape('M90 75q3 12 15 15-12 3-15 15-3-12-15-15 12-3 15-15z', SKY),
  ]),
};
