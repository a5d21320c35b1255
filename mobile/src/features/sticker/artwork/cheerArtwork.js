import {
  BANNER,
  BLUE,
  CREAM,
  createArtwork,
  drawBacking,
  drawFill,
  drawLine,
  drawRaisedText,
  drawShape,
  drawText,
  GOLD,
  GREEN,
  INK,
  LANDSCAPE,
  PINK,
  RED,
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

const WING_PATH = 'M38 44Q26 20 10 22q-2 14 7 21-7 8 3 15-1 12 18 10z';
const MIRRORED_WING_PATH = 'M102 44q12-24 28-22 2 14-7 21 7 8-3 15 1 12-18 10z';

export const CHEER_ARTWORK = {
  victoryFairy: createArtwork(LANDSCAPE, [
    drawBacking(traceRect(40, 16, 60, 66, 8)),
    drawShape(WING_PATH + MIRRORED_WING_PATH, SKY),
    drawLine('M17 43l11 5M20 58h10M123 43l-11 5M120 58h-10', INK, 2.5),
    drawRaisedText('승리', { x: 70, y: 29, height: 35, fill: YELLOW }),
    drawRaisedText('요정', { x: 70, y: 66, height: 35, fill: PINK }),
    drawShape(traceSparkle(114, 78, 9) + traceSparkle(26, 78, 9), YELLOW),
  ]),

  gazua: createArtwork(BANNER, [
    transformLayers({ x: 77, y: 37, rotation: -3 }, [
      drawShape('M-67-20H40v-7L68 0 40 27v-7H-67l10-20z', RED),
      drawText('가즈아!', { x: -1.5, y: 1.5, height: 26, fill: INK }),
      drawText('가즈아!', { x: -3, y: -0.5, height: 26, fill: WHITE }),
    ]),
  ]),

  weWon: createArtwork(LANDSCAPE, [
    drawShape(traceStar(70, 48, 40, { pointCount: 14, innerRatio: 0.82, stretch: 1.55 }), YELLOW),
    drawText('이겼다!', { x: 70, y: 48, height: 27, rotation: -7, fill: INK }),
    drawShape(traceStar(24, 24, 12), RED),
    drawShape(traceStar(116, 73, 11), BLUE),
  ]),

  fighting: createArtwork(LANDSCAPE, [
    drawShape(
      'M30 13h80q20 0 20 20v18q0 20-20 20H60L34 87l5-16h-9q-20 0-20-20V33q0-20 20-20z',
      BLUE,
    ),
    drawRaisedText('파이팅!', { x: 70, y: 41, height: 28, rotation: -4, fill: WHITE }),
    drawShape(traceSparkle(119, 72, 12), YELLOW),
  ]),

  attended: createArtwork(SQUARE, [
    drawShape(traceStar(60, 59, 51, { pointCount: 22, innerRatio: 0.91 }), RED),
    drawShape(traceCircle(60, 59, 39), CREAM),
    transformLayers({ x: 60, y: 59, rotation: -10 }, [
      drawText('직관', { y: -13, height: 23, fill: INK }),
      drawText('완료', { y: 13, height: 23, fill: RED }),
      drawFill(traceStar(-31, 0, 4.5) + traceStar(31, 0, 4.5), GOLD),
    ]),
  ]),

  wellFought: createArtwork(BANNER, [
    transformLayers({ x: 77, y: 36, rotation: -5 }, [
      drawShape(traceRect(-68, -23, 136, 46, 21), PINK),
      drawShape(traceRect(-45, -23, 90, 46, 2), CREAM),
      [-59, -52, 52, 59].map((x) =>
        drawFill(traceCircle(x, -5, 1.6) + traceCircle(x, 5, 1.6), INK),
      ),
      drawText('졌잘싸', { height: 28, fill: INK }),
    ]),
  ]),

  mvp: createArtwork(LANDSCAPE, [
    drawBacking('M24 50l22-22h48l22 22z'),
    drawShape('M48 44l-6-26 16 10 12-16 12 16 16-10-6 26z', YELLOW),
    drawShape(traceCircle(42, 18, 4) + traceCircle(70, 12, 4) + traceCircle(98, 18, 4), RED),
    drawFill(traceSparkle(70, 32, 7), WHITE),
    drawRaisedText('MVP', { x: 70, y: 64, height: 37, fill: YELLOW }),
  ]),

  letsGo: createArtwork(LANDSCAPE, [
    drawBacking('M30 26h90L100 76H30z'),
    drawShape('M116 14L96 55h14l-7 30 27-43h-14l11-28z', YELLOW),
    drawRaisedText('LET’S', { x: 57, y: 27, height: 24, rotation: -6, fill: WHITE }),
    drawRaisedText('GO!', { x: 56, y: 61, height: 37, rotation: -6, fill: GREEN }),
  ]),

  defense: createArtwork(BANNER, [
    drawBacking(traceRect(20, 18, 114, 44, 2)),
    [18, 43, 68, 93, 118].map((x) => drawShape(`M${x} 63V18l9-9 9 9v45z`, CREAM)),
    drawShape(traceRect(9, 23, 136, 32, 5), BLUE),
    drawText('DEFENSE', { x: 77, y: 39, height: 19, fill: WHITE }),
  ]),

  buzzerBeater: createArtwork(LANDSCAPE, [
    transformLayers({ x: 70, y: 48, rotation: -7 }, [
      drawShape('M-53-31H62L56 0H-59z', INK),
      drawShape('M-56 0H59l-6 31H-62z', YELLOW),
      drawText('BUZZER', { x: 1, y: -15, height: 18, fill: WHITE }),
      drawText('BEATER', { x: -1, y: 16, height: 18, fill: INK }),
    ]),
    drawShape(traceSparkle(20, 20, 11) + traceSparkle(121, 76, 11), RED),
  ]),
};
