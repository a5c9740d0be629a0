import {Refusal} from './errors.js';

// Several times what the largest workout or plan holds. A schema checks each entry of a list before
// its length, and a megabyte of wrong entries would keep everyone else waiting for seconds.
export const MAX_LIST_ENTRIES = 5000;

function hasTooManyEntries(body) {
  const unseen = [body];
  let count = 0;
  for (const value of unseen) {
    count += Array.isArray(value) ? value.length : 0;
    if (count > MAX_LIST_ENTRIES) {
      return true;
    }
    for (const inner of Object.values(value ?? {})) {
      if (typeof inner === 'object') {
        unseen.push(inner);
      }
    }
  }
  return false;
}

export function acceptJsonBodies(scope) {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser('application/json', {parseAs: 'string'}, (request, text, done) => {
    // Many clients label every request as JSON, also those without a body.
    if (!text) {
      return done(null);
    }
    parseJson(request, text, (error, body) =>
      text.length > 2 * MAX_LIST_ENTRIES && typeof body === 'object' && hasTooManyEntries(body)
        ? done(
            new Refusal(
              413,
              'too_large',
              `The lists in a request can have at most ${MAX_LIST_ENTRIES} entries in all.`,
            ),
          )
        : done(error, body),
    );
  });
}
