// ESLint rules against code that works in Jest and in the browser preview, but not on a phone.

const MISSING_MESSAGE = 'Hermes and React Native do not provide this API on both platforms.';

const MISSING_GLOBALS = [
  'Atomics',
  'Buffer',
  'crypto',
  'DOMException',
  'Iterator',
  'ReadableStream',
  'SharedArrayBuffer',
  'structuredClone',
  'TextDecoder',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'isWellFormed',
  'throwIfAborted',
  'toBase64',
  'toReversed',
  'toSorted',
  'toSpliced',
  'toWellFormed',
];

/** @type {import('eslint').Linter.RulesRecord} */
export const phoneRuntimeRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({name, message: MISSING_MESSAGE})),
    {name: 'URL', message: "React Native's URL validates nothing, and parses host and pathname only for http(s)."},
  ],
  'no-restricted-properties': [
    'error',
    {object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: MISSING_MESSAGE},
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({object, property, message: MISSING_MESSAGE})),
    ),
    ...MISSING_METHODS.map(property => ({property, message: MISSING_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]',
      message: 'Hermes does not support this Intl.NumberFormat option on iOS.',
    },
    {
      selector: 'MemberExpression[object.callee.property.name="NumberFormat"][property.name="formatToParts"]',
      message: 'Hermes does not implement Intl.NumberFormat.formatToParts on iOS.',
    },
    {
      selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
      message: "NativeWind's native runtime drops a style function. Use an active: class.",
    },
  ],
};
