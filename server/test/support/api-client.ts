import request from 'supertest';

export function createApiClient(url: string) {
  function postSplit(body: object | string = { title: 'Write the report' }) {
    return request(url).post('/split').type('json').send(body);
  }

  return {
    postSplit,
    postSplitFrom: (forwardedFor: string) => postSplit().set('X-Forwarded-For', forwardedFor),
    getHealth: () => request(url).get('/health'),
  };
}
