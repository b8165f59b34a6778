import apiRules from '../constants/apiRules.json';
import en from '../locales/en.json';
import ja from '../locales/ja.json';
import openApiDocument from '../server/openapi.json';

const { schemas } = openApiDocument.components;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

const listKeys = texts => flattenTexts(texts).map(([key]) => key);

test('both locales have the same keys', () => {
  expect(listKeys(ja).sort()).toEqual(listKeys(en).sort());
});

test('no text is empty', () => {
  const emptyEntries = [...flattenTexts(en), ...flattenTexts(ja)].filter(
    ([, text]) => text.trim() === '',
  );

  expect(emptyEntries).toEqual([]);
});

test.each([
  ['ErrorCode', 'errors'],
  ['FieldErrorCode', 'fieldErrors'],
])('every %s of the API has a text in %s', (schemaName, namespace) => {
  expect(Object.keys(en[namespace])).toEqual(
    expect.arrayContaining(schemas[schemaName].enum),
  );
});

test.each([
  ['Industry', 'industries'],
  ['JobCategory', 'jobCategories'],
  ['Prefecture', 'prefectures'],
  ['Series', 'series'],
  ['TicketStatus', 'ticketStatuses'],
])('every %s has a label in %s', (enumName, namespace) => {
  expect(Object.keys(en[namespace])).toEqual(apiRules.enums[enumName]);
});
