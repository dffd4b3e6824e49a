/** The parts of reply schemas. These make the API reference, and the tests hold every reply to them. */
import { z } from "zod";
import type { FieldsOf } from "./fields";

export const id = z.uuid();
export const text = z.string();
export const optionalText = text.nullable();
export const count = z.int().nonnegative();
export const flag = z.boolean();
export const time = z.iso.datetime({ precision: 3 });
export const date = z.iso.date();
export const named = z.strictObject({ id, name: text });

/** An object within a reply that needs no heading of its own. */
export const part = <Shape>(fields: FieldsOf<Shape>): z.ZodType<Shape> =>
  z.strictObject(fields) as z.ZodType<Shape>;

/** The name is its heading in the API reference. */
export const object = <Shape>(name: string, fields: FieldsOf<Shape>): z.ZodType<Shape> =>
  part<Shape>(fields).meta({ id: name });
