export const faultsApi = http => ({
  list: params => http.get('/faults', params),
  report: fault => http.post('/faults', fault),
  meToo: (id, report) => http.post(`/faults/${id}/me-too`, report),
  change: (id, changes) => http.patch(`/faults/${id}`, changes),
});
