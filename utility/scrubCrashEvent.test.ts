import { scrubCrashEvent } from './scrubCrashEvent';

function scrubMessage(type, value, error = null) {
  return scrubCrashEvent({ exception: { values: [{ type, value }] } }, error).exception.values[0]
    .value;
}

test('user data is removed from every part of an event', () => {
  const event = {
    message: 'PRIVATE',
    user: { email: 'PRIVATE' },
    request: { url: 'https://app.example/#id_token=PRIVATE' },
    extra: { __serialized__: { kg: 'PRIVATE' } },
    breadcrumbs: [{ message: 'PRIVATE' }],
    tags: { route: 'PRIVATE' },
    contexts: { state: { meal: 'PRIVATE' }, device: { name: 'PRIVATE' } },
    exception: {
      values: [
        {
          type: 'Error',
          value: 'PRIVATE',
          mechanism: { type: 'onerror', data: { url: 'PRIVATE' } },
          stacktrace: { frames: [{ filename: 'app.js?code=PRIVATE', vars: { code: 'PRIVATE' } }] },
        },
      ],
    },
  };

  expect(JSON.stringify(scrubCrashEvent(event, null))).not.toContain('PRIVATE');
});

test('the operation, release and stack are kept', () => {
  const frames = [{ filename: 'app:///index.bundle', function: 'save', lineno: 1, colno: 42 }];
  const event = {
    release: 'app.rallyset@1.0.0',
    tags: { operationName: 'bookSession' },
    exception: { values: [{ type: 'FirebaseError', stacktrace: { frames } }] },
  };

  expect(scrubCrashEvent(event, null)).toMatchObject(event);
});

test("a failed call's message is replaced by its status code", () => {
  const error = { code: 'functions/internal' };

  expect(scrubMessage('FirebaseError', 'Code 123456 failed', error)).toBe('functions/internal');
});

test('a sign-in code is not mistaken for a status code', () => {
  expect(scrubMessage('Error', 'Object captured', { code: '123456' })).toBe('[redacted]');
});

test.each([
  ['undefined is not a function', 'undefined is not a function'],
  ["Cannot create property 'a' on string 'I can't run'", 'Cannot create property [redacted]'],
  ['82.5 is not iterable for ana@example.com', '[redacted] is not iterable for [redacted]'],
])('the engine message "%s" keeps its wording without values', (message, expected) => {
  expect(scrubMessage('TypeError', message)).toBe(expected);
});
