import * as contract from '@repfellow/contract';
import { z } from 'zod';

type Json = z.core.JSONSchema.JSONSchema;

const NAMES = new Map<unknown, string>(
  Object.entries(contract)
    .filter(([name]) => /^[A-Z][a-z]/.test(name))
    .map(([name, value]) => [value, name])
);

/** Writes a schema in TypeScript's manner. An answer's named types go to `named` and show by name. */
export function shapeOf(
  schema: z.ZodType,
  named?: Map<string, string>
): string {
  function write(json: Json): string {
    if (json.title) {
      named?.set(json.title, write({ ...json, title: undefined }));
      return json.title;
    }
    const options = json.anyOf ?? json.oneOf;
    if (options) return options.map(write).join(' | ');
    const values =
      json.enum ?? (json.const === undefined ? undefined : [json.const]);
    if (values) return values.map((value) => JSON.stringify(value)).join(' | ');
    if (json.prefixItems)
      return `[${(json.prefixItems as Json[]).map(write).join(', ')}]`;
    if (json.propertyNames)
      return `Record<string, ${write(json.additionalProperties as Json)}>`;
    if (json.type === 'array')
      return `Array<${write(json.items as Json)}>${bounds(json.minItems, json.maxItems)}`;
    if (json.type === 'object') {
      const fields = Object.entries(json.properties ?? {}).map(
        ([name, field]) =>
          `${name}${json.required?.includes(name) ? '' : '?'}: ${write(field as Json)}`
      );
      return fields.length > 0 ? `{ ${fields.join(', ')} }` : '{}';
    }
    return (
      (json.format ?? [json.type].flat().join(' | ')) +
      bounds(json.minLength ?? json.minimum, json.maxLength ?? json.maximum)
    );
  }

  return write(
    z.toJSONSchema(schema, {
      io: named ? 'output' : 'input',
      override({ zodSchema, jsonSchema }) {
        if (named && NAMES.has(zodSchema))
          jsonSchema.title = NAMES.get(zodSchema);
      },
    })
  );
}

/** Leaves out the bounds that only say "an integer". */
function bounds(least = 0, most = Infinity): string {
  return most < 1e9 ? `(${least}..${most})` : '';
}
