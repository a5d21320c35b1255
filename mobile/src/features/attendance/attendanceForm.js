import { isTeamPlaying } from '@buzzerlog/common/gameResult';
import { MEMO_RULE, NAME_RULE, normalizeText, SEAT_RULE } from '@buzzerlog/common/text';
import { array, object, string } from 'yup';
import { createTextSchema } from '../../utils/textSchema';
import { isSameName } from './tags';

// A tag field holds the selected `names` and the `draft` in its input. Saving adds the draft.
const tagFieldSchema = object({
  names: array(string()),
  draft: createTextSchema({ ...NAME_RULE, minLength: 0 }),
});

export const attendanceFormSchema = object({
  cheeredTeamId: string().required(),
  companion: tagFieldSchema,
  food: tagFieldSchema,
  photoFilePath: string().nullable(),
  seat: createTextSchema(SEAT_RULE),
  memo: createTextSchema(MEMO_RULE),
});

/** Returns the tag field's names, followed by its draft unless that is blank or selected. */
export const getTagFieldNames = ({ names, draft }) => {
  const draftName = normalizeText(draft);
  const isNewName = draftName !== '' && !names.some((name) => isSameName(name, draftName));
  return isNewName ? [...names, draftName] : names;
};

/** `ticket` is undefined for a new record. */
export const buildFormValues = ({ fixture, ticket, myTeamId, photoFilePath }) => ({
  cheeredTeamId: ticket?.cheeredTeamId ?? (isTeamPlaying(fixture, myTeamId) ? myTeamId : ''),
  companion: { names: ticket?.companionNames ?? [], draft: '' },
  food: { names: ticket?.foodNames ?? [], draft: '' },
  photoFilePath,
  seat: ticket?.seat ?? '',
  memo: ticket?.memo ?? '',
});

export const toAttendanceDetails = ({ companion, food, ...details }) => ({
  ...details,
  companionNames: getTagFieldNames(companion),
  foodNames: getTagFieldNames(food),
});
