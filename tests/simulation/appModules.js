// Module hooks that let Node load the app's store as a bundler does, with no compile step.
const APP = new URL('../../mobile/', import.meta.url).href;

export async function resolve(specifier, context, next) {
  if (!specifier.startsWith('.') || !new URL(specifier, context.parentURL).href.startsWith(APP)) {
    return next(specifier, context);
  }
  // Choosing a photo takes a native module; its twin for browsers loads anywhere.
  const path = specifier.replace(/\/photos$/, '/photos.web');
  const file = await next(`${path}.js`, context).catch(() => next(`${path}/index.js`, context));
  return {...file, format: 'module'};
}
