export const UUID_SCHEMA = {
  type: 'string',
  pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
};

// PostgreSQL refuses text that contains NUL.
export const FIXTURE_ID_SCHEMA = { type: 'string', pattern: '^\\P{Cc}+$' };

/** Returns the JSON Schema of an object. Unknown properties are ignored. */
export const buildObjectSchema = (requiredProperties, optionalProperties = {}) => ({
  type: 'object',
  required: Object.keys(requiredProperties),
  properties: { ...requiredProperties, ...optionalProperties },
});
