import { constrainTransform, createBox } from './stickerGeometry';
import { MAX_STICKER_COUNT } from './stickerShapes';

// New stickers start on the picture, at positions that do not hide each other.
const INITIAL_TRANSFORMS = [
  { x: 0.5, y: 0.47, rotation: 0 },
  { x: 0.22, y: 0.37, rotation: -0.15 },
  { x: 0.78, y: 0.57, rotation: 0.15 },
  { x: 0.78, y: 0.37, rotation: 0.1 },
  { x: 0.22, y: 0.57, rotation: -0.1 },
  { x: 0.5, y: 0.33, rotation: 0.05 },
  { x: 0.5, y: 0.62, rotation: -0.05 },
];

export const sortBackToFront = (placements) =>
  [...placements].sort((first, second) => first.z - second.z);

const assignZIndexes = (placements) => placements.map((placement, z) => ({ ...placement, z }));

const isSameList = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** `placements` are ordered back to front, and `history` holds the earlier lists. */
export const createEditorState = (storedPlacements) => ({
  placements: assignZIndexes(sortBackToFront(storedPlacements)),
  history: [],
  selectedId: null,
  isLimitShown: false,
});

export const hasEditorChanges = ({ placements, history }) =>
  history.length > 0 && !isSameList(placements, history[0]);

const applyEdit = (state, editedPlacements, selectedId) => {
  const placements = assignZIndexes(editedPlacements);
  const history = isSameList(placements, state.placements)
    ? state.history
    : [...state.history, state.placements];
  return { placements, history, selectedId, isLimitShown: false };
};

const CASE_REDUCERS = {
  add: (state, { id, stickerKey }) => {
    const { placements } = state;
    if (placements.length >= MAX_STICKER_COUNT) {
      return { ...state, isLimitShown: true };
    }
    const transform = INITIAL_TRANSFORMS[placements.length % INITIAL_TRANSFORMS.length];
    return applyEdit(state, [...placements, { id, stickerKey, scale: 1, ...transform }], id);
  },

  select: (state, { id }) => ({ ...state, selectedId: id }),

  transform: (state, { id, transform }) => {
    const placements = state.placements.map((placement) =>
      placement.id === id
        ? { ...placement, ...constrainTransform({ ...createBox(placement), ...transform }) }
        : placement,
    );
    return applyEdit(state, placements, id);
  },

  bringToFront: (state, { id }) => {
    const placements = state.placements.map((placement) =>
      placement.id === id ? { ...placement, z: state.placements.length } : placement,
    );
    return applyEdit(state, sortBackToFront(placements), id);
  },

  delete: (state, { id }) => {
    const placements = state.placements.filter((placement) => placement.id !== id);
    return applyEdit(state, placements, null);
  },

  undo: (state) => ({
    ...state,
    placements: state.history.at(-1) ?? state.placements,
    history: state.history.slice(0, -1),
    isLimitShown: false,
  }),

  dismissLimit: (state) => ({ ...state, isLimitShown: false }),
};

export const editorReducer = (state, action) => CASE_REDUCERS[action.type](state, action);
