export const sessionsApi = http => ({
  save: session => http.post('/sessions', session),
  remove: clientId => http.delete(`/sessions/${clientId}`),
  before: (before, cursor) => http.get('/sessions', {before, cursor}),
  progress: exerciseId => http.get(`/exercises/${exerciseId}/progress`),
});
