/** The limits in the server's OpenAPI file. Lengths are in UTF-16 code units. */
export const FIELD_LIMITS = {
  transcriptLength: 20_000,
  instructionLength: 500,
  postLength: 10_000,
  keywordCount: 50,
  keywordLength: 60,
  samplePostCount: 3,
  samplePostLength: 3000,
  guidelinesLength: 500,
};
