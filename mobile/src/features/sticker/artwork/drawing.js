import LETTERING_PATHS from './lettering.json';

// Artwork is a list of layers, back to front. A layer is one SVG path:
// `{ d, fill, stroke, strokeWidth, opacity, transform, scale, isSilhouette }`.
// StickerImage draws the white die-cut border around the layers with `isSilhouette`.

export const INK = '#1B1B24';
export const WHITE = '#FFFFFF';
export const CREAM = '#FFF3D6';
export const YELLOW = '#FFCC00';
export const GOLD = '#F5A300';
export const ORANGE = '#FF8324';
export const RUST = '#D95D0F';
export const RED = '#F23A3A';
export const PINK = '#FF8FB8';
export const PURPLE = '#7C5CFF';
export const BLUE = '#2F7BFF';
export const SKY = '#8FDBFF';
export const GREEN = '#2DC26B';
export const BROWN = '#7A4320';
export const GREY = '#D3DAE4';
export const TEAM_COLOR = 'currentColor';

// No diagonal exceeds 171, so that a sticker fits on the card at any scale and rotation.
export const SQUARE = { width: 120, height: 120 };
export const LANDSCAPE = { width: 140, height: 98 };
export const BANNER = { width: 154, height: 74 };

const OUTLINE_WIDTH = 3;
// Each path in lettering.json has this height and is centred on the origin.
const LETTERING_HEIGHT = 200;

export const traceEllipse = (x, y, radiusX, radiusY) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0` +
  `a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0z`;

export const traceCircle = (x, y, radius) => traceEllipse(x, y, radius, radius);

export const traceRect = (x, y, width, height, radius) => {
  const corner = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${corner} ${radius} ${radius}` +
    `V${y + height - radius}${corner} ${-radius} ${radius}` +
    `H${x + radius}${corner} ${-radius} ${-radius}V${y + radius}${corner} ${radius} ${-radius}z`
  );
};

/** `stretch` multiplies the width, and `innerRatio` is the inner radius over `radius`. */
export const traceStar = (x, y, radius, { pointCount = 5, innerRatio = 0.5, stretch = 1 } = {}) => {
  const vertices = Array.from({ length: 2 * pointCount }, (_, index) => {
    const angle = (index * Math.PI) / pointCount;
    const distance = index % 2 === 0 ? radius : radius * innerRatio;
    return [x + stretch * distance * Math.sin(angle), y - distance * Math.cos(angle)]
      .map((coordinate) => coordinate.toFixed(2))
      .join(' ');
  });
  return `M${vertices.join('L')}z`;
};

export const traceSparkle = (x, y, radius) =>
  `M${x} ${y - radius}Q${x + 1} ${y - 1} ${x + radius} ${y}Q${x + 1} ${y + 1} ${x} ${y + radius}` +
  `Q${x - 1} ${y + 1} ${x - radius} ${y}Q${x - 1} ${y - 1} ${x} ${y - radius}z`;

export const traceHeart = (x, y, radius) =>
  `M${x} ${y + radius}L${x - radius} ${y}a1 1 0 0 1 ${radius} ${-radius * 0.85}` +
  `a1 1 0 0 1 ${radius} ${radius * 0.85}z`;

export const traceDrop = (x, y, radius) =>
  `M${x} ${y - 2 * radius}Q${x + radius} ${y - 0.7 * radius} ${x + radius} ${y}` +
  `a1 1 0 0 1 ${-2 * radius} 0Q${x - radius} ${y - 0.7 * radius} ${x} ${y - 2 * radius}z`;

/** A filled shape with the ink outline. */
export const drawShape = (d, fill) => ({
  d,
  fill,
  stroke: INK,
  strokeWidth: OUTLINE_WIDTH,
  isSilhouette: true,
});

export const drawFill = (d, fill, opacity) => ({ d, fill, opacity });

export const drawShade = (d) => drawFill(d, INK, 0.16);

/** Fills a gap between shapes, so that the sticker is cut as one piece. */
export const drawBacking = (d) => ({ d, fill: WHITE, isSilhouette: true });

export const drawLine = (d, stroke = INK, strokeWidth = OUTLINE_WIDTH) => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});

export const drawHighlight = (d) => ({ ...drawLine(d, WHITE, 3.5), opacity: 0.75 });

/** A thick line with the ink outline. */
export const drawTube = (d, color, width) => [
  { ...drawLine(d, INK, width + 2 * OUTLINE_WIDTH), isSilhouette: true },
  drawLine(d, color, width),
];

/** Moves the origin of `layers` to `x`, `y`. `rotation` is in degrees; stroke widths do not scale. */
export const transformLayers = ({ x = 0, y = 0, scale = 1, rotation = 0 }, layers) =>
  layers.flat(Infinity).map((layer) => ({
    ...layer,
    scale: scale * (layer.scale ?? 1),
    transform:
      `translate(${x} ${y}) rotate(${rotation}) scale(${scale}) ${layer.transform ?? ''}`.trim(),
  }));

/** `text` is a key of lettering.json. It is centred on `x`, `y`. */
export const drawText = (text, { height, fill, ...position }) =>
  transformLayers({ ...position, scale: height / LETTERING_HEIGHT }, [
    drawFill(LETTERING_PATHS[text], fill),
  ]);

/** `drawText` with an ink outline and a block shadow. */
export const drawRaisedText = (text, options) => {
  const drawOutline = (depth) =>
    drawText(text, { ...options, y: options.y + depth, fill: INK }).map((layer) => ({
      ...layer,
      stroke: INK,
      strokeWidth: 2 * OUTLINE_WIDTH,
      isSilhouette: true,
    }));
  return [drawOutline(2.5), drawOutline(0), drawText(text, options)];
};

export const createArtwork = (size, layers) => ({ ...size, layers: layers.flat(Infinity) });
