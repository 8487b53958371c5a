import openApi from '../../../../api/openapi.json';
import { FIELD_LIMITS } from './field-limits';

const { GenerateRequest, TranscribeRequest, WritingProfile } = openApi.components.schemas;

describe('FIELD_LIMITS', () => {
  it('equals the limits of POST /generate', () => {
    const { transcript, instruction, currentText } = GenerateRequest.properties;
    const { keywords, samplePosts, guidelines } = WritingProfile.properties;

    expect(FIELD_LIMITS).toEqual({
      transcriptLength: transcript.maxLength,
      instructionLength: instruction.maxLength,
      postLength: currentText.maxLength,
      keywordCount: keywords.maxItems,
      keywordLength: keywords.items.maxLength,
      samplePostCount: samplePosts.maxItems,
      samplePostLength: samplePosts.items.maxLength,
      guidelinesLength: guidelines.maxLength,
    });
  });

  it('equals the limits of POST /transcribe', () => {
    expect(TranscribeRequest.properties.keywords).toMatchObject({
      maxItems: FIELD_LIMITS.keywordCount,
      items: { maxLength: FIELD_LIMITS.keywordLength },
    });
  });
});
