// Widths are in em, and are estimated so that every phone prints the same names.

/** One line of the narrowest field. */
const LINE_WIDTH = 7.3;
const WIDE_CHARACTER_PATTERN = /[^a-ln-vx-z0-9 ,.'+-]/u;

const estimateWidth = (text) =>
  [...text].reduce(
    (width, character) => width + (WIDE_CHARACTER_PATTERN.test(character) ? 1 : 0.6),
    0,
  );

/** Whether the stub is certain to print all of `text` on one line. */
export const isShortText = (text) => estimateWidth(text) <= LINE_WIDTH;

/** Returns the first `names` that fit in `maximumWidth`, at least one, and a count of the rest. */
export const summarizeNames = (names, maximumWidth) => {
  const overflowIndex = names.findIndex(
    (name, index) =>
      index > 0 && estimateWidth(names.slice(0, index + 1).join(', ')) > maximumWidth,
  );
  const shownCount = overflowIndex === -1 ? names.length : overflowIndex;
  return { text: names.slice(0, shownCount).join(', '), hiddenCount: names.length - shownCount };
};
