import { format } from 'node:util';

// Whether a timer fires inside or outside act() depends on the machine's speed, so this warning is
// printed without failing the test.
const ACT_WARNING = /not wrapped in act/;

// @react-navigation/stack reads this deprecated export of React Native when it loads.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

const messages = [];

for (const level of ['error', 'warn']) {
  const printMessage = console[level];
  console[level] = (...parameters) => {
    const message = format(...parameters);
    if (ACT_WARNING.test(message)) printMessage(message);
    else if (!LIBRARY_WARNING.test(message)) messages.push(message);
  };
}

afterEach(() => expect(messages.splice(0)).toEqual([]));
