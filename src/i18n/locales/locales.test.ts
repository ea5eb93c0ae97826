import {en} from './en';
import {es} from './es';

/** Replaces each text with the sorted list of its placeholders. */
const getStructure = resource =>
  typeof resource === 'string'
    ? (resource.match(/{{.+?}}/g) ?? []).sort()
    : Object.fromEntries(
        Object.entries(resource).map(([key, value]) => [
          key,
          getStructure(value),
        ]),
      );

test('Spanish has exactly the keys and placeholders of English', () => {
  expect(getStructure(es)).toEqual(getStructure(en));
});
