// A tag is a companion or a food: `{ id, name }`, unique within its kind regardless of letter case.

import { normalizeText, toComparisonKey } from '@buzzerlog/common/text';
import { v4 as createUuid } from 'uuid';

/** The attendance field that refers to the tags of each kind. */
export const TAG_ID_FIELDS = { companion: 'companionIds', food: 'foodIds' };

export const TAG_ICONS = { companion: 'account-heart', food: 'noodles' };

export const isSameName = (first, second) => toComparisonKey(first) === toComparisonKey(second);

/** Returns the tag `ids` for `names`, and the `createdTags` for names not in `existingTags`. */
export const resolveTagNames = (names, existingTags) => {
  const tagsByKey = new Map(existingTags.map((tag) => [toComparisonKey(tag.name), tag]));
  const ids = new Set();
  const createdTags = [];
  for (const name of names) {
    const key = toComparisonKey(name);
    if (!tagsByKey.has(key)) {
      const tag = { id: createUuid(), name: normalizeText(name) };
      tagsByKey.set(key, tag);
      createdTags.push(tag);
    }
    ids.add(tagsByKey.get(key).id);
  }
  return { ids: [...ids], createdTags };
};

/** Skips the id of a tag whose storage entry was unreadable. */
export const getTagNames = (ids, tagsById) =>
  ids.filter((id) => id in tagsById).map((id) => tagsById[id].name);
