import type { Post } from '@/features/posts/post.model';

const DAYS_IN_WEEK = 7;

type DateGroup = 'today' | 'yesterday' | 'week' | 'month' | 'monthWithYear';

/** A heading row holds the first post of its group. */
export interface HistoryRow {
  type: 'heading' | 'post';
  group: DateGroup;
  post: Post;
}

function getStartOfDay(now: Date, daysAgo: number): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo);
}

function findGroup(date: Date, now: Date): { group: DateGroup; start: Date } {
  const recentGroups = [
    { group: 'today', start: getStartOfDay(now, 0) },
    { group: 'yesterday', start: getStartOfDay(now, 1) },
    { group: 'week', start: getStartOfDay(now, DAYS_IN_WEEK - 1) },
  ] as const;
  return (
    recentGroups.find(({ start }) => date >= start) ?? {
      group: date.getFullYear() === now.getFullYear() ? 'month' : 'monthWithYear',
      start: new Date(date.getFullYear(), date.getMonth()),
    }
  );
}

/** Inserts a heading before each group of `posts`, which are sorted newest first. */
export function buildHistoryRows(posts: Post[], now: Date): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let current: { group: DateGroup; startsAt: string } | null = null;
  for (const post of posts) {
    // ISO strings compare in time order, so only the first post of a group needs a Date.
    if (current === null || post.createdAt < current.startsAt) {
      const { group, start } = findGroup(new Date(post.createdAt), now);
      current = { group, startsAt: start.toISOString() };
      rows.push({ type: 'heading', group, post });
    }
    rows.push({ type: 'post', group: current.group, post });
  }
  return rows;
}
