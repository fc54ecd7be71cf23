import { screen } from '@testing-library/react-native';
import { getWarnings } from 'react-native-css-interop/test';

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

/** Checks what a browser accepts and a phone does not: bare strings and web-only class names. */
export function expectValidNativeTree() {
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(getWarnings()).toEqual(new Map());
}
