/** The file breaks the PDF format. Rebuilding its cross-references may still recover it. */
export class PdfFormatError extends Error {}

/** Runs a synchronous library call on untrusted bytes, which can throw any kind of error. */
export function withFormatErrors<Result>(description: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new PdfFormatError(`Cannot ${description}.`, { cause });
  }
}

/** Resolves undefined if `operation` meets damage. Cancel and storage errors still reject. */
export async function ignoreFormatError<Result>(
  operation: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof PdfFormatError) return undefined;
    throw error;
  }
}
