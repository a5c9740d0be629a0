// Replies put together from JSON text that is stored ready to send.

export const jsonList = texts => `[${texts.join(',')}]`;

export const jsonObject = textsByKey =>
  `{${Object.entries(textsByKey)
    .map(([key, text]) => `"${key}":${text}`)
    .join(',')}}`;

export const sendJson = (reply, text) => reply.type('application/json; charset=utf-8').send(text);
