// Plain Node, because the test needs real sockets and child processes and renders nothing.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/faults'],
  testEnvironment: 'node',
  transform: { '\\.ts$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};
