import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { finalize, type Observable } from 'rxjs';

import { ServerConfig } from '../../platform/config/server.config.js';
import { ApiError } from '../../platform/http/api-error.js';

/** Bounds the audio held in memory. It must precede the interceptor that buffers the file. */
@Injectable()
export class UploadLimitInterceptor implements NestInterceptor {
  private activeUploadCount = 0;

  constructor(private readonly config: ServerConfig) {}

  intercept(_context: ExecutionContext, next: CallHandler<unknown>): Observable<unknown> {
    const limit = this.config.maxConcurrentUploads;
    if (this.activeUploadCount >= limit) {
      throw new ApiError('too_many_uploads', `limit of ${limit} concurrent uploads reached`);
    }

    this.activeUploadCount += 1;
    return next.handle().pipe(
      finalize(() => {
        this.activeUploadCount -= 1;
      }),
    );
  }
}
