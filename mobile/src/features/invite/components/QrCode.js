// react-native-qrcode-svg uses this encoder too, but adds 480 KB of bytecode for its logo support.
import { create as encodeQrCode } from 'qrcode';
import Svg, { Path, Rect } from 'react-native-svg';

// The QR standard requires a light margin of four modules.
const MARGIN = 4;

const buildPath = ({ size, data }) =>
  Array.from(data, (isDark, index) =>
    isDark ? `M${MARGIN + (index % size)} ${MARGIN + Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');

/** Black on white in both themes, because some scanners cannot read an inverted code. */
const QrCode = ({ text, size }) => {
  const { modules } = encodeQrCode(text);
  const viewBoxSize = modules.size + 2 * MARGIN;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Rect width={viewBoxSize} height={viewBoxSize} fill="white" />
      <Path d={buildPath(modules)} fill="black" />
    </Svg>
  );
};

export default QrCode;
