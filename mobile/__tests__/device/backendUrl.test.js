import {transformFileSync} from '@babel/core';

function compile(envName, setting) {
  process.env.GYM_BACKEND_URL = setting;
  const configFile = require.resolve('../../babel.config.js');
  return transformFileSync(require.resolve('../../src/device/backendUrl'), {configFile, envName})
    .code;
}

test.each(['https://gym.example.com', ' HTTPS://Gym.Example.com:443/ '])(
  'a release bundle holds "%s" as a plain origin',
  setting => {
    expect(compile('production', setting)).toContain('"https://gym.example.com"');
  },
);

test.each(['', 'http://gym.example.com', 'gym.example.com', 'https://example.com/gym'])(
  'a release bundle refuses "%s"',
  setting => {
    expect(() => compile('production', setting)).toThrow(/GYM_BACKEND_URL is/);
  },
);

test('a development bundle defaults to the demo gym', () => {
  expect(compile('development', '')).toMatch(/"http:\/\/localhost:\d+"/);
});
