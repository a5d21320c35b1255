import {
  BANNER,
  CREAM,
  createArtwork,
  drawBacking,
  drawFill,
  drawHighlight,
  drawLine,
  drawRaisedText,
  drawShape,
  drawText,
  drawTube,
  INK,
  LANDSCAPE,
  ORANGE,
  SQUARE,
  TEAM_COLOR,
  traceCircle,
  traceEllipse,
  traceRect,
  traceSparkle,
  traceStar,
  transformLayers,
  WHITE,
  YELLOW,
} from './drawing';

const drawCheerStick = (rotation, color, printColor) =>
  transformLayers({ x: 60, y: 66, rotation }, [
    drawShape(traceRect(-6, 32, 12, 14, 3), YELLOW),
    drawShape(traceRect(-12, -58, 24, 94, 11), color),
    drawFill('M-10.5 16h21v4h-21zM-10.5 23h21v3h-21z', printColor),
    drawFill(traceStar(0, -42, 7.5) + traceStar(0, -26, 5.5), printColor),
  ]);

export const TEAM_ARTWORK = {
  jersey: createArtwork(SQUARE, [
    drawShape(
      'M31 11h16c1 18 25 18 26 0h16c0 20 2 30 10 35v58q0 4-4 4H25q-4 0-4-4V46c8-5 10-15 10-35z',
      WHITE,
    ),
    drawFill(
      'M36 12.5h6c3 24 33 24 36 0h6c0 22 4 33 13.5 39V97h-75V51.5C32 45.5 36 34.5 36 12.5zM22.5 101h75v3q0 2.5-2.5 2.5H25q-2.5 0-2.5-2.5z',
      TEAM_COLOR,
    ),
    drawFill(traceStar(47, 44, 4.5) + traceStar(60, 42, 5.5) + traceStar(73, 44, 4.5), YELLOW),
    drawRaisedText('7', { x: 60, y: 70, height: 32, fill: WHITE }),
  ]),

  foamFinger: createArtwork(SQUARE, [
    transformLayers({ x: 61, y: 60, rotation: -8 }, [
      drawShape(
        'M-22 36C-34 26-42 12-40 2c2-9 13-8 18 2v-44a10.5 10.5 0 0 1 21 0v24c2-8 13-7 14 1 3-6 12-4 12 4 5-4 12-1 12 6v14q0 18-11 27z',
        TEAM_COLOR,
      ),
      drawLine('M-1-16v7M13-15v7M25-11v6'),
      drawHighlight('M-15-39v18'),
      drawShape(traceRect(-25, 35, 54, 12, 4), YELLOW),
      drawText('#1', { x: 3, y: 14, height: 25, fill: WHITE }),
    ]),
  ]),

  pennant: createArtwork(LANDSCAPE, [
    drawShape('M22 15c40-2 62 20 109 23C94 62 62 58 26 72z', TEAM_COLOR),
    drawShape('M21 15h10l4 54-10 3z', YELLOW),
    drawTube('M18 15l5 70', CREAM, 4),
    drawShape(traceCircle(18, 14, 5.5), YELLOW),
    drawText('GO!', { x: 64, y: 40, height: 21, rotation: -3, fill: WHITE }),
    drawFill(traceStar(99, 42, 6), YELLOW),
  ]),

  megaphone: createArtwork(LANDSCAPE, [
    transformLayers({ x: 62, y: 49, rotation: -10 }, [
      drawBacking('M30-24h28L66 0l-8 24H30z'),
      drawTube('M-22 12l4 18', YELLOW, 8),
      drawShape(traceRect(-51, -11, 18, 22, 6), YELLOW),
      drawShape('M-38-13Q2-16 30-33v66Q2 16-38 13z', TEAM_COLOR),
      drawShape(traceEllipse(31, 0, 10, 34), WHITE),
      drawFill(traceEllipse(32, 0, 4.5, 24), INK),
      drawFill(traceStar(1, 0, 12), WHITE),
      drawLine('M50 0h14M48-16l10-7M48 16l10 7', ORANGE, 5),
    ]),
  ]),

  cheerSticks: createArtwork(SQUARE, [
    drawBacking('M36 24l24-8 24 8-24 36z'),
    drawCheerStick(-32, CREAM, TEAM_COLOR),
    drawCheerStick(32, TEAM_COLOR, WHITE),
    drawShape(traceSparkle(60, 22, 12), YELLOW),
  ]),

  teamHeart: createArtwork(SQUARE, [
    drawShape(
      'M60 105C34 88 11 69 11 45c0-30 38-39 49-12 11-27 49-18 49 12 0 24-23 43-49 60z',
      TEAM_COLOR,
    ),
    drawLine('M60 39v59M19 58q41 9 82 0M31 25q21 28 5 54M89 25q-21 28-5 54', WHITE),
    drawShape(traceSparkle(96, 87, 14), YELLOW),
  ]),

  cap: createArtwork(LANDSCAPE, [
    drawShape(traceEllipse(60, 14, 7, 5), YELLOW),
    drawShape('M15 68C12 34 32 15 60 15s43 19 43 46z', TEAM_COLOR),
    drawShape('M58 15C44 26 40 44 42 66l61-5c0-27-15-46-45-46z', WHITE),
    drawShape(traceStar(71, 40, 14), TEAM_COLOR),
    drawShape('M40 67q30-14 63-7 20 7 27 20-20 11-42 3T40 67z', TEAM_COLOR),
    drawLine('M68 67q28-5 48 11', WHITE, 2),
    drawHighlight('M24 48q2-10 9-17'),
  ]),

  sloganTowel: createArtwork(BANNER, [
    transformLayers({ x: 77, y: 36, rotation: -3 }, [
      [-15, -5, 5, 15].map((y) => drawTube(`M-65 ${y}H65`, YELLOW, 4)),
      drawShape('M-58-21q29-6 58 0t58 0v42q-29 6-58 0t-58 0z', TEAM_COLOR),
      drawLine('M-51-18v33M51-15v33', WHITE),
      drawText('WIN', { height: 24, fill: WHITE }),
      drawFill(traceStar(-42, -1, 5) + traceStar(42, 1, 5), YELLOW),
    ]),
  ]),
};
