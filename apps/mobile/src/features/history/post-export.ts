import type { AsyncAppThunk } from '@/bootstrap/store.types';
import type { Post } from '@/features/posts/post.model';
import { selectPosts } from '@/features/posts/posts.slice';
import { i18n } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/text/format-date';

const FILE_NAME = 'utterpost-posts.txt';
const POST_SEPARATOR = `\n${'-'.repeat(40)}\n\n`;

function formatPosts(posts: Post[]): string {
  // Looked up once, because a lookup costs more than formatting a post.
  const platforms = i18n.t('common.platforms', { returnObjects: true });
  const statuses = i18n.t('preview.status', { returnObjects: true });
  const transcriptTitle = i18n.t('preview.transcript.title');

  function formatPost({ platform, createdAt, status, text, transcript }: Post): string {
    const date = formatDate(createdAt, 'dayWithYear');
    const heading = `${platforms[platform]} · ${date} · ${statuses[status]}`;
    return `${heading}\n\n${text}\n\n${transcriptTitle}:\n${transcript}\n`;
  }

  return posts.map(formatPost).join(POST_SEPARATOR);
}

export function exportPosts(): AsyncAppThunk {
  return (_dispatch, getState, { fileExporter }) => {
    return fileExporter.exportTextFile(FILE_NAME, formatPosts(selectPosts(getState())));
  };
}
