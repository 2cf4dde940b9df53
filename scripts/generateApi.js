// Generates the OpenAPI file, then the app's API types and input limits from it.
// With --check, fails if that changed any of the three files.
const { execSync } = require('node:child_process');
const fs = require('node:fs');

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/services/api/schema.d.ts';
const CONSTRAINTS_PATH = 'src/services/api/constraints.json';
const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
  'minItems',
  'maxItems',
];

function readFile(path) {
  return fs.existsSync(path) ? fs.readFileSync(path, 'utf8') : null;
}

/** Maps the values of `object` and omits the keys whose result is an empty object. */
function mapToNonEmpty(object, mapValue) {
  const entries = Object.entries(object).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractConstraints(schemas) {
  function extractLimits(property) {
    // A nullable field keeps its limits in `anyOf`, and a field of a named type behind `$ref`.
    const variants = [property, ...(property.anyOf ?? [])].map((variant) =>
      variant.$ref ? schemas[variant.$ref.split('/').at(-1)] : variant,
    );
    const keywords = variants.flatMap(Object.entries);
    return Object.fromEntries(keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
  }

  return mapToNonEmpty(schemas, (schema) => mapToNonEmpty(schema.properties ?? {}, extractLimits));
}

function generateFiles() {
  execSync('poetry -C server run python -m dev.export_openapi', { stdio: 'inherit' });
  execSync(`openapi-typescript ${OPENAPI_PATH} --output ${TYPES_PATH}`, { stdio: 'inherit' });
  const { schemas } = JSON.parse(readFile(OPENAPI_PATH)).components;
  fs.writeFileSync(CONSTRAINTS_PATH, `${JSON.stringify(extractConstraints(schemas), null, 2)}\n`);
}

const paths = [OPENAPI_PATH, TYPES_PATH, CONSTRAINTS_PATH];
const previousContents = paths.map(readFile);
generateFiles();
const changedPaths = paths.filter((path, index) => readFile(path) !== previousContents[index]);

if (process.argv.includes('--check') && changedPaths.length > 0) {
  console.error(`Regenerated out-of-date files; commit them: ${changedPaths.join(', ')}`);
  process.exit(1);
}
