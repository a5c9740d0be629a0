export const meApi = http => ({
  sync: since => http.get('/sync', {since}),
  change: changes => http.patch('/me', changes),
  saveNote: (exerciseId, note) => http.put(`/me/notes/${exerciseId}`, {note}),
  trainingCsv: () => http.get('/me/training.csv', {}, {expects: 'text/csv'}),
  deleteTrainingData: () => http.delete('/me/training-data'),
  signOut: http.signOut,
});
