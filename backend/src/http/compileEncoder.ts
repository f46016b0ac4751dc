import {mapValues} from 'es-toolkit';
import * as z from 'zod';
import {memoizeByIdentity} from '../utilities/memoizeByIdentity';

const SYMMETRIC_TYPES = ['string', 'number', 'boolean', 'enum', 'literal'];

/** Returns the schema that parses what `schema` encodes. */
function invertSchema(schema: z.core.$ZodType): z.ZodType {
  const {def} = schema as z.ZodType;
  if (SYMMETRIC_TYPES.includes(def.type)) {
    return schema as z.ZodType;
  }
  if (!def.checks?.length) {
    if (schema instanceof z.ZodCodec) {
      return z.invertCodec(schema);
    }
    if (schema instanceof z.ZodObject && !schema.def.catchall) {
      return z.object(mapValues(schema.shape, invertSchema));
    }
    if (schema instanceof z.ZodArray) {
      return z.array(invertSchema(schema.element));
    }
    if (schema instanceof z.ZodRecord) {
      return schema.clone({
        ...schema.def,
        valueType: invertSchema(schema.valueType),
      });
    }
    if (schema instanceof z.ZodDiscriminatedUnion) {
      return schema.clone({
        ...schema.def,
        options: schema.options.map(invertSchema),
      });
    }
    if (schema instanceof z.ZodNullable) {
      return invertSchema(schema.unwrap()).nullable();
    }
    if (schema instanceof z.ZodOptional) {
      return invertSchema(schema.unwrap()).optional();
    }
  }
  return z.unknown().transform(value => z.encode(schema, value));
}

/** Returns an equivalent of `z.encode` for `schema` that is several times faster. Zod compiles only parsing, hence the inversion. */
export const compileEncoder = memoizeByIdentity((schema: z.ZodType) => {
  const compiledSchema = z.compile(invertSchema(schema));
  return (value: unknown): unknown => compiledSchema.parse(value);
});
