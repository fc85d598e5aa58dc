import { z } from "zod";

export const MAX_STACK_FRAME_COUNT = 50;

// The patterns admit no slash, colon or "@", so a path, URL or email cannot pass as a name.
export const errorTypeSchema = z.string().regex(/^[A-Za-z_$][\w$]{0,63}$/);
export const functionNameSchema = z.string().regex(/^[\w$.<>?#]{1,100}$/);
const versionTextSchema = z.string().regex(/^[\w .()+-]{1,40}$/);
const positionSchema = z.int32().nonnegative().nullable();

/** A position in the app's single bundle, so a frame needs no file name. */
const stackFrameSchema = z.strictObject({
  functionName: functionNameSchema.nullable(),
  line: positionSchema,
  column: positionSchema,
});

/** The body of `POST /crashes`. Unknown keys, such as `message`, are rejected. */
export const crashReportSchema = z.strictObject({
  errorType: errorTypeSchema,
  frames: z.array(stackFrameSchema).max(MAX_STACK_FRAME_COUNT),
  appVersion: versionTextSchema,
  osName: versionTextSchema,
  osVersion: versionTextSchema,
});

export type StackFrame = z.infer<typeof stackFrameSchema>;
export type CrashReport = z.infer<typeof crashReportSchema>;
