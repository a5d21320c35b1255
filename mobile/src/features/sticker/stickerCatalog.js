import { BASKETBALL_ARTWORK } from './artwork/basketballArtwork';
import { CHEER_ARTWORK } from './artwork/cheerArtwork';
import { FOOD_ARTWORK } from './artwork/foodArtwork';
import { MOOD_ARTWORK } from './artwork/moodArtwork';
import { TEAM_ARTWORK } from './artwork/teamArtwork';
import { UNKNOWN_ARTWORK } from './artwork/unknownArtwork';

// Records store the sticker keys, so a key is never renamed or reused.
const ARTWORK_BY_GROUP = {
  cheer: CHEER_ARTWORK,
  basketball: BASKETBALL_ARTWORK,
  team: TEAM_ARTWORK,
  food: FOOD_ARTWORK,
  mood: MOOD_ARTWORK,
};

const ARTWORK_BY_KEY = new Map(Object.values(ARTWORK_BY_GROUP).flatMap(Object.entries));

const TICKET_UNITS_PER_ARTWORK_UNIT = 0.7;

export const STICKER_GROUPS = Object.keys(ARTWORK_BY_GROUP);

export const listStickerKeys = (group) => Object.keys(ARTWORK_BY_GROUP[group]);

export const isKnownSticker = (stickerKey) => ARTWORK_BY_KEY.has(stickerKey);

export const getArtwork = (stickerKey) => ARTWORK_BY_KEY.get(stickerKey) ?? UNKNOWN_ARTWORK;

/** Returns the `width` and `height` at `scale`, in ticket units. */
export const getStickerSize = (stickerKey, scale = 1) => {
  const { width, height } = getArtwork(stickerKey);
  return {
    width: width * scale * TICKET_UNITS_PER_ARTWORK_UNIT,
    height: height * scale * TICKET_UNITS_PER_ARTWORK_UNIT,
  };
};
