/**
 * Answers each operation of server/openapi.yaml with a sample of its response schema.
 * Every UUID is `SAMPLE_ID`, so every reference between records resolves.
 */
import fs from 'node:fs';
import path from 'node:path';
import {parse as parseYaml} from 'yaml';
import {buildPageFields} from './scopes';

export const SAMPLE_ID = '3f2b8c1e-7a4d-4e9b-9c35-6d1f0a8e2b74';

const {paths, components} = parseYaml(
  fs.readFileSync(path.resolve(__dirname, '../../server/openapi.yaml'), 'utf8'),
);

const REPLICATED_SCHEMA_NAMES = [
  'Organisation',
  'Site',
  'Team',
  'User',
  'Template',
  'Category',
  'Asset',
  'Assignment',
  'Issue',
  'Loan',
  'LoanRequest',
  'Shift',
  'Notification',
  'NotificationSettings',
];

/** Values that the schema describes only as a string. */
const VALUES_BY_FIELD = {
  email: 'sam@example.com',
  entity: 'asset',
  refEntity: 'issue',
  name: 'Circular saw',
  timeZone: 'Europe/London',
  next: null,
};

// Some lists use a timestamp as their key, so no two are equal.
let timestampOffsetMs = 0;

const buildString = format => {
  timestampOffsetMs += 1;
  const instant = new Date(Date.now() - timestampOffsetMs).toISOString();
  const valuesByFormat = {
    uuid: SAMPLE_ID,
    date: instant.slice(0, 10),
    'date-time': instant.replace('Z', '123Z'),
    time: '08:00:00',
    uri: 'https://kitproof.example/photo.jpg',
  };
  return valuesByFormat[format] ?? 'Sample text';
};

/**
 * @param options.isSparse gives null wherever the schema allows it, and 0 or false for other scalars
 * @param options.overrides values by field name, at any depth
 */
const buildSample = (schema, options) => {
  const {isSparse, overrides} = options;
  if (schema.nullable && isSparse) {
    return null;
  }
  const innerSchema = schema.$ref
    ? components.schemas[path.basename(schema.$ref)]
    : (schema.allOf ?? schema.oneOf)?.[0];
  if (innerSchema) {
    return buildSample(innerSchema, options);
  }
  if (schema.enum) {
    return schema.enum[0];
  }
  const fixedValues = {...VALUES_BY_FIELD, ...overrides};
  switch (schema.type) {
    case 'string':
      return buildString(schema.format);
    case 'integer':
    case 'number':
      return isSparse ? 0 : 3;
    case 'boolean':
      return !isSparse;
    case 'array':
      return [buildSample(schema.items, options)];
    default:
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          name in fixedValues
            ? fixedValues[name]
            : buildSample(property, options),
        ]),
      );
  }
};

/** Returns one record for each replicated entity, by entity name. */
export const buildSampleRecords = options => {
  const recordsByEntity = Object.fromEntries(
    REPLICATED_SCHEMA_NAMES.map(name => [
      name[0].toLowerCase() + name.slice(1),
      buildSample(components.schemas[name], options),
    ]),
  );
  recordsByEntity.templateVersion = {
    ...recordsByEntity.template,
    templateId: SAMPLE_ID,
    authorId: SAMPLE_ID,
    createdAt: buildString('date-time'),
  };
  return recordsByEntity;
};

const buildSyncPage = options => {
  const changes = Object.entries(buildSampleRecords(options)).map(
    ([entity, record]) => ({
      entity,
      id: SAMPLE_ID,
      version: 1,
      record,
    }),
  );
  const page = buildSample(components.schemas.SyncPage, options);
  const user = {...page.user, id: SAMPLE_ID, orgId: SAMPLE_ID};
  return {
    ...page,
    ...buildPageFields(user, {changes, cursor: 'cursor'}),
    hasMore: false,
    fullPullRowCount: null,
  };
};

const findOperation = (method, pathname) => {
  const matchesPath = template =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname);
  const operations =
    paths[pathname] ?? paths[Object.keys(paths).find(matchesPath)];
  return operations[method.toLowerCase()];
};

export const buildSampleResponse = ({method, url}, options) => {
  const {pathname} = new URL(url);
  if (pathname === '/sync') {
    return buildSyncPage(options);
  }
  const {responses} = findOperation(method, pathname);
  const content = (responses[200] ?? responses[201])?.content;
  return buildSample(content?.['application/json'].schema ?? {}, options);
};
