import type { z } from "zod";

/** A schema for every field of a shared type, the optional ones too: leaving one out fails to compile. */
export type FieldsOf<Shape> = { [Key in keyof Shape]-?: z.ZodType<Shape[Key]> };
