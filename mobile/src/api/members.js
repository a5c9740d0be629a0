export const membersApi = http => ({
  list: params => http.get('/members', params),
  get: id => http.get(`/members/${id}`),
  saveLimits: (id, limits) => http.put(`/members/${id}/limits`, limits),
});
