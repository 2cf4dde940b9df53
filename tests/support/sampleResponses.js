import openApi from '../../server/openapi.json';
import { mockApi } from './mockApi';

export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';

const STRINGS_BY_FORMAT = {
  date: '2027-01-12',
  'date-time': '2027-01-10T09:00:00Z',
  uuid: SAMPLE_ID,
};

const PHOTO_URL = `/photos/${SAMPLE_ID}`;
const VALUES_BY_PROPERTY = {
  avatarUrl: PHOTO_URL,
  documentUrl: PHOTO_URL,
  nextCursor: null,
  photoUrl: PHOTO_URL,
  photoUrls: [PHOTO_URL],
};

function buildProperties(properties = {}) {
  const entries = Object.entries(properties).map(([name, schema]) => [
    name,
    name in VALUES_BY_PROPERTY ? VALUES_BY_PROPERTY[name] : buildSample(schema),
  ]);
  return Object.fromEntries(entries);
}

/** Builds a value of `schema` in which each optional part is present and each list has one item. */
function buildSample(schema) {
  if (schema.$ref) return buildSample(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf) return buildSample(schema.anyOf[0]);
  if (schema.enum) return schema.enum[0];

  switch (schema.type) {
    case 'object':
      return buildProperties(schema.properties);
    case 'array':
      return [buildSample(schema.items)];
    case 'string':
      return STRINGS_BY_FORMAT[schema.format] ?? 'Sample';
    case 'boolean':
      return false;
    default:
      return 1;
  }
}

/** Answers each GET route that has no handler yet with a sample of its response schema. */
export function mockSampleResponses() {
  for (const [path, { get }] of Object.entries(openApi.paths)) {
    const schema = get?.responses[200]?.content?.['application/json']?.schema;
    if (schema) {
      const pattern = new RegExp(`^${path.replace(/{\w+}/g, SAMPLE_ID)}$`);
      mockApi.onGet(pattern).reply(200, buildSample(schema));
    }
  }
}
