// Module hooks that let Node load mobile/src, whose ES modules are imported without an extension.

const MOBILE_SOURCE_URL = new URL('../../../mobile/src/', import.meta.url).href;

const resolveSpecifier = async (specifier, context, nextResolve) => {
  const lacksExtension =
    context.parentURL?.startsWith(MOBILE_SOURCE_URL) && specifier.startsWith('.');
  const result = await nextResolve(lacksExtension ? `${specifier}.js` : specifier, context);
  return result.url.startsWith(MOBILE_SOURCE_URL) ? { ...result, format: 'module' } : result;
};

export { resolveSpecifier as resolve };
