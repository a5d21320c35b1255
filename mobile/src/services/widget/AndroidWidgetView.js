import { FlexWidget, TextWidget } from 'react-native-android-widget';
import { darkColors, fonts, radii, ticketColors } from '../../theme/theme';

// Lengths are for a widget of this size in dp, and scale with the launcher's cell size.
const BASE_SIZE = 158;
const BASE_WIDE_WIDTH = 320;
const MIN_WIDE_WIDTH = 260;
const MIN_SCALE = 0.7;
const MAX_SCALE = 1.2;

const DEFAULT_PALETTE = {
  background: ticketColors.body,
  accent: ticketColors.accent,
  text: ticketColors.text,
  textSecondary: ticketColors.textSecondary,
};

const WIN_PALETTE = {
  background: ticketColors.accent,
  accent: ticketColors.body,
  text: ticketColors.body,
  textSecondary: ticketColors.body,
};

const renderText = (text, style) => (
  <TextWidget text={text} style={style} maxLines={1} truncate="END" allowFontScaling={false} />
);

const renderCrest = (entry, styles) => (
  <FlexWidget style={styles.crest}>{renderText(entry.crest.initials, styles.initials)}</FlexWidget>
);

const renderSquareLayout = (entry, styles) => (
  <FlexWidget style={styles.square}>
    <FlexWidget style={styles.squareHeader}>
      {renderCrest(entry, styles)}
      {renderText(entry.badge, styles.badge)}
    </FlexWidget>
    <FlexWidget>
      {renderText(entry.headline, styles.headline)}
      {renderText(entry.title, styles.title)}
      {renderText(entry.detail, styles.detail)}
    </FlexWidget>
  </FlexWidget>
);

const renderWideLayout = (entry, styles) => (
  <FlexWidget style={styles.wide}>
    <FlexWidget style={styles.wideDetails}>
      {renderText(entry.badge, styles.badge)}
      <FlexWidget style={styles.opponent}>
        {renderCrest(entry, styles)}
        {renderText(entry.title, styles.wideTitle)}
      </FlexWidget>
      {renderText(entry.detail, styles.detail)}
      {renderText(entry.arena, styles.detail)}
    </FlexWidget>
    <FlexWidget style={styles.disc}>{renderText(entry.headline, styles.discText)}</FlexWidget>
  </FlexWidget>
);

// The library calls this component as a plain function, so it cannot use hooks.
const AndroidWidgetView = ({ entry, width, height }) => {
  const isWide = width >= MIN_WIDE_WIDTH;
  const fitScale = Math.min(width / (isWide ? BASE_WIDE_WIDTH : BASE_SIZE), height / BASE_SIZE);
  const styles = createStyles(entry, Math.min(Math.max(fitScale, MIN_SCALE), MAX_SCALE));

  return (
    <FlexWidget
      style={styles.root}
      clickAction="OPEN_APP"
      accessibilityLabel={`${entry.headline}, ${entry.title}, ${entry.detail}`}
    >
      {isWide ? renderWideLayout(entry, styles) : renderSquareLayout(entry, styles)}
    </FlexWidget>
  );
};

const createStyles = (entry, scale) => {
  const palette = entry.isWin ? WIN_PALETTE : DEFAULT_PALETTE;
  const fill = { width: 'match_parent', height: 'match_parent' };
  const row = { flexDirection: 'row', alignItems: 'center' };
  const buildFont = (fontFamily, size, color) => ({ fontFamily, fontSize: size * scale, color });
  const buildCircle = (size, backgroundColor) => ({
    width: Math.round(size * scale),
    height: Math.round(size * scale),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: (size * scale) / 2,
    backgroundColor,
  });

  return {
    root: {
      ...fill,
      padding: 16 * scale,
      borderRadius: radii.hero,
      backgroundColor: palette.background,
    },
    square: { ...fill, justifyContent: 'space-between' },
    squareHeader: { ...row, width: 'match_parent', justifyContent: 'space-between' },
    wide: { ...fill, ...row },
    wideDetails: { flex: 1, width: 0 },
    opponent: { ...row, marginVertical: 10 * scale },
    crest: {
      ...buildCircle(36, entry.crest.color),
      borderWidth: 1,
      borderColor: darkColors.crestBorder,
    },
    initials: buildFont(fonts.display, 12, darkColors.onTeamColor),
    badge: {
      ...buildFont(fonts.bold, 11, palette.accent),
      paddingHorizontal: 8 * scale,
      paddingVertical: 3 * scale,
      borderRadius: 10 * scale,
      borderWidth: 1,
      borderColor: palette.accent,
    },
    headline: buildFont(fonts.display, 36, palette.accent),
    title: buildFont(fonts.bold, 13, palette.text),
    wideTitle: { ...buildFont(fonts.bold, 15, palette.text), marginLeft: 8 * scale },
    detail: buildFont(fonts.regular, 12, palette.textSecondary),
    disc: buildCircle(96, palette.accent),
    discText: buildFont(fonts.display, 24, palette.background),
  };
};

export default AndroidWidgetView;
