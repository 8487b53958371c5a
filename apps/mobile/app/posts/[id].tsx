import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/bootstrap/store-hooks';
import { selectPost } from '@/features/posts/posts.slice';
import { PreviewScreen } from '@/features/preview/components/preview-screen';
import { NotFoundScreen } from '@/shared/ui/not-found-screen';

export default function PostRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const post = useAppSelector((state) => selectPost(state, id));

  if (!post) {
    return (
      <NotFoundScreen title={t('preview.notFound.title')} message={t('preview.notFound.message')} />
    );
  }
  return <PreviewScreen key={post.id} post={post} />;
}
