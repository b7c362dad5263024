const NO_BREAK_SPACE = "\u00A0";

/**
 * Appends short `details` to `lead`, keeping each detail on one line. The separator is a comma,
 * which unlike a middle dot also reads well at the end of a wrapped line.
 */
export function joinPhrases(lead: string, ...details: (string | false | undefined)[]): string {
  const unbrokenDetails = details.flatMap((detail) =>
    detail ? detail.replaceAll(" ", NO_BREAK_SPACE) : [],
  );
  return [lead, ...unbrokenDetails].join(", ");
}
