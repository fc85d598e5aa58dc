/** Awaited before each unit of scan work. The caller delays it to pace a scan, or returns false. */
export type ContinuationPredicate = () => Promise<boolean>;

export const ALWAYS_CONTINUE: ContinuationPredicate = () => Promise.resolve(true);
