import { format } from 'node:util';

// @react-navigation/stack reads this deprecated export of React Native when it loads.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

/** Fails each test during which an error or a warning is logged. */
export function failOnConsoleOutput() {
  const messages = [];

  for (const level of ['error', 'warn']) {
    console[level] = (...parameters) => {
      const message = format(...parameters);
      if (!LIBRARY_WARNING.test(message)) messages.push(message);
    };
  }

  afterEach(() => expect(messages.splice(0)).toEqual([]));
}
