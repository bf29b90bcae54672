// Builds inputs from a JSON Schema: one plausible value, and variants of it in which
// one field is malformed or at a boundary.

const DEEP_JSON = '['.repeat(20_000) + ']'.repeat(20_000);

/** JSON texts, because some of these values cannot be produced by `JSON.stringify`. */
const WRONG_TYPES = ['null', 'true', '{}', '[]', DEEP_JSON];
const BAD_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --%_\\",
  '\r\nBcc: x',
  '__proto__',
  'é'.repeat(100_001),
].map((text) => JSON.stringify(text));
const BAD_NUMBERS = ['-1', '0', '0.5', '2147483648', '9007199254740991', '1e308', '1e999', '"1"'];
const BAD_INSTANTS = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T00:00:00Z',
  '1971-01-01T00:00:00Z',
  '8999-12-31T00:00:00Z',
].map((text) => JSON.stringify(text));
const UNKNOWN_IDS = ['"00000000-0000-4000-8000-000000000000"', '"1"', '"a\\u0000"'];

const PLACEHOLDER = '<placeholder>';

function getBadValues(schema) {
  if (schema.format === 'uuid') return [...WRONG_TYPES, ...UNKNOWN_IDS];
  if (schema.format === 'date-time') return [...WRONG_TYPES, ...BAD_INSTANTS];
  if (schema.type === 'integer' || schema.type === 'number')
    return [...WRONG_TYPES, ...BAD_NUMBERS];
  if (schema.enum || schema.type !== 'string') return [...WRONG_TYPES, '"unknown"'];
  const longestText = 'é'.repeat(Math.min(schema.maxLength ?? 0, 100_000));
  return [...WRONG_TYPES, ...BAD_STRINGS, JSON.stringify(longestText)];
}

export function getAlternatives(schema) {
  return schema.oneOf ?? schema.anyOf ?? [schema];
}

/** `examples` holds values by field name, for fields whose schema does not suggest one. */
export function createExample(unionSchema, examples, fieldName = '') {
  const [schema] = getAlternatives(unionSchema);
  if (schema.enum) return schema.enum[0];
  if (fieldName in examples) return examples[fieldName];
  if (schema.type === 'array') return [createExample(schema.items, examples)];
  if (schema.type === 'integer' || schema.type === 'number') return 1;
  if (schema.type === 'boolean') return true;
  if (schema.type === 'string') return 'abcdef';
  const required = schema.required ?? [];
  return Object.fromEntries(
    required.map((name) => [name, createExample(schema.properties[name], examples, name)]),
  );
}

/** Yields the example with the placeholder in each field in turn, and that field's schema. */
function* placeInEachField(unionSchema, examples, fieldName) {
  const [schema] = getAlternatives(unionSchema);
  yield [PLACEHOLDER, schema];
  if (schema.items) {
    for (const [item, itemSchema] of placeInEachField(schema.items, examples))
      yield [[item], itemSchema];
  }
  const example = createExample(schema, examples, fieldName);
  for (const [name, propertySchema] of Object.entries(schema.properties ?? {})) {
    for (const [value, fieldSchema] of placeInEachField(propertySchema, examples, name)) {
      yield [{ ...example, [name]: value }, fieldSchema];
    }
  }
}

export function* generateBodies(schema, examples) {
  for (const [template, fieldSchema] of placeInEachField(schema, examples)) {
    for (const value of getBadValues(fieldSchema)) {
      yield JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => value);
    }
  }
}

const BAD_QUERY_VALUES = [
  '',
  '%00',
  '%ED%A0%80',
  '%',
  '-1',
  '1e999',
  '99999999999999999999',
  '0000-01-01T00:00:00Z',
  '0000-01-01T00:00:00Z_00000000-0000-4000-8000-000000000000',
  '8999-12-31T23:59:59.999999999-23:59_00000000-0000-4000-8000-000000000000',
  '2027-01-01T00:00:00Z_1',
  '_',
  'a'.repeat(300),
];

/** Yields query strings, which also serve as the bodies of a form. */
export function* generateQueries(schema, examples) {
  for (const name of Object.keys(schema.properties)) {
    const parameters = new URLSearchParams(createExample(schema, examples));
    parameters.delete(name);
    for (const value of BAD_QUERY_VALUES) yield `${parameters}&${name}=${value}`;
    yield `${parameters}&${name}=a&${name}=b`;
  }
}

export const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';

const BAD_FILE_NAME_PARAMETERS = [
  'filename=""',
  'filename=".jpg"',
  'filename="../../a.jpg"',
  `filename="${'😀'.repeat(1_000)}.jpg"`,
  `filename="a${'😀'.repeat(1_000)}.jpg"`,
  "filename*=UTF-8''a%00b.jpg",
  "filename*=UTF-16LE''%00%D8",
  "filename*=unknown''%",
];

function createPart(dispositionParameters, contentType, content) {
  const headers = `Content-Disposition: form-data; ${dispositionParameters}\r\nContent-Type: ${contentType}`;
  return [`--boundary\r\n${headers}\r\n\r\n`, content, '\r\n'];
}

/** Yields multipart bodies that hold the valid JPEG `file`, with one bad field or file name. */
export function* generateUploads(schema, file) {
  const createBody = (fieldPart, fileNameParameter = 'filename="a.jpg"') => {
    const filePart = createPart(`name="file"; ${fileNameParameter}`, 'image/jpeg', file);
    return Buffer.concat(
      [...fieldPart, ...filePart, '--boundary--'].map((chunk) => Buffer.from(chunk)),
    );
  };
  for (const parameter of BAD_FILE_NAME_PARAMETERS) yield createBody([], parameter);
  for (const [name, fieldSchema] of Object.entries(schema.properties)) {
    // The server parses a field of this type, which can therefore hold any JSON value.
    for (const value of getBadValues(getAlternatives(fieldSchema)[0]))
      yield createBody(createPart(`name="${name}"`, 'application/json', value));
  }
}
