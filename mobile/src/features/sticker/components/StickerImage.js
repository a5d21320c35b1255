import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { INK, WHITE } from '../artwork/drawing';
import { getArtwork } from '../stickerCatalog';

const BORDER_WIDTH = 4.5;
// Wider than the border, so that the border has an edge on a white background.
const SHADOW_WIDTH = 5.25;

const renderLayer = (
  { d, fill, stroke, strokeWidth = 0, opacity, transform, scale = 1 },
  index,
) => (
  <Path
    key={index}
    d={d}
    fill={fill}
    stroke={stroke}
    strokeWidth={strokeWidth / scale}
    opacity={opacity}
    transform={transform}
  />
);

const renderSilhouette = (layers, color, margin) =>
  layers
    .filter((layer) => layer.isSilhouette)
    .map((layer) => ({
      ...layer,
      fill: layer.fill === 'none' ? 'none' : color,
      stroke: color,
      strokeWidth: (layer.strokeWidth ?? 0) + 2 * margin,
    }))
    .map(renderLayer);

/** Draws a sticker with its die-cut border, fitted into its parent. */
const StickerImage = ({ stickerKey, teamColor }) => {
  const artwork = getArtwork(stickerKey);
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${artwork.width} ${artwork.height}`}
      color={teamColor}
    >
      <G strokeLinecap="round" strokeLinejoin="round">
        <G opacity={0.25} transform="translate(0 1)">
          {renderSilhouette(artwork.layers, INK, SHADOW_WIDTH)}
        </G>
        {renderSilhouette(artwork.layers, WHITE, BORDER_WIDTH)}
        {artwork.layers.map(renderLayer)}
      </G>
    </Svg>
  );
};

export default memo(StickerImage);
