import { Body, Controller, HttpCode, Post, UploadedFile, UseInterceptors } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiOkResponse, ApiOperation } from '@nestjs/swagger';

import { ApiErrorResponses } from '../../platform/http/api-error-responses.decorator.js';
import { ApiError } from '../../platform/http/api-error.js';
import { DisconnectSignal } from '../../platform/http/disconnect-signal.decorator.js';
import { RateLimited } from '../usage/rate-limit.guard.js';
import {
  MAX_AUDIO_BYTES,
  type TranscribeRequest,
  transcribeRequestSchema,
  type TranscribeResponse,
  transcribeResponseSchema,
} from './transcription.schema.js';
import { TranscriptionService } from './transcription.service.js';
import { UploadLimitInterceptor } from './upload-limit.interceptor.js';

// The field limits only bound memory; the schema's stricter ones give errors that name the field.
const MULTIPART_LIMITS = { files: 1, fileSize: MAX_AUDIO_BYTES, fields: 100, fieldSize: 2048 };

@Controller('transcribe')
export class TranscriptionController {
  constructor(private readonly transcription: TranscriptionService) {}

  @Post()
  @HttpCode(200)
  @RateLimited()
  @UseInterceptors(UploadLimitInterceptor, FileInterceptor('audio', { limits: MULTIPART_LIMITS }))
  @ApiOperation({ summary: 'Turn a recording into text' })
  @ApiConsumes('multipart/form-data')
  @ApiOkResponse({ description: 'The transcript.', standardSchema: transcribeResponseSchema })
  @ApiErrorResponses({
    400: 'A field is invalid, or the audio file is missing or empty.',
    413: 'The audio is over 6 MB or 330 s.',
    415: 'The audio is not a readable m4a file.',
    502: 'The provider failed.',
    503: 'The daily quota is exhausted, too many uploads are in progress, or the database is unreachable.',
    504: 'The provider did not respond within 55 s.',
  })
  transcribeAudio(
    @UploadedFile() audio: Express.Multer.File | undefined,
    @Body({ schema: transcribeRequestSchema }) fields: TranscribeRequest,
    @DisconnectSignal() disconnectSignal: AbortSignal,
  ): Promise<TranscribeResponse> {
    if (!audio?.size) {
      throw new ApiError('invalid_request', 'audio: file is missing or empty');
    }
    return this.transcription.transcribeAudio(audio.buffer, fields, disconnectSignal);
  }
}
