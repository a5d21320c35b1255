import {
  BLUE,
  BROWN,
  CREAM,
  createArtwork,
  drawBacking,
  drawFill,
  drawHighlight,
  drawLine,
  drawRaisedText,
  drawShade,
  drawShape,
  drawText,
  drawTube,
  GOLD,
  INK,
  LANDSCAPE,
  ORANGE,
  PURPLE,
  RED,
  RUST,
  SKY,
  SQUARE,
  traceCircle,
  traceRect,
  traceSparkle,
  traceStar,
  transformLayers,
  WHITE,
  YELLOW,
} from './drawing';

const drawBall = (x, y, radius) =>
  transformLayers({ x, y, scale: radius / 46 }, [
    drawShape(traceCircle(0, 0, 46), ORANGE),
    drawFill('M38-26A46 46 0 0 1-26 38 50 50 0 0 0 38-26z', RUST),
    transformLayers({ rotation: 22 }, [
      drawLine('M0-46Q-7 0 0 46M-46 0Q0 8 46 0M-32-33Q-9 0-32 33M32-33Q7 0 32 33'),
    ]),
    drawLine(traceCircle(0, 0, 46)),
    drawHighlight('M-32-21q4-7 10-10'),
  ]);

export const BASKETBALL_ARTWORK = {
  basketball: createArtwork(SQUARE, [drawBall(60, 59, 46)]),

  fireball: createArtwork(SQUARE, [
    drawShape(
      'M60 109C34 109 17 93 17 70c0-13 7-21 7-35 7 3 11 8 13 14C38 31 52 24 54 9c13 6 19 17 19 28 5-3 8-9 9-15 11 12 21 28 21 48 0 23-17 39-43 39z',
      RED,
    ),
    drawFill(
      'M60 105C38 105 25 91 26 72l2-16 12 7c3-17 14-21 18-36 7 7 8 15 8 24 9-2 14-6 18-12 6 10 10 21 10 33 1 19-12 33-34 33z',
      YELLOW,
    ),
    drawBall(60, 80, 28),
  ]),

  hoop: createArtwork(SQUARE, [
    drawShape(traceRect(11, 12, 98, 64, 10), BLUE),
    drawLine(traceRect(18, 19, 84, 50, 5), WHITE),
    drawLine(traceRect(40, 36, 40, 33, 2), WHITE),
    drawBall(62, 46, 21),
    drawShape('M35 70q11 18 9 38l8-5 8 6 8-6 8 5q-2-20 9-38z', WHITE),
    drawLine(
      'M37 73l31 30M53 72l24 22M70 72l10 10M43 94l9 9M83 73l-31 30M67 72L43 94M50 72L40 82M77 94l-9 9',
      INK,
      2,
    ),
    drawShape(traceRect(29, 63, 62, 10, 5), RED),
  ]),

  sneaker: createArtwork(LANDSCAPE, [
    drawShape('M50 26l7-14q9-4 12 4l2 18z', YELLOW),
    drawShape('M14 72q-3-25 3-51 1-5 6-3 15 9 35 1 5-1 7 4 9 22 34 27 27 3 28 22z', WHITE),
    drawShape(
      'M15 35l2-14q1-5 6-3 15 9 35 1 5-1 7 4 9 22 34 27l-6 11Q62 56 53 34q-20 7-38 1z',
      RED,
    ),
    drawShape('M14 72l-1-22q22 0 26 22zM97 72q0-16 12-20 17 5 18 20z', RED),
    drawShape(traceStar(49, 54, 9.5), YELLOW),
    drawLine('M62 34l7-5M69 43l7-6M80 50l5-7', WHITE, 3.5),
    drawShape(traceRect(10, 70, 120, 16, 7), CREAM),
    drawLine('M20 78h42M72 78h6M88 78h32', RED),
  ]),

  trophy: createArtwork(SQUARE, [
    drawBacking('M18 26h84L84 60H36z'),
    drawTube('M34 26H17q-2 28 23 32M86 26h17q2 28-23 32', GOLD, 5),
    drawShape('M53 68h14q0 16 9 22H44q9-6 9-22z', GOLD),
    drawShape('M31 18h58v22c0 21-13 34-29 34S31 61 31 40z', YELLOW),
    drawFill('M79 20h8.5v20c0 19-11 31-25 32 12-8 16.5-22 16.5-52z', GOLD),
    drawShape(traceRect(26, 11, 68, 10, 5), YELLOW),
    drawShape(traceStar(60, 45, 14), WHITE),
    drawHighlight('M38 29v12'),
    drawShape(traceRect(33, 89, 54, 19, 4), BROWN),
    drawFill(traceRect(46, 95, 28, 7, 2), YELLOW),
  ]),

  gameClock: createArtwork(LANDSCAPE, [
    drawShape('M56 24a14 14 0 0 1 28 0z', RED),
    drawHighlight('M63 19q2-3 5-4'),
    drawShape(traceRect(17, 23, 106, 63, 12), YELLOW),
    drawShape(traceRect(26, 32, 88, 45, 6), INK),
    drawText('0.1', { x: 70, y: 54.5, height: 33, fill: RED }),
    { ...drawLine('M28 42h84M28 47h84M28 52h84M28 57h84M28 62h84M28 67h84', INK, 1), opacity: 0.6 },
  ]),

  whistle: createArtwork(LANDSCAPE, [
    drawBacking('M36 20l20-8 20 6v24H36z'),
    drawTube(traceCircle(116, 42, 9), RED, 3),
    drawShape('M12 41q0-5 5-5h68a26 26 0 1 1-26 28q-1-6-7-6l-36-3q-4-1-4-5z', SKY),
    drawShade('M106 47a26 26 0 0 1-40 33q38 4 40-33z'),
    drawShape('M48 36h16v8H48z', INK),
    drawShape(traceCircle(85, 62, 12), WHITE),
    drawFill(traceStar(85, 62.5, 8), BLUE),
    drawHighlight('M20 43h19'),
    drawLine('M56 13v14M38 20l8 9M74 19l-8 9', ORANGE, 5),
  ]),

  threePointer: createArtwork(SQUARE, [
    drawShape(traceStar(60, 59, 51, { pointCount: 12, innerRatio: 0.8 }), PURPLE),
    drawRaisedText('3', { x: 56, y: 56, height: 56, rotation: -8, fill: YELLOW }),
    drawBall(89, 87, 18),
    drawFill(traceSparkle(88, 42, 8), WHITE),
  ]),
};
