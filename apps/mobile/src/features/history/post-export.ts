import type { AsyncAppThunk } from '@/bootstrap/store.types';
import type { Post } from '@/features/posts/post.model';
import { selectPosts } from '@/features/posts/posts.slice';
import { i18n } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/text/format-date';

const FILE_NAME = 'utterpost-posts.txt';
const POST_SEPARATOR = `\n${'-'.repeat(40)}\n\n`;

function formatPost({ platform, createdAt, status, text, transcript }: Post): string {
  const heading = [
    i18n.t(`common.platforms.${platform}`),
    formatDate(createdAt, 'dayWithYear'),
    i18n.t(`preview.status.${status}`),
  ].join(' · ');
  return `${heading}\n\n${text}\n\n${i18n.t('preview.transcript.title')}:\n${transcript}\n`;
}

export function exportPosts(): AsyncAppThunk {
  return (_dispatch, getState, { fileExporter }) => {
    const text = selectPosts(getState()).map(formatPost).join(POST_SEPARATOR);
    return fileExporter.exportTextFile(FILE_NAME, text);
  };
}
